import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useAdapters } from '@/adapters';
import { FieldError, FilterChips, Icon, SectionHeader, Text, useTimeZoneLabel } from '@/components';
import { getToday, TIME_ZONES } from '@/utils/time';

import { normalizeWindowEnd, WINDOW_PRESETS } from './schedule';
import type { RequestForm } from './validation';

const PRESET_NAMES = Object.keys(WINDOW_PRESETS) as (keyof typeof WINDOW_PRESETS)[];
const TIME_FIELDS = ['timeFrom', 'timeTo'] as const;

type TimeFieldProps = { form: RequestForm; name: (typeof TIME_FIELDS)[number] };

function TimeField({ form, name }: TimeFieldProps): ReactElement {
  const { t } = useTranslation('newRequest');
  const { DateTimePicker } = useAdapters();
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { deps: [...TIME_FIELDS] },
  });
  const [isPicking, setIsPicking] = useState(false);
  const label = t(`when.${name}`);
  return (
    <View className="flex-1 gap-1">
      <Pressable
        role="button"
        aria-label={`${label} ${field.value}`}
        onPress={() => setIsPicking(true)}
        className={`flex-row items-center gap-2 rounded-card border bg-surface px-3 py-2 active:opacity-70 ${fieldState.error ? 'border-error' : 'border-outline'}`}
      >
        <View className="flex-1">
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="title">{field.value}</Text>
        </View>
        <Icon name="clock-edit-outline" color="textSecondary" />
      </Pressable>
      <FieldError message={fieldState.error?.message} />
      {isPicking && (
        <DateTimePicker
          mode="time"
          title={label}
          value={field.value}
          onConfirm={(time) => {
            setIsPicking(false);
            field.onChange(name === 'timeTo' ? normalizeWindowEnd(time) : time);
          }}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

export function WindowField({ form }: { form: RequestForm }): ReactElement {
  const { t } = useTranslation(['newRequest', 'common']);
  const [country, date, timeFrom, timeTo] = useWatch({
    control: form.control,
    name: ['country', 'date', 'timeFrom', 'timeTo'],
  });
  const timeZoneLabel = useTimeZoneLabel(country, date ?? getToday(TIME_ZONES[country]));
  const selectedPreset = PRESET_NAMES.find(
    (name) => WINDOW_PRESETS[name].timeFrom === timeFrom && WINDOW_PRESETS[name].timeTo === timeTo,
  );

  function applyPreset(preset: { timeFrom: string; timeTo: string }): void {
    for (const name of TIME_FIELDS) form.setValue(name, preset[name]);
    void form.trigger(TIME_FIELDS);
  }

  return (
    <>
      <SectionHeader size="small" title={t('common:time')} detail={timeZoneLabel} />
      <FilterChips
        accessibilityLabel={t('common:time')}
        options={PRESET_NAMES.map((name) => ({ value: name, label: t(`when.presets.${name}`) }))}
        value={selectedPreset}
        onChange={(name) => name && applyPreset(WINDOW_PRESETS[name])}
      />
      <View className="flex-row gap-2">
        {TIME_FIELDS.map((name) => (
          <TimeField key={name} form={form} name={name} />
        ))}
      </View>
    </>
  );
}
