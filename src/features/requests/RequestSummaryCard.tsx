import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { ClientRequest } from '@/api';
import { Badge, Card, Icon, InfoTile, PhotoStrip, Text } from '@/components';
import { HairBadges } from '@/features/requestDetails/HairBadges';
import { useFormatters } from '@/i18n';
import { useNow } from '@/utils/useNow';

import { RequestSchedule } from './RequestSchedule';
import { getDisplayStatus, STATUS_STYLES } from './requestStatus';

type RequestProps = { request: ClientRequest };

function StatusRow({ request }: RequestProps): ReactElement {
  const { t } = useTranslation('requests');
  const { formatDate } = useFormatters();
  const status = getDisplayStatus(request, useNow());
  const { tone, icon } = STATUS_STYLES[status];
  const label =
    status === 'open'
      ? t('openUntil', { day: formatDate(request.date), time: request.timeTo })
      : t(`statuses.${status}`);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      <Badge label={label} tone={tone} icon={icon} />
      {request.notifiedCount ? (
        <Text variant="caption" color="textSecondary">
          {t('notifiedCount', { count: request.notifiedCount })}
        </Text>
      ) : null}
    </View>
  );
}

function AddressTile({ request }: RequestProps): ReactElement {
  const { t } = useTranslation('requests');
  const { formatDistance } = useFormatters();
  const { placePreference, travelRadiusKm } = request;
  const preference = t(`placePreferences.${placePreference}`);
  const radius = travelRadiusKm && t('travelRadius', { distance: formatDistance(travelRadiusKm) });
  return (
    <InfoTile
      icon="map-marker"
      label={radius ? `${preference} · ${radius}` : preference}
      value={request.addressText ?? request.locality}
      detail={request.addressDetails}
    />
  );
}

/** Initially collapsed if `offerCount` is positive, so that the first offers need no scrolling. */
export function RequestSummaryCard({ request }: RequestProps): ReactElement {
  const { t } = useTranslation('requests');
  const [isExpanded, setIsExpanded] = useState(request.offerCount === 0);
  const { photos, description } = request;
  const { accent } = STATUS_STYLES[getDisplayStatus(request, useNow())];
  return (
    <Card accent={accent}>
      <StatusRow request={request} />
      <RequestSchedule request={request} />
      {(photos.length > 0 || description !== '') && (
        <View className={`gap-2 ${isExpanded ? '' : 'flex-row flex-wrap items-center'}`}>
          <PhotoStrip photos={photos} size={isExpanded ? 72 : 48} />
          {description !== '' && (
            <Text
              color={isExpanded ? 'text' : 'textSecondary'}
              numberOfLines={isExpanded ? undefined : 2}
              className={isExpanded ? '' : 'min-w-36 flex-1'}
            >
              {description}
            </Text>
          )}
        </View>
      )}
      {isExpanded && <HairBadges request={request} />}
      {isExpanded && <AddressTile request={request} />}
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="-my-2.5 min-h-11 flex-row items-center gap-1 active:opacity-60"
      >
        <Text variant="caption" color="textSecondary" numberOfLines={1} className="flex-1">
          {request.locality}
        </Text>
        <Text variant="captionBold">{t(isExpanded ? 'hideDetails' : 'showDetails')}</Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
      </Pressable>
    </Card>
  );
}
