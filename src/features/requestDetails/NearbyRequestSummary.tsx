import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { RequestSummary } from '@/api';
import { Icon, Text, useHasLargeText } from '@/components';
import { useFormatters } from '@/i18n';
import { useNow } from '@/utils/useNow';

import { useRequestLabels } from './useRequestLabels';
import { useServiceLabel } from './useServiceLabel';

export const SUMMARY_THUMBNAIL_SIZE = 72;

type NearbyRequestSummaryProps = Pick<
  RequestSummary,
  | 'serviceType'
  | 'personCount'
  | 'description'
  | 'date'
  | 'timeFrom'
  | 'timeTo'
  | 'country'
  | 'locality'
> & {
  /** A square of `SUMMARY_THUMBNAIL_SIZE`. */
  thumbnail: ReactNode;
  distanceKm?: number | null;
  createdAt?: string;
};

function RequestAge({ createdAt }: { createdAt: string }): ReactElement {
  const { formatTimeAgo } = useFormatters();
  const now = useNow();
  return (
    <Text variant="caption" color="textSecondary">
      {formatTimeAgo(createdAt, now)}
    </Text>
  );
}

/** The upper part of NearbyRequestCard, also used in the preview of the request form. */
export function NearbyRequestSummary(props: NearbyRequestSummaryProps): ReactElement {
  const { description, thumbnail, createdAt } = props;
  const serviceLabel = useServiceLabel(props);
  const { scheduleLabel, locationLabel } = useRequestLabels(props);
  const hasLargeText = useHasLargeText();
  return (
    <View className={hasLargeText ? 'gap-2' : 'flex-row items-start gap-3'}>
      {thumbnail}
      <View className={hasLargeText ? 'gap-0.5' : 'flex-1 gap-0.5'}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="heading">{serviceLabel}</Text>
          {createdAt && <RequestAge createdAt={createdAt} />}
        </View>
        <View className="flex-row items-center gap-1">
          <Icon name="calendar-outline" size={16} isInline />
          <Text variant="label" className="flex-1">
            {scheduleLabel}
          </Text>
        </View>
        <View className="flex-row items-center gap-1">
          <Icon name="map-marker-outline" size={16} isInline color="textSecondary" />
          <Text color="textSecondary" className="flex-1">
            {locationLabel}
          </Text>
        </View>
        {description ? (
          <Text color="textSecondary" numberOfLines={2}>
            {description}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
