import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components';
import { useFormatters } from '@/i18n';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

function getStarIcon(starValue: number, rating: number): IconName {
  const roundedRating = Math.round(rating * 2) / 2;
  if (roundedRating >= starValue) return 'star';
  return roundedRating > starValue - 1 ? 'star-half-full' : 'star-outline';
}

export function Stars({ value, size = 16 }: { value: number; size?: number }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatRating } = useFormatters();
  const rating = Number.isInteger(value) ? formatNumber(value) : formatRating(value);
  return (
    <View accessible role="img" aria-label={t('ratingOutOfFive', { rating })} className="flex-row">
      {STAR_VALUES.map((starValue) => (
        <Icon key={starValue} name={getStarIcon(starValue, value)} size={size} color="star" />
      ))}
    </View>
  );
}
