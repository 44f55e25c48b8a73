import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PublicProfile } from '@/api';
import { CompactText, HeroCard, RowBody, Text } from '@/components';
import { useFormatters } from '@/i18n';

import { STAR_VALUES, Stars } from './Stars';

type DistributionBarProps = { stars: number; count: number; totalCount: number };

function DistributionBar({ stars, count, totalCount }: DistributionBarProps): ReactElement {
  const { t } = useTranslation(['reviews', 'common']);
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('starCount', { count: stars })}: ${t('common:reviewCount', { count })}`}
      className="flex-row items-center gap-2"
    >
      <CompactText>
        <Text variant="caption" color="onSecondaryMuted" className="min-w-3 text-center">
          {stars}
        </Text>
      </CompactText>
      <View className="h-1.5 flex-1 overflow-hidden rounded-full bg-on-secondary/15">
        <View
          className="h-full rounded-full bg-primary"
          style={{ width: `${(100 * count) / totalCount}%` }}
        />
      </View>
    </View>
  );
}

/** The average beside a bar for each star value. Renders nothing for an unrated professional. */
export function RatingSummary({ profile }: { profile: PublicProfile }): ReactElement | null {
  const { t } = useTranslation();
  const { formatRating } = useFormatters();
  const { ratingAvg, ratingCount, ratingDistribution } = profile;
  if (ratingAvg === null) return null;
  return (
    <HeroCard className="flex-row flex-wrap items-center justify-center gap-5 p-4">
      <View className="items-center gap-0.5">
        <Text variant="display" color="onSecondary">
          {formatRating(ratingAvg)}
        </Text>
        <Stars value={ratingAvg} size={14} />
        <Text variant="caption" color="onSecondaryMuted" className="text-center">
          {t('reviewCount', { count: ratingCount })}
        </Text>
      </View>
      <RowBody className="gap-px">
        {[...STAR_VALUES].reverse().map((stars) => (
          <DistributionBar
            key={stars}
            stars={stars}
            count={ratingDistribution[stars - 1] ?? 0}
            totalCount={ratingCount}
          />
        ))}
      </RowBody>
    </HeroCard>
  );
}
