import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, useFormWrite, type WeeklyPeriod, type WorkingHours } from '@/api';
import {
  Button,
  FieldError,
  ListGroup,
  PressGuard,
  ScreenFooter,
  ScreenScrollView,
  SwitchRow,
  UnsavedChangesGuard,
} from '@/components';
import { goBack } from '@/utils/navigation';

import { WeekdayHours } from './WeekdayHours';
import {
  DEFAULT_PERIODS,
  findOverlap,
  haveEqualRanges,
  listRanges,
  replaceRanges,
  WEEKDAYS,
} from './weeklyPeriods';

const WEEKDAY_KEYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;

type HoursValues = { isEnabled: boolean; periods: WeeklyPeriod[] };

function isWithoutOverlap(periods: WeeklyPeriod[], { isEnabled }: HoursValues): boolean {
  return !isEnabled || WEEKDAYS.every((weekday) => findOverlap(periods, weekday) === null);
}

export function WorkingHoursForm({ hours }: { hours: WorkingHours }): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const [saveWorkingHours] = api.useSaveWorkingHoursMutation();
  const hasHours = hours.periods.length > 0;
  const form = useForm<HoursValues>({
    values: { isEnabled: hasHours, periods: hasHours ? hours.periods : DEFAULT_PERIODS },
    resetOptions: { keepDirtyValues: true },
  });
  const { field: enabledField } = useController({ control: form.control, name: 'isEnabled' });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'periods',
    rules: { validate: isWithoutOverlap },
  });
  const periods = field.value;
  const openWeekdays = WEEKDAYS.filter((weekday) => listRanges(periods, weekday).length > 0);
  const breakCount = periods.length - openWeekdays.length;
  const saving = useFormWrite(form, {
    id: 'workingHours',
    label: t('hours.title'),
    successMessage: t('common:saved'),
    send: (values) =>
      saveWorkingHours({
        workingHours: { periods: values.isEnabled ? values.periods : [] },
      }).unwrap(),
    onSuccess: goBack,
  });
  const isSaving = saving.isRunning || saving.hasSucceeded;

  function renderWeekday(key: (typeof WEEKDAY_KEYS)[number], index: number): ReactElement {
    const weekday = index + 1;
    const name = t(`hours.weekdays.${key}`);
    const ranges = listRanges(periods, weekday);
    const overlap = findOverlap(periods, weekday);
    const copyRanges = (): void => field.onChange(replaceRanges(periods, openWeekdays, ranges));
    return (
      <WeekdayHours
        key={key}
        name={name}
        ranges={ranges}
        error={overlap ? t(`hours.overlaps.${overlap}`, { weekday: name }) : undefined}
        onChange={(newRanges) => field.onChange(replaceRanges(periods, [weekday], newRanges))}
        onCopy={weekday === openWeekdays[0] ? copyRanges : undefined}
        isCopyDisabled={haveEqualRanges(periods, openWeekdays)}
      />
    );
  }

  return (
    <>
      <ScreenScrollView>
        <ListGroup>
          <SwitchRow
            label={t('hours.enable')}
            description={t(enabledField.value ? 'hours.enabledHint' : 'hours.disabledHint')}
            isOn={enabledField.value}
            onChange={enabledField.onChange}
          />
        </ListGroup>
        {enabledField.value && (
          // Removing a break moves the next day's switch to the position of the pressed button.
          <PressGuard layoutKey={String(breakCount)}>
            <ListGroup>{WEEKDAY_KEYS.map(renderWeekday)}</ListGroup>
          </PressGuard>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <View className="flex-1 gap-2">
          <FieldError message={fieldState.error?.message} />
          <Button label={t('common:save')} isLoading={isSaving} onPress={saving.run} />
        </View>
      </ScreenFooter>
      <UnsavedChangesGuard isDirty={form.formState.isDirty} isSaving={isSaving} />
    </>
  );
}
