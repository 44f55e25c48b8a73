import SystemPicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, Text, View } from 'react-native';
import { Button } from 'react-native-paper';

import { LOCALES, useLanguage } from '@/i18n';
import { MIN_TOUCH_TARGET_SIZE, useColors, useIsDark } from '@/theme';

import type { DateTimePickerProps } from '../types';
import { formatPickerValue, getPickerLimits, parsePickerValue } from './pickerValues';
import { useDismissOnNavigation } from './useDismissOnNavigation';

const BUTTON_CONTENT_STYLE = { minHeight: MIN_TOUCH_TARGET_SIZE };

/** The iOS picker is an inline view without buttons, so this wraps it in a modal. */
export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, value, onConfirm, onDismiss } = props;
  const { t } = useTranslation('pickers');
  const language = useLanguage();
  const colors = useColors();
  const isDark = useIsDark();
  const [selectedDate, setSelectedDate] = useState(() => parsePickerValue(mode, value));
  useDismissOnNavigation(onDismiss);

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View className="flex-1 items-center justify-center bg-scrim/50 p-4">
        <Pressable accessible={false} className="absolute inset-0" onPress={onDismiss} />
        <View
          accessibilityViewIsModal
          className="w-full max-w-sm rounded-sheet bg-surface p-3"
          onAccessibilityEscape={onDismiss}
        >
          <Text role="heading" className="p-3 font-bold text-[17px] text-text">
            {title}
          </Text>
          <View className="items-center">
            <SystemPicker
              {...getPickerLimits(props)}
              testID="date-time-picker"
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              value={selectedDate}
              locale={LOCALES[language]}
              themeVariant={isDark ? 'dark' : 'light'}
              accentColor={isDark ? colors.primary : colors.secondary}
              onValueChange={(_event, date) => setSelectedDate(date)}
            />
          </View>
          <View className="flex-row flex-wrap justify-end gap-2">
            <Button contentStyle={BUTTON_CONTENT_STYLE} onPress={onDismiss}>
              {t('cancel')}
            </Button>
            <Button
              mode="contained"
              buttonColor={colors.primary}
              textColor={colors.onPrimary}
              contentStyle={BUTTON_CONTENT_STYLE}
              onPress={() => onConfirm(formatPickerValue(mode, selectedDate))}
            >
              {t('confirm')}
            </Button>
          </View>
        </View>
      </View>
    </Modal>
  );
}
