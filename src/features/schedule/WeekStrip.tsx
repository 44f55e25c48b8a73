import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useAdapters } from '@/adapters';
import type { ScheduleDay } from '@/api';
import {
  Button,
  CompactText,
  getSelectionClasses,
  IconButton,
  Text,
  useHasLargeText,
} from '@/components';
import { useFormatters } from '@/i18n';
import { capitalize } from '@/utils/text';
import { addDays } from '@/utils/time';

import { DAYS_PER_WEEK, listWeekDates } from './weeks';

const MAX_DOT_COUNT = 3;

type WeekdayTileProps = {
  date: string;
  /** Undefined while the week loads. */
  day: ScheduleDay | undefined;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
};

function countBusyPeriods({ entries }: ScheduleDay): number {
  return entries.filter(({ kind }) => kind === 'busy_period').length;
}

/** A filled dot is an appointment, and a ring a busy period. */
function WeekdayTile({ date, day, isToday, isSelected, onPress }: WeekdayTileProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatLongDate, formatWeekday } = useFormatters();
  const count = day?.appointmentCount ?? 0;
  const isOff = count === 0 && day?.isOff;
  const summary = count > 0 ? t('day.appointmentCount', { count }) : isOff && t('day.off');
  const busyPeriodCount = day && !isOff ? countBusyPeriods(day) : 0;
  const label = [formatLongDate(date), summary, busyPeriodCount > 0 && t('busyPeriod.edit')];
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onPress()}
      className={`flex-1 items-center rounded-xl border py-1.5 active:opacity-70 ${isSelected ? getSelectionClasses(true) : 'border-transparent'}`}
    >
      <Text
        variant={isToday ? 'captionBold' : 'caption'}
        color={isToday ? 'error' : 'textSecondary'}
      >
        {formatWeekday(date)}
      </Text>
      <Text variant="heading" color={isOff ? 'textSecondary' : 'text'}>
        {Number(date.slice(-2))}
      </Text>
      <View className="min-h-[17px] flex-row items-center gap-[3px]">
        {isOff && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {t('day.offShort')}
          </Text>
        )}
        {Array.from({ length: Math.min(count + busyPeriodCount, MAX_DOT_COUNT) }, (_, index) => (
          <View
            key={index}
            className={`h-1.5 w-1.5 rounded-full ${index < count ? 'bg-text-secondary' : 'border border-text-secondary'}`}
          />
        ))}
      </View>
    </Pressable>
  );
}

type WeekStripProps = {
  today: string;
  selectedDate: string;
  days: ScheduleDay[] | undefined;
  onSelect: (date: string) => void;
};

export function WeekStrip({ today, selectedDate, days, onSelect }: WeekStripProps): ReactElement {
  const { t } = useTranslation(['schedule', 'formats']);
  const { formatMonthYear, formatShortMonth } = useFormatters();
  const { DateTimePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasLargeText = useHasLargeText();
  const month = capitalize(formatMonthYear(selectedDate));

  function confirmDate(date: string): void {
    setIsPickerOpen(false);
    onSelect(date);
  }

  return (
    <View className="border-b border-outline px-4 pb-2">
      <CompactText>
        <View className="-mx-2 flex-row items-center">
          <View className="flex-1 items-start">
            <Button
              variant="text"
              size="small"
              icon="calendar-outline"
              label={hasLargeText ? capitalize(formatShortMonth(selectedDate)) : month}
              accessibilityLabel={`${month}, ${t('week.chooseDate')}`}
              onPress={() => setIsPickerOpen(true)}
            />
          </View>
          {selectedDate !== today && (
            <Button
              variant="text"
              size="small"
              label={t('formats:today')}
              onPress={() => onSelect(today)}
            />
          )}
          <IconButton
            variant="plain"
            icon="chevron-left"
            accessibilityLabel={t('week.previous')}
            onPress={() => onSelect(addDays(selectedDate, -DAYS_PER_WEEK))}
          />
          <IconButton
            variant="plain"
            icon="chevron-right"
            accessibilityLabel={t('week.next')}
            onPress={() => onSelect(addDays(selectedDate, DAYS_PER_WEEK))}
          />
        </View>
        <View role="radiogroup" aria-label={t('week.day')} className="flex-row">
          {listWeekDates(selectedDate).map((date) => (
            <WeekdayTile
              key={date}
              date={date}
              day={days?.find((day) => day.date === date)}
              isToday={date === today}
              isSelected={date === selectedDate}
              onPress={() => onSelect(date)}
            />
          ))}
        </View>
      </CompactText>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('week.chooseDate')}
          value={selectedDate}
          onConfirm={confirmDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
