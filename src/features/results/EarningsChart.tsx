import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, View } from 'react-native';

import type { MonthlyEarnings } from '@/api';
import { CompactText, Text } from '@/components';
import { useFormatters } from '@/i18n';

const VISIBLE_MONTH_COUNT = 6;
const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;

type EarningsChartProps = {
  months: MonthlyEarnings[];
  selectedMonth: string;
  onSelect: (month: string) => void;
};

/** Returns the last six months and any earlier ones from the first earnings on, newest first. */
function listChartMonths(months: MonthlyEarnings[]): MonthlyEarnings[] {
  const startIndex = months.findIndex(
    ({ earnedCents }, index) => earnedCents > 0 || index >= months.length - VISIBLE_MONTH_COUNT,
  );
  return months.slice(startIndex).reverse();
}

/** A bar for each month, as a radio group. It scrolls back to earlier months. */
export function EarningsChart({
  months,
  selectedMonth,
  onSelect,
}: EarningsChartProps): ReactElement {
  const { t } = useTranslation('results');
  const { formatMonthYear, formatPrice, formatShortMonth } = useFormatters();
  const [width, setWidth] = useState(0);
  const chartMonths = listChartMonths(months);
  const maxCents = Math.max(...months.map(({ earnedCents }) => earnedCents));
  // Half of the next bar shows that there are earlier months.
  const columnWidth = width / Math.min(chartMonths.length, VISIBLE_MONTH_COUNT + 0.5);

  function renderBar({ month, earnedCents }: MonthlyEarnings): ReactElement {
    const isSelected = month === selectedMonth;
    const firstDay = `${month}-01`;
    return (
      <Pressable
        role="radio"
        aria-checked={isSelected}
        aria-label={`${formatMonthYear(firstDay)}: ${formatPrice(earnedCents)}`}
        onPress={() => onSelect(month)}
        className="gap-1.5 active:opacity-70"
        style={{ width: columnWidth }}
      >
        <View className="justify-end px-1" style={{ height: MAX_BAR_HEIGHT }}>
          <View
            className={`rounded-lg ${isSelected ? 'bg-primary' : 'bg-on-secondary/25'}`}
            style={{ height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * earnedCents) / maxCents) }}
          />
        </View>
        <Text
          variant={isSelected ? 'captionBold' : 'caption'}
          color={isSelected ? 'onSecondary' : 'onSecondaryMuted'}
          numberOfLines={1}
          className="text-center"
        >
          {formatShortMonth(firstDay)}
        </Text>
      </Pressable>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('earnings.months')}
      className="-mx-1"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <CompactText>
        <FlatList
          horizontal
          inverted
          showsHorizontalScrollIndicator={false}
          data={chartMonths}
          initialNumToRender={chartMonths.length}
          keyExtractor={({ month }) => month}
          renderItem={({ item }) => renderBar(item)}
        />
      </CompactText>
    </View>
  );
}
