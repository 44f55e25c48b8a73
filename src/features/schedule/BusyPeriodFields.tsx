import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Chip,
  FieldError,
  FormTextField,
  ListGroup,
  SectionHeader,
  SwitchRow,
  Text,
  useHasLargeText,
} from '@/components';
import { LocationPicker } from '@/features/places/LocationPicker';
import { useAccount } from '@/store';

import { BusyPeriodOverlapNotice } from './BusyPeriodOverlapNotice';
import type { BusyPeriodFormApi } from './busyPeriodSchema';
import { getAllDayEnd, getEndAtTime, shiftEnd, type WallClock } from './busyPeriodValues';
import { PickerButton } from './PickerButton';

const LABEL_PRESETS = ['ownClient', 'break', 'timeOff'] as const;
const PLACE_KINDS = ['none', 'premises', 'address'] as const;
const DIRTY_OPTIONS = { shouldDirty: true };

type BoundRowProps = {
  bound: 'start' | 'end';
  value: WallClock;
  hasTime: boolean;
  onDateChange: (date: string) => void;
  onTimeChange: (time: string) => void;
};

function BoundRow({
  bound,
  value,
  hasTime,
  onDateChange,
  onTimeChange,
}: BoundRowProps): ReactElement {
  const { t } = useTranslation('schedule');
  const hasOwnLine = useHasLargeText() && hasTime;
  return (
    <View className="flex-row flex-wrap items-center gap-2 py-2">
      <Text variant="bodyLarge" className={hasOwnLine ? 'basis-full' : 'grow'}>
        {t(`busyPeriod.${bound}.label`)}
      </Text>
      <PickerButton
        mode="date"
        title={t(`busyPeriod.${bound}.date`)}
        value={value.date}
        onChange={onDateChange}
      />
      {hasTime && (
        <PickerButton
          mode="time"
          title={t(`busyPeriod.${bound}.time`)}
          value={value.time}
          onChange={onTimeChange}
        />
      )}
    </View>
  );
}

type BusyPeriodFieldsProps = {
  form: BusyPeriodFormApi;
  hasPremises: boolean;
  /** Undefined for a new period. */
  busyPeriodId?: string;
};

export function BusyPeriodFields({
  form,
  hasPremises,
  busyPeriodId,
}: BusyPeriodFieldsProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { country } = useAccount();
  const { control, setValue } = form;
  const { errors } = useFormState({ control });
  const [label, isAllDay, start, end, placeKind] = useWatch({
    control,
    name: ['label', 'isAllDay', 'start', 'end', 'placeKind'],
  });

  function changeEnd(newEnd: WallClock): void {
    form.clearErrors(['start', 'end']);
    setValue('end', newEnd, DIRTY_OPTIONS);
  }

  function changeStart(newStart: WallClock): void {
    changeEnd(shiftEnd(form.getValues(), newStart));
    setValue('start', newStart, DIRTY_OPTIONS);
  }

  function changeAllDay(isOn: boolean): void {
    if (isOn) changeEnd(getAllDayEnd(form.getValues()));
    setValue('isAllDay', isOn, DIRTY_OPTIONS);
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          label={t('busyPeriod.allDay')}
          description={isAllDay ? t('busyPeriod.allDayHint') : undefined}
          isOn={isAllDay}
          onChange={changeAllDay}
        />
        <BoundRow
          bound="start"
          value={start}
          hasTime={!isAllDay}
          onDateChange={(date) => changeStart({ ...start, date })}
          onTimeChange={(time) => changeStart({ ...start, time })}
        />
        <BoundRow
          bound="end"
          value={end}
          hasTime={!isAllDay}
          onDateChange={(date) => changeEnd({ ...end, date })}
          onTimeChange={(time) => changeEnd(getEndAtTime(form.getValues(), time))}
        />
      </ListGroup>
      <FieldError message={errors.start?.message ?? errors.end?.message} />
      <BusyPeriodOverlapNotice control={control} excludedId={busyPeriodId} />
      <View>
        <FormTextField control={control} name="label" label={t('busyPeriod.label')} />
        <View
          role="radiogroup"
          aria-label={t('busyPeriod.labelPresets')}
          className="mt-1 flex-row flex-wrap gap-x-2"
        >
          {LABEL_PRESETS.map((preset) => t(`busyPeriod.presets.${preset}`)).map((preset) => (
            <Chip
              key={preset}
              label={preset}
              isSelected={label === preset}
              onPress={() => setValue('label', preset, DIRTY_OPTIONS)}
            />
          ))}
        </View>
      </View>
      <View>
        <SectionHeader
          size="small"
          title={t('busyPeriod.place')}
          detail={t('busyPeriod.placeHint')}
        />
        <View
          role="radiogroup"
          aria-label={t('busyPeriod.place')}
          className="mt-1 flex-row flex-wrap gap-x-2"
        >
          {PLACE_KINDS.filter((kind) => hasPremises || kind !== 'premises').map((kind) => (
            <Chip
              key={kind}
              label={t(`busyPeriod.placeKinds.${kind}`)}
              isSelected={kind === placeKind}
              onPress={() => setValue('placeKind', kind, DIRTY_OPTIONS)}
            />
          ))}
        </View>
      </View>
      {placeKind === 'address' && (
        <LocationPicker form={form} name="location" kind="address" country={country} />
      )}
    </>
  );
}
