import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, useFormState, type UseControllerProps } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import type { OfferInput } from '@/api';
import { FieldError, IconButton, Text, useHasLargeText } from '@/components';
import { useFormatters } from '@/i18n';

import { DURATION_LIMITS, parseDuration, stepDuration } from './duration';
import type { OfferFormApi, OfferValues } from './offerSchema';

type FieldProps = { control: OfferFormApi['control'] };

type FieldOutlineProps = {
  label: string;
  isFocused: boolean;
  isInvalid: boolean;
  className: string;
  children: ReactNode;
};

function FieldOutline({
  label,
  isFocused,
  isInvalid,
  className,
  children,
}: FieldOutlineProps): ReactElement {
  const minWidth = useHasLargeText() ? 'min-w-full' : '';
  const validBorder = isFocused ? 'border-text' : 'border-neutral-accent/60';
  return (
    <View
      className={`min-h-[58px] flex-row items-center rounded-card border bg-surface ${isInvalid ? 'border-error' : validBorder} ${minWidth} ${className}`}
    >
      {children}
      <View aria-hidden className="absolute -top-2.5 left-2.5 rounded bg-surface px-1">
        <Text
          variant="caption"
          color={isInvalid ? 'error' : 'textSecondary'}
          maxFontSizeMultiplier={1.4}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

function useNumberInput(props: UseControllerProps<OfferValues, 'price' | 'duration', OfferInput>) {
  const { field, fieldState } = useController(props);
  const [isFocused, setIsFocused] = useState(false);
  const inputProps = {
    ref: field.ref,
    value: field.value,
    autoComplete: 'off' as const,
    selectTextOnFocus: true,
    onChangeText: field.onChange,
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
  };
  return { inputProps, isFocused, isInvalid: fieldState.invalid };
}

function PriceField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation('offers');
  const { inputProps, isFocused, isInvalid } = useNumberInput({ control, name: 'price' });
  return (
    <FieldOutline
      label={t('form.price')}
      isFocused={isFocused}
      isInvalid={isInvalid}
      className="grow basis-36 gap-1.5 pl-3.5 pr-2"
    >
      <Text variant="title" aria-hidden>
        €
      </Text>
      <TextInput
        {...inputProps}
        aria-label={t('form.priceInEuros')}
        inputMode="decimal"
        className="min-h-11 w-0 grow p-0 font-extrabold text-[22px] text-text outline-none"
      />
    </FieldOutline>
  );
}

function DurationField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation('offers');
  const { formatDuration } = useFormatters();
  const { inputProps, isFocused, isInvalid } = useNumberInput({
    control,
    name: 'duration',
    rules: { deps: 'proposedStart' },
  });
  const { value, onChangeText } = inputProps;
  const minutes = parseDuration(value);
  const stepBase = minutes ?? 0;
  const step = DURATION_LIMITS.multipleOf;
  return (
    <FieldOutline
      label={t(isFocused ? 'form.durationInMinutes' : 'form.duration')}
      isFocused={isFocused}
      isInvalid={isInvalid}
      className="grow basis-44"
    >
      <IconButton
        icon="minus"
        variant="plain"
        accessibilityLabel={t('form.shorten', { step })}
        isDisabled={stepBase <= DURATION_LIMITS.minimum}
        onPress={() => onChangeText(String(stepDuration(stepBase, -1)))}
      />
      <View className="min-h-11 flex-1">
        <TextInput
          {...inputProps}
          aria-label={t('form.durationInMinutes')}
          inputMode="numeric"
          className="absolute h-full w-full p-0 text-center font-bold text-[17px] text-text outline-none"
        />
        {/* Covers the input, because replacing its value on focus would lose the selection. */}
        {!isFocused && minutes !== null && (
          <View aria-hidden className="pointer-events-none min-h-11 justify-center bg-surface">
            <Text variant="subheading" className="text-center">
              {formatDuration(minutes)}
            </Text>
          </View>
        )}
      </View>
      <IconButton
        icon="plus"
        variant="plain"
        accessibilityLabel={t('form.lengthen', { step })}
        isDisabled={stepBase >= DURATION_LIMITS.maximum}
        onPress={() => onChangeText(String(stepDuration(stepBase, 1)))}
      />
    </FieldOutline>
  );
}

export function PriceAndDurationFields({
  control,
  hint,
}: FieldProps & { hint: string }): ReactElement {
  const { errors } = useFormState({ control, name: ['price', 'duration'] });
  return (
    <View className="mt-1.5 gap-1.5">
      <View className="flex-row flex-wrap gap-x-2 gap-y-4">
        <PriceField control={control} />
        <DurationField control={control} />
      </View>
      <FieldError message={errors.price?.message} />
      <FieldError message={errors.duration?.message} />
      <Text variant="caption" color="textSecondary">
        {hint}
      </Text>
    </View>
  );
}
