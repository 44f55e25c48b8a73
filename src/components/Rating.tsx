import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/i18n';

import { Badge } from './Badge';
import { Icon } from './Icon';
import { Text } from './Text';

type RatingProps = { average: number | null; count: number; isVerbose?: boolean };

/** "★ 4.7 (38)", or "New" for a professional without reviews. */
export function Rating({ average, count, isVerbose = false }: RatingProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatRating } = useFormatters();
  if (average === null) {
    return (
      <View className="flex-row">
        <Badge label={t('newProfessional')} tone="info" />
      </View>
    );
  }
  const reviewCount = t('reviewCount', { count });
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('ratingOutOfFive', { rating: formatRating(average) })}, ${reviewCount}`}
      className="max-w-full flex-row flex-wrap items-center gap-x-1"
    >
      <Icon isInline name="star" size={16} color="star" />
      <Text variant="label">{formatRating(average)}</Text>
      <Text color="textSecondary" className="shrink">
        ({isVerbose ? reviewCount : formatNumber(count)})
      </Text>
    </View>
  );
}
