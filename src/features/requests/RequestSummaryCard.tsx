import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { ClientRequest } from '@/api';
import { Button, Card, Divider, Icon, PhotoStrip, Text } from '@/components';
import { FactRow } from '@/features/requestDetails/FactRow';
import { HairBadges } from '@/features/requestDetails/HairBadges';
import { RequestText } from '@/features/requestDetails/RequestText';
import { useFormatters } from '@/i18n';

import { findEditAction } from './requestStatus';
import { RequestStatusBadge } from './RequestStatusBadge';
import { useOpenRequestEditor } from './formNavigation';
import { useRequestSchedule } from './useRequestSchedule';

type RequestProps = { request: ClientRequest };

function ExpandedDetails({ request }: RequestProps): ReactElement {
  const { t } = useTranslation(['requests', 'rebooking']);
  const { formatDistance } = useFormatters();
  const openEditor = useOpenRequestEditor(request.id);
  const { placePreference, travelRadiusKm, addressDetails } = request;
  const radius = travelRadiusKm && t('travelRadius', { distance: formatDistance(travelRadiusKm) });
  const placeDetails = [addressDetails, t(`placePreferences.${placePreference}`), radius];
  const editAction = findEditAction(request);
  return (
    <>
      <Divider />
      <PhotoStrip photos={request.photos} size={64} />
      <RequestText request={request} />
      <HairBadges request={request} />
      <FactRow
        icon="map-marker-outline"
        value={request.addressText ?? request.locality}
        detail={placeDetails.filter(Boolean).join(' · ')}
      />
      {editAction && (
        <Button
          variant="tonal"
          size="small"
          icon="pencil-outline"
          label={t(`rebooking:${editAction}.action`)}
          onPress={openEditor}
        />
      )}
    </>
  );
}

/** Initially collapsed if `offerCount` is positive, so that the first offers need no scrolling. */
export const RequestSummaryCard = memo(function RequestSummaryCard({
  request,
}: RequestProps): ReactElement {
  const { t } = useTranslation('requests');
  const [isExpanded, setIsExpanded] = useState(request.offerCount === 0);
  const scheduleLabel = useRequestSchedule(request);
  const notifiedCount = request.notifiedCount ?? 0;
  // Professionals who were not notified can offer too, so `offerCount` can exceed `notifiedCount`.
  const showsNotifiedCount = notifiedCount > 0 && notifiedCount >= request.offerCount;
  return (
    <Card testID="request-summary">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="gap-1 active:opacity-60"
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="heading" className="shrink">
            {scheduleLabel}
          </Text>
          <RequestStatusBadge request={request} />
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          {showsNotifiedCount && (
            <Text variant="caption" color="textSecondary" className="shrink">
              {t('notifiedCount', { count: notifiedCount })}
            </Text>
          )}
          <View className="ml-auto flex-row items-center gap-0.5">
            <Text variant="captionBold" color="textSecondary">
              {t(isExpanded ? 'hideDetails' : 'showDetails')}
            </Text>
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={18}
              color="textSecondary"
            />
          </View>
        </View>
      </Pressable>
      {isExpanded && <ExpandedDetails request={request} />}
    </Card>
  );
});
