import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ClientRequest, ReceivedOffer } from '@/api';
import { Card, Divider, Rating, Text, useTimeZoneLabel } from '@/components';
import { useFormatters } from '@/i18n';
import { TIME_ZONES } from '@/utils/time';

import { ComparisonText } from './ComparisonText';
import { findBestOffers, MAX_COMPARED_COUNT, METRICS, type Metric } from './offerRanking';
import { PortfolioStrip } from './PortfolioStrip';

function Warning({ label }: { label: string }): ReactElement {
  return (
    <Text variant="captionBold" color="warning" className="text-center">
      {label}
    </Text>
  );
}

/** The column headers show the price. */
type RowMetric = Exclude<Metric, 'price'>;

const ROW_METRICS = METRICS.filter((metric) => metric !== 'price');

type MetricValueProps = { metric: RowMetric; offer: ReceivedOffer; request: ClientRequest };

function MetricValue({ metric, offer, request }: MetricValueProps): ReactElement {
  const { t } = useTranslation(['requests', 'common', 'professionals']);
  const { formatDistance, formatDuration, formatNumber, formatTime } = useFormatters();
  const { professional, premisesDistanceKm } = offer;
  switch (metric) {
    case 'time':
      return (
        <>
          <Text variant="subheading">
            {formatTime(offer.proposedStart, TIME_ZONES[request.country])}
          </Text>
          {offer.isDifferentTime && <Warning label={t('common:differentTime')} />}
        </>
      );
    case 'duration':
      return (
        <Text variant="subheading" className="text-center">
          {formatDuration(offer.durationMin)}
        </Text>
      );
    case 'place':
      return (
        <>
          <Text variant="label" className="text-center">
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
      return (
        <>
          <Rating average={professional.ratingAvg} count={professional.ratingCount} />
          {professional.priceRecord && (
            <Text variant="caption" color="textSecondary" className="text-center">
              {t('professionals:priceRecord', professional.priceRecord)}
            </Text>
          )}
        </>
      );
    case 'completed':
      return <Text variant="subheading">{formatNumber(professional.completedCount)}</Text>;
  }
}

/** Renders the label above the cells, so that three columns get the full width of a small screen. */
function Row({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-1 py-2">
      <Text role="heading" variant="caption" color="textSecondary" className="text-center">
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

  function renderMetricRow(metric: RowMetric): ReactElement {
    const bestOffers = findBestOffers(offers, metric);
    const label = metric === 'time' && timeZoneLabel ? timeZoneLabel : t(`metrics.${metric}`);
    return (
      <Row label={label}>
        {offers.map((offer) => {
          const isBest = bestOffers.includes(offer);
          return (
            <View
              key={offer.id}
              accessible
              testID={`${metric}-cell`}
              accessibilityHint={offer.professional.displayName}
              className="flex-1 items-center px-0.5"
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
    <ComparisonText columnCount={offers.length}>
      <Card className="px-1.5 py-1">
        {ROW_METRICS.map((metric) => (
          <Fragment key={metric}>
            {renderMetricRow(metric)}
            <Divider />
          </Fragment>
        ))}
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
    </ComparisonText>
  );
}
