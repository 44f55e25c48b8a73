import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Text, useHasLargeText } from '@/components';
import { useFormatters } from '@/i18n';

import { isValidDuration, parseDuration } from './duration';
import type { OfferFormApi } from './offerSchema';
import { parsePrice } from './parsePrice';
import { formatTimeSpan } from './timeSpan';

type OfferTotalProps = { control: OfferFormApi['control']; timeZone: string };

/** The parsed price and time span, so that a parsing mistake is visible before submitting. */
export function OfferTotal({ control, timeZone }: OfferTotalProps): ReactElement {
  const { formatPrice } = useFormatters();
  const hasLargeText = useHasLargeText();
  const [price, duration, start] = useWatch({
    control,
    name: ['price', 'duration', 'proposedStart'],
  });
  const priceCents = parsePrice(price);
  const durationMin = parseDuration(duration);
  return (
    <View className="min-w-[72px] max-w-[45%]">
      <Text variant={hasLargeText ? 'heading' : 'title'} numberOfLines={1}>
        {priceCents === null ? formatPrice(0).replace('0', '–') : formatPrice(priceCents)}
      </Text>
      {start !== null && isValidDuration(durationMin) && (
        <Text variant="caption" color="textSecondary">
          {formatTimeSpan(new Date(start), durationMin, timeZone)}
        </Text>
      )}
    </View>
  );
}
