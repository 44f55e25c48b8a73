import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Country, ReceivedOffer } from '@/api';
import { Rating, Text } from '@/components';
import { useFormatters } from '@/i18n';
import { TIME_ZONES } from '@/utils/time';

import type { Metric } from './offerRanking';

/** The price is shown above the table. */
export type RowMetric = Exclude<Metric, 'price'>;

type CellContent = { value: string | ReactElement; detail?: string; warnings?: (string | false)[] };

function useCellContent(metric: RowMetric, offer: ReceivedOffer, country: Country): CellContent {
  const { t } = useTranslation(['requests', 'common', 'professionals']);
  const { formatDistance, formatDuration, formatNumber, formatTime } = useFormatters();
  const { premisesDistanceKm } = offer;
  const { ratingAvg, ratingCount, priceRecord, completedCount } = offer.professional;
  switch (metric) {
    case 'time':
      return {
        value: formatTime(offer.proposedStart, TIME_ZONES[country]),
        warnings: [offer.isDifferentTime && t('common:differentTime')],
      };
    case 'duration':
      return { value: formatDuration(offer.durationMin) };
    case 'place':
      return {
        value: t(`common:places.forClient.${offer.placeType}`),
        detail: premisesDistanceKm === null ? undefined : formatDistance(premisesDistanceKm),
        warnings: [
          offer.isDifferentPlace && t('offer.differentPlace'),
          offer.exceedsTravelRadius && t('offer.beyondRadius'),
        ],
      };
    case 'rating':
      return {
        value: <Rating average={ratingAvg} count={ratingCount} />,
        detail: priceRecord ? t('professionals:priceRecord', priceRecord) : undefined,
      };
    case 'completed':
      return { value: formatNumber(completedCount) };
  }
}

type MetricCellProps = {
  metric: RowMetric;
  offer: ReceivedOffer;
  country: Country;
  isBest: boolean;
  isCentered: boolean;
};

export function MetricCell({
  metric,
  offer,
  country,
  isBest,
  isCentered,
}: MetricCellProps): ReactElement {
  const { t } = useTranslation('requests');
  const { value, detail, warnings = [] } = useCellContent(metric, offer, country);
  const alignment = isCentered ? 'text-center' : '';
  // A visit at the client's has no distance that could be the shortest.
  const showsBest = isBest && !(metric === 'place' && offer.placeType === 'client');
  return (
    <View
      accessible
      testID={`${metric}-cell`}
      accessibilityHint={offer.professional.displayName}
      className={isCentered ? 'items-center px-1' : ''}
    >
      {typeof value === 'string' ? (
        <Text variant="label" className={alignment}>
          {value}
        </Text>
      ) : (
        value
      )}
      {showsBest && (
        <Text variant="captionBold" color="success" className={alignment}>
          {t(`compare.best.${metric}`)}
        </Text>
      )}
      {detail && (
        <Text variant="caption" color="textSecondary" className={alignment}>
          {detail}
        </Text>
      )}
      {warnings.map(
        (warning) =>
          warning && (
            <Text key={warning} variant="captionBold" color="warning" className={alignment}>
              {warning}
            </Text>
          ),
      )}
    </View>
  );
}
