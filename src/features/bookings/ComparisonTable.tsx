import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ClientRequest, ReceivedOffer } from '@/api';
import { Card, Text, useTimeZoneLabel } from '@/components';

import { ComparisonRow } from './ComparisonRow';
import { MetricCell, type RowMetric } from './MetricCell';
import { findBestOffers, MAX_COMPARED_COUNT, METRICS } from './offerRanking';
import { PortfolioStrip } from './PortfolioStrip';

type ComparisonTableProps = { offers: ReceivedOffer[]; request: ClientRequest; isStacked: boolean };

/** Omits the rows of appointments and photos if no professional has any. */
export function ComparisonTable({
  offers,
  request,
  isStacked,
}: ComparisonTableProps): ReactElement {
  const { t } = useTranslation('requests');
  const timeZoneLabel = useTimeZoneLabel(request.country, request.date);
  const hasCompleted = offers.some(({ professional }) => professional.completedCount > 0);
  const hasPhotos = offers.some(({ portfolioPreview }) => portfolioPreview.length > 0);
  const photoCount = offers.length === MAX_COMPARED_COUNT && !isStacked ? 2 : 3;
  const metrics = METRICS.filter((metric) => metric !== 'price').filter(
    (metric) => metric !== 'completed' || hasCompleted,
  );

  function renderMetricRow(metric: RowMetric): ReactElement {
    const bestOffers = findBestOffers(offers, metric);
    return (
      <ComparisonRow
        key={metric}
        label={metric === 'time' && timeZoneLabel ? timeZoneLabel : t(`metrics.${metric}`)}
        offers={offers}
        isStacked={isStacked}
        renderCell={(offer) => (
          <MetricCell
            metric={metric}
            offer={offer}
            country={request.country}
            isBest={bestOffers.includes(offer)}
            isCentered={!isStacked}
          />
        )}
      />
    );
  }

  function renderPhotos({ portfolioPreview }: ReceivedOffer): ReactElement {
    return (
      <View className={`min-h-11 flex-row items-center ${isStacked ? '' : 'justify-center'}`}>
        <PortfolioStrip photos={portfolioPreview.slice(0, photoCount)} />
        {portfolioPreview.length === 0 && (
          <Text variant="caption" color="textSecondary" className="shrink text-center">
            {t('offer.noPhotos')}
          </Text>
        )}
      </View>
    );
  }

  return (
    <Card className="overflow-hidden">
      {metrics.map(renderMetricRow)}
      {hasPhotos && (
        <ComparisonRow
          label={t('compare.portfolio')}
          offers={offers}
          isStacked={isStacked}
          renderCell={renderPhotos}
        />
      )}
    </Card>
  );
}
