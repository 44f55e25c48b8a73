import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useAdapters } from '@/adapters';
import { DayTile, FieldError, ListGroup, ListRow } from '@/components';
import { useFormatters } from '@/i18n';
import { addDays, TIME_ZONES, toWallClock } from '@/utils/time';
import { useNow } from '@/utils/useNow';

import { MAX_LEAD_DAYS } from './schedule';
import type { RequestForm } from './validation';

const DAY_TILE_COUNT = 14;

export function DateField({ form }: { form: RequestForm }): ReactElement {
  const { t } = useTranslation(['newRequest', 'common']);
  const { DateTimePicker } = useAdapters();
  const { formatLongDate } = useFormatters();
  const country = useWatch({ control: form.control, name: 'country' });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'date',
    rules: { deps: ['timeFrom', 'timeTo'] },
  });
  const [isPicking, setIsPicking] = useState(false);
  const today = toWallClock(useNow(), TIME_ZONES[country]).date;
  const dates = Array.from({ length: DAY_TILE_COUNT }, (_, index) => addDays(today, index));
  return (
    <>
      <ListGroup>
        <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-3 grow-0">
          <View role="radiogroup" aria-label={t('common:date')} className="flex-row px-1 py-2">
            {dates.map((date) => (
              <DayTile
                key={date}
                date={date}
                isSelected={date === field.value}
                onPress={() => field.onChange(date)}
              />
            ))}
          </View>
        </ScrollView>
        <ListRow
          icon="calendar-month-outline"
          label={field.value ? formatLongDate(field.value) : t('when.otherDate')}
          description={t('when.dateRange', { dayCount: MAX_LEAD_DAYS })}
          onPress={() => setIsPicking(true)}
        />
      </ListGroup>
      <FieldError message={fieldState.error?.message} />
      {isPicking && (
        <DateTimePicker
          mode="date"
          title={t('common:date')}
          value={field.value && field.value > today ? field.value : today}
          minimumDate={today}
          maximumDate={addDays(today, MAX_LEAD_DAYS)}
          onConfirm={(date) => {
            setIsPicking(false);
            field.onChange(date);
          }}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
