import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { DayTile } from '@/components';

import { listStripDates } from './calendarSections';

const LEADING_TILE_COUNT = 4;

type DayStripProps = {
  today: string;
  bookedDates: string[];
  selectedDate: string;
  onSelect: (date: string) => void;
};

export function DayStrip({
  today,
  bookedDates,
  selectedDate,
  onSelect,
}: DayStripProps): ReactElement {
  const { t } = useTranslation('appointments');
  const scrollViewRef = useRef<ScrollView>(null);
  const dates = listStripDates(bookedDates, today);

  function revealSelectedDate(contentWidth: number): void {
    const hiddenTileCount = Math.max(0, dates.indexOf(selectedDate) - LEADING_TILE_COUNT);
    const x = (hiddenTileCount * contentWidth) / dates.length;
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onContentSizeChange={revealSelectedDate}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
    >
      <View role="radiogroup" aria-label={t('calendar.day')} className="flex-row px-4 pb-1 pt-2">
        {dates.map((date) => (
          <DayTile
            key={date}
            date={date}
            hasDot={bookedDates.includes(date)}
            isSelected={date === selectedDate}
            onPress={() => onSelect(date)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
