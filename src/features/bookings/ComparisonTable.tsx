import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ClientRequest, ReceivedOffer } from '@/api';
import { Card, CompactText, Rating, Text, useTimeZoneLabel } from '@/components';
import { useFormatters } from '@/i18n';
import { TIME_ZONES } from '@/utils/time';

import { findBestOffers, MAX_COMPARED_COUNT, METRICS, type Metric } from './offerRanking';
import { PortfolioStrip } from './PortfolioStrip';

function Warning({ label }: { label: string }): ReactElement {
  return (
    <Text variant="captionBold" color="warning" className="text-center">
      {label}
    </Text>
  );
}

type MetricValueProps = { metric: Metric; offer: ReceivedOffer; request: ClientRequest };

function MetricValue({ metric, offer, request }: MetricValueProps): ReactElement {
  const { t } = useTranslation(['requests', 'common']);
  const { formatDistance, formatDuration, formatNumber, formatPrice, formatTime } = useFormatters();
  const { professional, premisesDistanceKm } = offer;
  switch (metric) {
    case 'price':
      return (
        <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
          {formatPrice(offer.priceCents)}
        </Text>
      );
    case 'time':
      return (
        <>
          <Text variant="label">
            {formatTime(offer.proposedStart, TIME_ZONES[request.country])}
          </Text>
          {offer.isDifferentTime && <Warning label={t('common:differentTime')} />}
        </>
      );
    case 'duration':
      return (
        <Text variant="label" className="text-center">
          {formatDuration(offer.durationMin)}
        </Text>
      );
    case 'place':
      return (
        <>
          <Text variant="captionBold" className="text-center">
            {t(`common:places.forClient.${offer.placeType}`)}
          </Text>
          {premisesDistanceKm !== null && (
            <Text variant="caption">{formatDistance(premisesDistanceKm)}</Text>
          )}
          {offer.isDifferentPlace && <Warning label={t('offer.differentPlace')} />}
          {offer.exceedsTravelRadius && <Warning label={t('offer.beyondRadius')} />}
        </>
      );
    case 'rating':
      return <Rating average={professional.ratingAvg} count={professional.ratingCount} />;
    case 'completed':
      return <Text variant="label">{formatNumber(professional.completedCount)}</Text>;
  }
}

/** Renders the label above the cells, so that three columns get the full width of a small screen. */
function Row({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-1">
      <Text role="heading" variant="captionBold" color="textSecondary" className="px-1">
        {label}
      </Text>
      <View className="flex-row gap-1.5">{children}</View>
    </View>
  );
}

type ComparisonTableProps = { offers: ReceivedOffer[]; request: ClientRequest };

export function ComparisonTable({ offers, request }: ComparisonTableProps): ReactElement {
  const { t } = useTranslation('requests');
  const timeZoneLabel = useTimeZoneLabel(request.country, request.date);
  const photoCount = offers.length === MAX_COMPARED_COUNT ? 2 : 3;

  function renderMetricRow(metric: Metric): ReactElement {
    const bestOffers = findBestOffers(offers, metric);
    const label = metric === 'time' && timeZoneLabel ? timeZoneLabel : t(`metrics.${metric}`);
    return (
      <Row key={metric} label={label}>
        {offers.map((offer) => {
          const isBest = bestOffers.includes(offer);
          return (
            <View
              key={offer.id}
              accessible
              testID={`${metric}-cell`}
              accessibilityHint={offer.professional.displayName}
              className={`min-h-10 flex-1 items-center justify-center rounded-tile px-0.5 py-1.5 ${isBest ? 'bg-success-container' : 'bg-surface-variant'}`}
            >
              <MetricValue metric={metric} offer={offer} request={request} />
              {isBest && (
                <Text variant="captionBold" color="success" className="text-center">
                  {t(`compare.best.${metric}`)}
                </Text>
              )}
            </View>
          );
        })}
      </Row>
    );
  }

  return (
    <CompactText>
      <Card className="gap-2.5 p-1.5 py-2.5">
        {METRICS.map(renderMetricRow)}
        <Row label={t('compare.portfolio')}>
          {offers.map(({ id, portfolioPreview }) => (
            <View key={id} className="flex-1 flex-row items-center justify-center">
              <PortfolioStrip photos={portfolioPreview.slice(0, photoCount)} size={44} />
              {portfolioPreview.length === 0 && (
                <Text variant="caption" color="textSecondary" className="shrink text-center">
                  {t('offer.noPhotos')}
                </Text>
              )}
            </View>
          ))}
        </Row>
      </Card>
    </CompactText>
  );
}
