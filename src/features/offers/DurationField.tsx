import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, TextInput, View } from 'react-native';

import type { ServiceType } from '@/api';
import { FieldError, getSelectionClasses, Text, useHasLargeText } from '@/components';
import { useFormatters } from '@/i18n';

import { listDurationPresets } from './duration';
import type { OfferFormApi } from './offerSchema';

const CHIP_CLASSES =
  'my-0.5 min-h-11 grow flex-row items-center justify-center rounded-full border';

type DurationFieldProps = { control: OfferFormApi['control']; serviceType: ServiceType };

/** A row of chips, whose last one is an input for any other number of minutes. */
export function DurationField({ control, serviceType }: DurationFieldProps): ReactElement {
  const { t } = useTranslation('offers');
  const { formatDuration } = useFormatters();
  const hasLargeText = useHasLargeText();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'duration', rules: { deps: 'proposedStart' } });
  const [presets] = useState(() => listDurationPresets(serviceType, Number(value)));
  const [isTyped, setIsTyped] = useState(false);
  const [isFocused, setIsFocused] = useState(false);

  function formatChipLabel(totalMinutes: number): string {
    const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
    if (hours === 0) return t('form.durationChips.minutes', { minutes });
    if (minutes === 0) return t('form.durationChips.hours', { count: hours });
    return t('form.durationChips.both', {
      count: hours,
      minutes: String(minutes).padStart(2, '0'),
    });
  }

  function selectPreset(minutes: number): void {
    Keyboard.dismiss();
    setIsTyped(false);
    onChange(String(minutes));
  }

  function typeMinutes(text: string): void {
    setIsTyped(true);
    onChange(text);
  }

  const isEditing = isTyped || isFocused;
  const inputClasses = fieldState.invalid ? 'border-error' : getSelectionClasses(isEditing);
  return (
    <View>
      <View
        role="radiogroup"
        aria-label={t('form.duration')}
        className="flex-row flex-wrap gap-x-1"
      >
        {presets.map((minutes) => {
          const isSelected = !isTyped && value === String(minutes);
          return (
            <Pressable
              key={minutes}
              role="radio"
              aria-checked={isSelected}
              aria-label={formatDuration(minutes)}
              onPress={() => selectPreset(minutes)}
              className={`${CHIP_CLASSES} min-w-11 px-1.5 active:opacity-70 ${getSelectionClasses(isSelected)}`}
            >
              <Text variant="captionBold">{formatChipLabel(minutes)}</Text>
            </Pressable>
          );
        })}
        <View
          className={`${CHIP_CLASSES} ${hasLargeText ? 'basis-28' : 'basis-12'} ${inputClasses}`}
        >
          <TextInput
            ref={ref}
            value={isTyped ? value : ''}
            onChangeText={typeMinutes}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            aria-label={t('form.durationInMinutes')}
            inputMode="numeric"
            autoComplete="off"
            selectTextOnFocus
            className={`min-h-11 p-0 text-right font-bold text-[12px] text-text outline-none ${isEditing ? 'w-6 shrink grow' : 'absolute w-full'}`}
          />
          {/* Android ignores `pointerEvents` on a Text, which would take the input's touches. */}
          <View aria-hidden pointerEvents="none" className={isEditing ? 'grow' : ''}>
            <Text variant="captionBold">
              {t(isEditing ? 'form.durationChips.unit' : 'form.durationChips.other')}
            </Text>
          </View>
        </View>
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
