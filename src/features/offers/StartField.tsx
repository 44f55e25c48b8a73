import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters';
import { getFieldErrorMessage, type OfferOptions, type ProfessionalRequest } from '@/api';
import { Button, FieldError, Hint, Notice, SectionHeader, useTimeZoneLabel } from '@/components';
import { useFormatters } from '@/i18n';
import { formatTimeRange, TIME_ZONES, toInstant } from '@/utils/time';
import { useNow } from '@/utils/useNow';

import { AllTimesSheet } from './AllTimesSheet';
import type { OfferFormApi } from './offerSchema';
import { SlotNotice } from './SlotNotice';
import {
  findSlot,
  getSlotStatus,
  listShortlistStarts,
  listStarts,
  SLOT_ERROR_CODES,
} from './slots';
import { StartRow } from './StartRow';
import { useOfferOptions } from './useOfferOptions';

type StartFieldProps = {
  form: OfferFormApi;
  request: ProfessionalRequest;
  initialOptions: OfferOptions;
};

export function StartField({ form, request, initialOptions }: StartFieldProps): ReactElement {
  const { t } = useTranslation(['offers', 'common']);
  const { formatTime } = useFormatters();
  const { DateTimePicker } = useAdapters();
  const now = useNow();
  const { id: requestId, country, date, timeFrom, timeTo } = request;
  const timeZone = TIME_ZONES[country];
  const timeZoneLabel = useTimeZoneLabel(country, date);
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'proposedStart' });
  const [overlay, setOverlay] = useState<'allTimes' | 'picker' | null>(null);
  const [extraStart, setExtraStart] = useState<number | null>(null);
  const { options, isCurrent, hasFailed, refetch } = useOfferOptions({
    requestId,
    control,
    initialOptions,
    extraStart,
  });
  // While a response loads, the starts keep their previous ratings, which avoids flicker.
  const ratedSlots = hasFailed ? [] : options.slots;
  const suggestions = hasFailed ? [] : options.suggestions;

  const selectedSlot = isCurrent ? findSlot(options.slots, field.value) : undefined;
  const selectedTime = field.value === null ? null : formatTime(new Date(field.value), timeZone);
  const isOutsideWindow =
    selectedTime !== null && (selectedTime < timeFrom || selectedTime > timeTo);
  const slotErrorCode =
    field.value === null ? null : SLOT_ERROR_CODES[getSlotStatus(field.value, selectedSlot, now)];
  const slotErrorMessage = slotErrorCode ? getFieldErrorMessage(slotErrorCode) : undefined;

  function selectStart(start: number): void {
    setOverlay(null);
    form.clearErrors('proposedStart');
    field.onChange(start);
  }

  function confirmTime(time: string): void {
    setOverlay(null);
    const instant = toInstant(date, time, timeZone);
    if (instant === null) {
      form.setError('proposedStart', { message: getFieldErrorMessage('time_skipped') });
      return;
    }
    setExtraStart(instant.getTime());
    selectStart(instant.getTime());
  }

  return (
    <View className="-mt-2.5">
      <SectionHeader
        title={timeZoneLabel ? `${t('form.start')} (${timeZoneLabel})` : t('form.start')}
        action={
          <Button
            variant="text"
            size="small"
            label={t('form.allTimes')}
            onPress={() => setOverlay('allTimes')}
            className="-mr-2 shrink"
          />
        }
      />
      <View className="gap-2.5">
        <View role="radiogroup" aria-label={t('form.start')} className="gap-2">
          {listShortlistStarts(suggestions, field.value).map((start) => {
            const slot = findSlot(ratedSlots, start);
            const index = suggestions.findIndex((row) => Date.parse(row.start) === start);
            return (
              <StartRow
                key={start}
                start={start}
                timeZone={timeZone}
                slot={slot}
                reason={suggestions[index]?.reason}
                isBest={index === 0 && slot?.hasScheduleFit === true}
                isSelected={start === field.value}
                onPress={() => selectStart(start)}
              />
            );
          })}
        </View>
        <FieldError message={fieldState.error?.message ?? slotErrorMessage} />
        {selectedSlot && !slotErrorCode && (
          <SlotNotice
            slot={selectedSlot}
            timeZone={timeZone}
            travelSpeedKmh={options.travelSpeedKmh}
          />
        )}
        {hasFailed && (
          <Notice tone="warning" icon="calendar-question" message={t('form.scheduleUnknown')}>
            <Button
              variant="secondary"
              size="small"
              icon="refresh"
              label={t('common:retry')}
              onPress={refetch}
            />
          </Notice>
        )}
        {isCurrent && field.value === null && options.suggestedStart === null && (
          <Notice tone="info" icon="calendar-remove-outline" message={t('form.noFreeStart')} />
        )}
        {isOutsideWindow && (
          <Hint
            icon="clock-alert-outline"
            message={t('form.outsideWindow', { timeRange: formatTimeRange(timeFrom, timeTo) })}
          />
        )}
      </View>
      {overlay === 'allTimes' && (
        <AllTimesSheet
          starts={listStarts(options.slots, extraStart)}
          slots={ratedSlots}
          selectedStart={field.value}
          timeZone={timeZone}
          onSelect={selectStart}
          onPickAnotherTime={() => setOverlay('picker')}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === 'picker' && (
        <DateTimePicker
          mode="time"
          title={t('form.start')}
          value={selectedTime ?? timeFrom}
          onConfirm={confirmTime}
          onDismiss={() => setOverlay(null)}
        />
      )}
    </View>
  );
}
