import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TownOverview } from '@/api';
import { Badge, Meter, Text } from '@/components';
import { useFormatters } from '@/i18n';

import { useMarketLabels } from './useMarketLabels';

type CountName = 'requests' | 'professionals' | 'booked' | 'unreached';

export function TownRow({ town: { name, figures } }: { town: TownOverview }): ReactElement {
  const { t } = useTranslation('desk');
  const { formatNumber } = useFormatters();
  const { answeredShare, answeredPercentage, firstOfferDelay } = useMarketLabels(figures);

  function formatCount(countName: CountName, count: number): string {
    return t(`town.${countName}`, { count, value: formatNumber(count) });
  }

  const size = [
    formatCount('requests', figures.requestCount),
    formatCount('professionals', figures.activeProfessionalCount),
  ];
  const outcomes = [
    t('town.answered', { share: answeredPercentage }),
    firstOfferDelay && t('town.firstOffer', { duration: firstOfferDelay }),
    formatCount('booked', figures.bookingCount),
  ];
  return (
    <View accessible className="gap-1.5 py-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label" className="shrink">
          {name}
        </Text>
        <Text variant="caption" color="textSecondary" className="shrink">
          {size.join(' · ')}
        </Text>
      </View>
      <Meter fraction={answeredShare} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5">
        <Text variant="caption" color="textSecondary" className="shrink">
          {outcomes.filter(Boolean).join(' · ')}
        </Text>
        {figures.unreachedCount > 0 && (
          <Badge tone="warning" label={formatCount('unreached', figures.unreachedCount)} />
        )}
      </View>
    </View>
  );
}
