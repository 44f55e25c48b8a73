import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RequestSummary } from '@/api';
import { InfoTile, PLACE_ICONS, ScheduleTiles, Text } from '@/components';
import { useFormatters } from '@/i18n';

import { HairBadges } from './HairBadges';

/** A request's schedule, place preference, description and hair details. */
export function RequestDetails({ request }: { request: RequestSummary }): ReactElement {
  const { t } = useTranslation('nearby');
  const { formatDistance } = useFormatters();
  const { description, placePreference, travelRadiusKm } = request;
  return (
    <View className="gap-2.5">
      <View className="gap-2">
        <ScheduleTiles {...request} />
        <InfoTile
          icon={placePreference === 'either' ? 'swap-horizontal' : PLACE_ICONS[placePreference]}
          label={t('request.preference')}
          value={t(`request.preferences.${placePreference}`)}
          detail={
            travelRadiusKm === null
              ? null
              : t('request.travelRadius', { distance: formatDistance(travelRadiusKm) })
          }
        />
      </View>
      {description ? <Text variant="bodyLarge">{description}</Text> : null}
      <HairBadges request={request} />
    </View>
  );
}
