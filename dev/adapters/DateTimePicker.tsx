import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, Portal } from 'react-native-paper';

import type { DateTimePickerProps } from '@/adapters';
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
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={{ borderRadius: radii.sheet }}>
        <Dialog.Title>{title}</Dialog.Title>
        <Dialog.Content>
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
        </Dialog.Content>
        <Dialog.Actions>
          <Button onPress={onDismiss}>{t('cancel')}</Button>
          <Button disabled={!selection.isValid} onPress={() => onConfirm(selection.value)}>
            {t('confirm')}
          </Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}
