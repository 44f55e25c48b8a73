import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { ClientRequest } from '@/api';
import {
  Badge,
  Button,
  Card,
  Divider,
  Icon,
  PhotoStrip,
  Text,
  useHasLargeText,
} from '@/components';
import { FactRow } from '@/features/requestDetails/FactRow';
import { HairBadges } from '@/features/requestDetails/HairBadges';
import { RequestText } from '@/features/requestDetails/RequestText';
import { useFormatters } from '@/i18n';
import { useNow } from '@/utils/useNow';

import { findEditAction, getDisplayStatus, STATUS_TONES } from './requestStatus';
import { useOpenRequestEditor } from './formNavigation';
import { useRequestSchedule } from './useRequestSchedule';

type RequestProps = { request: ClientRequest };

function StatusRow({ request }: RequestProps): ReactElement {
  const { t } = useTranslation('requests');
  const { formatDate } = useFormatters();
  const status = getDisplayStatus(request, useNow());
  const label =
    status === 'open'
      ? t('openUntil', { day: formatDate(request.date), time: request.timeTo })
      : t(`statuses.${status}`);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Badge label={label} tone={STATUS_TONES[status]} />
      {request.notifiedCount ? (
        <Text variant="caption" color="textSecondary">
          {t('notifiedCount', { count: request.notifiedCount })}
        </Text>
      ) : null}
    </View>
  );
}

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
  const hasLargeText = useHasLargeText();
  return (
    <Card>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="gap-1 active:opacity-60"
      >
        <View className="flex-row items-center gap-1">
          <Text variant="heading" className="flex-1">
            {scheduleLabel}
          </Text>
          {!hasLargeText && (
            <Text variant="captionBold" color="textSecondary">
              {t(isExpanded ? 'hideDetails' : 'showDetails')}
            </Text>
          )}
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
        </View>
        <StatusRow request={request} />
      </Pressable>
      {isExpanded && <ExpandedDetails request={request} />}
    </Card>
  );
});
