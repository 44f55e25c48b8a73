import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters';
import { getFieldErrorMessage, type AppointmentDetail, type RescheduleDay } from '@/api';
import { ActionRow, Grid, OptionTile, Text, useHasLargeText, useTimeZoneLabel } from '@/components';
import { useFormatters } from '@/i18n';
import { useToast } from '@/store';
import { TIME_ZONES, toInstant, toWallClock } from '@/utils/time';

import { getOtherPartyFirstName, getSchedule } from '../appointmentText';
import { usePartyRole } from '../usePartyRole';

import { suggestStarts } from './suggestedStarts';
import { WeekPicker } from './WeekPicker';

type StartPickerProps = {
  appointment: AppointmentDetail;
  days: RescheduleDay[];
  value: string | null;
  onChange: (start: string | null) => void;
};

/** Opens on the appointment's day. A client picks a free start; a professional may name any time. */
export function StartPicker({
  appointment,
  days,
  value,
  onChange,
}: StartPickerProps): ReactElement {
  const { t } = useTranslation('reschedules');
  const { formatTime } = useFormatters();
  const { DateTimePicker } = useAdapters();
  const showToast = useToast();
  const role = usePartyRole();
  const hasLargeText = useHasLargeText();
  const { date: currentDate, timeFrom: currentTime } = getSchedule(appointment);
  const [selectedDate, setSelectedDate] = useState(currentDate);
  const [showsAllStarts, setShowsAllStarts] = useState(false);
  const [isPickingTime, setIsPickingTime] = useState(false);
  const timeZone = TIME_ZONES[appointment.country];
  // A reopened sheet can restore the `value` of a failed write, on any day.
  const date = value ? toWallClock(value, timeZone).date : selectedDate;
  const timeZoneLabel = useTimeZoneLabel(appointment.country, date);
  const freeStarts = days.find((day) => day.date === date)?.starts ?? [];
  const sameTime = toInstant(date, currentTime, timeZone) ?? new Date(appointment.start);
  const starts = showsAllStarts ? freeStarts : suggestStarts(freeStarts, sameTime);
  const hasMoreStarts = starts.length < freeStarts.length;
  const title = t(`sheet.freeAt.${role}`, { name: getOtherPartyFirstName(appointment, role) });

  function selectDate(newDate: string): void {
    setSelectedDate(newDate);
    onChange(null);
  }

  function confirmTime(time: string): void {
    setIsPickingTime(false);
    const instant = toInstant(date, time, timeZone);
    if (instant) onChange(instant.toISOString());
    else showToast(getFieldErrorMessage('time_skipped'), 'error');
  }

  return (
    <View className="-mt-1 gap-2.5">
      <WeekPicker
        days={days}
        selectedDate={date}
        allowsEmptyDays={role === 'professional'}
        onSelect={selectDate}
      />
      {starts.length === 0 ? (
        <Text color="textSecondary" className="py-3 text-center">
          {t('sheet.noStarts')}
        </Text>
      ) : (
        <>
          <Text variant="label">{timeZoneLabel ? `${title} (${timeZoneLabel})` : title}</Text>
          <View role="radiogroup" aria-label={title}>
            <Grid columnCount={hasLargeText ? 2 : 4}>
              {starts.map((start) => (
                <OptionTile
                  key={start}
                  label={formatTime(start, timeZone)}
                  isSelected={value !== null && Date.parse(start) === Date.parse(value)}
                  onPress={() => onChange(start)}
                />
              ))}
            </Grid>
          </View>
        </>
      )}
      {(hasMoreStarts || role === 'professional') && (
        <View className="-mx-3 -my-1.5">
          {hasMoreStarts ? (
            <ActionRow
              icon="clock-outline"
              label={t('sheet.anotherTime')}
              onPress={() => setShowsAllStarts(true)}
            />
          ) : (
            <ActionRow
              icon="clock-edit-outline"
              label={t('sheet.exactTime')}
              onPress={() => setIsPickingTime(true)}
            />
          )}
        </View>
      )}
      {isPickingTime && (
        <DateTimePicker
          mode="time"
          title={t('sheet.exactTime')}
          value={value ? formatTime(value, timeZone) : currentTime}
          onConfirm={confirmTime}
          onDismiss={() => setIsPickingTime(false)}
        />
      )}
    </View>
  );
}
