import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { RescheduleDay } from '@/api';
import { CompactText, getSelectionClasses, IconButton, Text } from '@/components';
import { useFormatters } from '@/i18n';
import { capitalize } from '@/utils/text';

const VISIBLE_DAY_COUNT = 7;

type WeekPickerProps = {
  days: RescheduleDay[];
  selectedDate: string;
  /** Otherwise a day without `starts` is disabled. */
  allowsEmptyDays: boolean;
  onSelect: (date: string) => void;
};

/** Seven of `days` at a time, starting from the day before the selected one. */
export function WeekPicker({
  days,
  selectedDate,
  allowsEmptyDays,
  onSelect,
}: WeekPickerProps): ReactElement {
  const { t } = useTranslation('reschedules');
  const { formatLongDate, formatMonthYear, formatWeekday } = useFormatters();
  const maxIndex = days.length - VISIBLE_DAY_COUNT;
  const clampIndex = (index: number): number => Math.max(0, Math.min(index, maxIndex));
  const [firstIndex, setFirstIndex] = useState(() =>
    clampIndex(days.findIndex(({ date }) => date === selectedDate) - 1),
  );
  const visibleDays = days.slice(firstIndex, firstIndex + VISIBLE_DAY_COUNT);
  const months = new Set(visibleDays.map(({ date }) => capitalize(formatMonthYear(date))));

  return (
    <View>
      <View className="-mr-2 flex-row items-center">
        <Text variant="label" className="flex-1">
          {[...months].join(' – ')}
        </Text>
        <IconButton
          variant="plain"
          icon="chevron-left"
          accessibilityLabel={t('sheet.earlier')}
          isDisabled={firstIndex === 0}
          onPress={() => setFirstIndex(clampIndex(firstIndex - VISIBLE_DAY_COUNT))}
        />
        <IconButton
          variant="plain"
          icon="chevron-right"
          accessibilityLabel={t('sheet.later')}
          isDisabled={firstIndex === maxIndex}
          onPress={() => setFirstIndex(clampIndex(firstIndex + VISIBLE_DAY_COUNT))}
        />
      </View>
      <CompactText>
        <View role="radiogroup" aria-label={t('sheet.day')} className="flex-row">
          {visibleDays.map(({ date, starts }) => {
            const isSelected = date === selectedDate;
            const isDisabled = starts.length === 0 && !allowsEmptyDays && !isSelected;
            return (
              <Pressable
                key={date}
                role="radio"
                aria-checked={isSelected}
                aria-label={formatLongDate(date)}
                disabled={isDisabled}
                onPress={() => onSelect(date)}
                className={`flex-1 items-center rounded-xl border py-1.5 active:opacity-70 ${isSelected ? getSelectionClasses(true) : 'border-transparent'} ${isDisabled ? 'opacity-40' : ''}`}
              >
                <Text variant="caption" color="textSecondary">
                  {formatWeekday(date)}
                </Text>
                <Text variant="heading" color={starts.length > 0 ? 'text' : 'textSecondary'}>
                  {Number(date.slice(-2))}
                </Text>
              </Pressable>
            );
          })}
        </View>
      </CompactText>
    </View>
  );
}
