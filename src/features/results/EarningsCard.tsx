import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Statistics } from '@/api';
import { HeroCard, Text } from '@/components';
import { useFormatters } from '@/i18n';
import { capitalize } from '@/utils/text';

import { EarningsChart } from './EarningsChart';

/** The earnings of one month, by default the current one, above the chart that selects it. */
export function EarningsCard({ statistics }: { statistics: Statistics }): ReactElement | null {
  const { t } = useTranslation('results');
  const { formatMonthYear, formatPrice } = useFormatters();
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const { months, bookedCents } = statistics;
  const currentEarnings = months.at(-1);
  const earnings = months.find(({ month }) => month === selectedMonth) ?? currentEarnings;
  if (!earnings) return null;

  const { completedCount: count } = earnings;
  const hasBookings = earnings === currentEarnings && bookedCents > 0;
  const details = [
    (count > 0 || !hasBookings) && t('earnings.completed', { count }),
    hasBookings && t('earnings.booked', { price: formatPrice(bookedCents) }),
  ];
  return (
    <HeroCard>
      <View accessible aria-live="polite">
        <Text variant="caption" color="onSecondaryMuted">
          {t('earnings.heading', { month: capitalize(formatMonthYear(`${earnings.month}-01`)) })}
        </Text>
        <Text variant="display" color="onSecondary">
          {formatPrice(earnings.earnedCents)}
        </Text>
        <Text color="onSecondaryMuted">{capitalize(details.filter(Boolean).join(' · '))}</Text>
      </View>
      {months.some(({ earnedCents }) => earnedCents > 0) && (
        <EarningsChart months={months} selectedMonth={earnings.month} onSelect={setSelectedMonth} />
      )}
    </HeroCard>
  );
}
