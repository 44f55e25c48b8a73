import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DateTimePickerProps } from '@/adapters';
import { Button, Dialog } from '@/components';
import { fontFamilies, radii, useColors, useIsDark } from '@/theme';

export function DateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation('pickers');
  const colors = useColors();
  const isDark = useIsDark();
  const [selection, setSelection] = useState({ value, isValid: true });

  return (
    <Dialog title={title} onDismiss={onDismiss}>
      <input
        required
        type={mode}
        aria-label={title}
        data-testid="date-time-input"
        defaultValue={value}
        min={mode === 'date' ? minimumDate : undefined}
        max={mode === 'date' ? maximumDate : undefined}
        onChange={({ target }) =>
          setSelection({ value: target.value, isValid: target.validity.valid })
        }
        style={{
          height: 56,
          paddingInline: 16,
          border: `1px solid ${selection.isValid ? colors.outline : colors.error}`,
          borderRadius: radii.card,
          background: colors.surfaceVariant,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          font: `18px ${fontFamilies.bold}`,
        }}
      />
      <View className="gap-1">
        <Button
          label={t('confirm')}
          isDisabled={!selection.isValid}
          onPress={() => onConfirm(selection.value)}
        />
        <Button variant="text" label={t('cancel')} onPress={onDismiss} />
      </View>
    </Dialog>
  );
}
