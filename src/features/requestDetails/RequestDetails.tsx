import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RequestSummary } from '@/api';
import { PLACE_PREFERENCE_ICONS } from '@/components';
import { useFormatters } from '@/i18n';

import { FactRow } from './FactRow';
import { HairBadges } from './HairBadges';
import { RequestText } from './RequestText';
import { useRequestLabels } from './useRequestLabels';

type RequestDetailsProps = {
  request: RequestSummary;
  /** False where the screen's heading already has the schedule and the number of people. */
  showsSummary?: boolean;
};

/** A request's text, hair details, schedule and place preference, worded for professionals. */
export function RequestDetails({
  request,
  showsSummary = true,
}: RequestDetailsProps): ReactElement {
  const { t } = useTranslation(['nearby', 'rebooking']);
  const { formatDistance } = useFormatters();
  const { scheduleLabel } = useRequestLabels(request);
  const { personCount, placePreference, travelRadiusKm } = request;
  return (
    <View className="gap-2.5">
      <RequestText request={request} />
      <HairBadges request={request} />
      {showsSummary && <FactRow icon="calendar-outline" value={scheduleLabel} />}
      {showsSummary && personCount !== null && (
        <FactRow
          icon="account-multiple-outline"
          value={t('rebooking:personCount', { count: personCount })}
        />
      )}
      <FactRow
        icon={PLACE_PREFERENCE_ICONS[placePreference]}
        value={t(`request.preferences.${placePreference}`)}
        detail={
          travelRadiusKm === null
            ? null
            : t('request.travelRadius', { distance: formatDistance(travelRadiusKm) })
        }
      />
    </View>
  );
}
