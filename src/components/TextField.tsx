import type { ReactElement, Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { useFormatters } from '@/i18n';
import { applyOpacity, radii, useColors } from '@/theme';
import { countCharacters } from '@/utils/text';

import { FieldError } from './FieldError';
import type { IconName } from './Icon';
import { Text } from './Text';

type TextFieldProps = Omit<TextInputProps, 'error' | 'label' | 'ref' | 'className'> & {
  label: string;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** Shows a counter. Longer text is kept, so that pasting loses nothing, and fails validation. */
  characterLimit?: number;
  className?: string;
  ref?: Ref<NativeTextInput>;
};

export function TextField({
  label,
  error,
  hint,
  icon,
  characterLimit,
  className = '',
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const { formatNumber } = useFormatters();
  const characterCount = countCharacters(inputProps.value ?? '');
  return (
    <View className={`gap-1 ${className}`}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        accessibilityHint={error ?? hint}
        error={Boolean(error)}
        outlineColor={applyOpacity(colors.neutralAccent, 0.6)}
        outlineStyle={{ borderRadius: radii.card }}
        style={{ backgroundColor: colors.surface }}
        contentStyle={inputProps.multiline && { minHeight: 104 }}
        left={
          icon && (
            <TextInput.Icon icon={icon} size={20} aria-hidden disabled color={() => colors.text} />
          )
        }
        {...inputProps}
      />
      {(error || hint || characterLimit) && (
        <View className="flex-row gap-3 px-1">
          <View className="flex-1">
            <FieldError message={error} />
            {!error && hint && (
              <Text variant="caption" color="textSecondary">
                {hint}
              </Text>
            )}
          </View>
          {characterLimit && (
            <Text
              variant="caption"
              color={characterCount > characterLimit ? 'error' : 'textSecondary'}
            >
              {formatNumber(characterCount)} / {formatNumber(characterLimit)}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  'value' | 'error'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A TextField bound to react-hook-form, so that a keystroke re-renders this field alone. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
