import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LIMITS } from '@/api';
import { Button, FieldError, IconButton, SwitchRow, Text, useHasLargeText } from '@/components';

import { PickerButton } from './PickerButton';
import {
  DEFAULT_RANGE,
  endsNextDay,
  insertBreak,
  removeBreak,
  type TimeRange,
} from './weeklyPeriods';

type WeekdayHoursProps = {
  name: string;
  ranges: TimeRange[];
  error?: string;
  onChange: (ranges: TimeRange[]) => void;
  /** When set, a button copies `ranges` to the other open days. */
  onCopy?: () => void;
  /** The button stays in the layout, so that an edit of a later day does not move that day. */
  isCopyDisabled?: boolean;
};

export function WeekdayHours({
  name,
  ranges,
  error,
  onChange,
  onCopy,
  isCopyDisabled,
}: WeekdayHoursProps): ReactElement {
  const { t } = useTranslation('schedule');
  // With large text a button has no icon, so its label has to name the action.
  const addBreakLabel = t(useHasLargeText() ? 'hours.addBreak' : 'busyPeriod.presets.break');
  const isOpen = ranges.length > 0;
  const hasRoom = ranges.length < LIMITS.saveWorkingHours.maxPeriodsPerWeekday;
  const rangesWithBreak = hasRoom ? insertBreak(ranges) : null;

  function changeRange(index: number, change: Partial<TimeRange>): void {
    onChange(
      ranges.map((range, rangeIndex) => (rangeIndex === index ? { ...range, ...change } : range)),
    );
  }

  return (
    <View>
      <SwitchRow
        label={name}
        description={isOpen ? undefined : t('day.off')}
        isOn={isOpen}
        onChange={(isOn) => onChange(isOn ? [DEFAULT_RANGE] : [])}
      />
      {ranges.map((range, index) => (
        <View key={index} className="flex-row flex-wrap items-center gap-x-1.5 pb-2">
          <PickerButton
            mode="time"
            title={t('hours.from', { weekday: name })}
            value={range.timeFrom}
            onChange={(timeFrom) => changeRange(index, { timeFrom })}
          />
          <Text aria-hidden>–</Text>
          <PickerButton
            mode="time"
            title={t('hours.to', { weekday: name })}
            value={range.timeTo}
            onChange={(timeTo) => changeRange(index, { timeTo })}
          />
          {endsNextDay(range) && range.timeTo !== '00:00' && (
            <Text variant="caption" color="warning">
              {t('hours.nextDay')}
            </Text>
          )}
          {index > 0 && (
            <View className="ml-auto">
              <IconButton
                variant="plain"
                icon="close"
                accessibilityLabel={`${t('hours.removeBreak')}: ${name}`}
                onPress={() => onChange(removeBreak(ranges, index))}
              />
            </View>
          )}
          {index === 0 && rangesWithBreak && (
            <Button
              variant="text"
              size="small"
              icon="plus"
              label={addBreakLabel}
              accessibilityLabel={`${t('hours.addBreak')}: ${name}`}
              onPress={() => onChange(rangesWithBreak)}
              className="-mr-2 ml-auto"
            />
          )}
        </View>
      ))}
      {error && (
        <View className="pb-2.5">
          <FieldError message={error} />
        </View>
      )}
      {onCopy && (
        <Button
          variant="text"
          size="small"
          icon="content-copy"
          label={t('hours.copy')}
          isDisabled={isCopyDisabled}
          onPress={onCopy}
          className="-ml-2 -mt-1 mb-1 self-start"
        />
      )}
    </View>
  );
}
