import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateTimePickerProps } from '../types';
import { formatPickerValue, getPickerLimits, parsePickerValue } from './pickerValues';
import { useDismissOnNavigation } from './useDismissOnNavigation';

const MONDAY = 1;

/** Uses the imperative API, because the library's component reopens when a callback changes. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { t } = useTranslation('pickers');
  const { mode } = props;
  useDismissOnNavigation(props.onDismiss);

  const confirmDate = useEffectEvent((date: Date) =>
    props.onConfirm(formatPickerValue(mode, date)),
  );
  const dismissPicker = useEffectEvent(() => props.onDismiss());
  const getOptions = useEffectEvent(() => ({
    ...getPickerLimits(props),
    value: parsePickerValue(mode, props.value),
    positiveButton: { label: t('confirm') },
    negativeButton: { label: t('cancel') },
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getOptions(),
      mode,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => dismissPicker(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
