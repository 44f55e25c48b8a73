import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LIMITS, type FactorCount } from '@/api';
import { Card, Divider, ListRow, MeterRow, Text } from '@/components';
import { useFormatters } from '@/i18n';
import { useAccount } from '@/store';

/** Links to the profile section that addresses the most frequent factor that has one. */
function TipRow({ factors }: { factors: FactorCount[] }): ReactElement | null {
  const { t } = useTranslation('results');
  const { id } = useAccount();
  const factor = factors
    .map((row) => row.factor)
    .find((name) => name !== 'price' && name !== 'time');
  if (!factor) return null;
  const tips = {
    portfolio: { icon: 'image-plus-outline', path: '/profile/portfolio' },
    reviews: { icon: 'star-outline', path: `/professionals/${id}/reviews` },
    place: { icon: 'map-marker-radius-outline', path: '/profile/area' },
  } as const;
  const { icon, path } = tips[factor];
  return (
    <View className="-mb-3">
      <Divider />
      <ListRow icon={icon} label={t(`factors.tips.${factor}`)} onPress={() => router.push(path)} />
    </View>
  );
}

export function FactorsCard({ factors }: { factors: FactorCount[] }): ReactElement {
  const { t } = useTranslation('results');
  const { formatNumber } = useFormatters();
  const total = factors.reduce((sum, { count }) => sum + count, 0);
  return (
    <Card className="gap-3.5 p-4">
      <View className="gap-0.5">
        <Text role="heading" variant="heading">
          {t('factors.title')}
        </Text>
        <Text color="textSecondary">
          {total > 0
            ? t('factors.source', { total })
            : t('factors.tooFew', { step: LIMITS.getStatistics.factorStep })}
        </Text>
      </View>
      {factors.map(({ factor, count }) => (
        <MeterRow
          key={factor}
          label={t(`factors.labels.${factor}`)}
          value={formatNumber(count)}
          fraction={count / total}
        />
      ))}
      <TipRow factors={factors} />
    </Card>
  );
}
