import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { Text } from '@/components';

export const CODE_LENGTH = 6;

/** Keeps the digits of a pasted code, which may contain spaces, line breaks or hidden characters. */
function extractCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

type CodeInputProps = {
  label: string;
  autoFocus: boolean;
  value: string;
  hasError: boolean;
  onChange: (code: string) => void;
};

/** One invisible input over a row of cells, so that screen readers get a single labelled field. */
export function CodeInput({
  label,
  autoFocus,
  value,
  hasError,
  onChange,
}: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;
  const idleBorder = hasError ? 'border-error' : 'border-neutral-accent';
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`min-h-[58px] flex-1 items-center justify-center rounded-card bg-surface ${index === activeIndex ? 'border-2 border-text' : `border ${idleBorder}`}`}
          >
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus={autoFocus}
        aria-label={label}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={value}
        onChangeText={(text) => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        // TalkBack skips a view whose opacity is 0, and iOS sends no touches to one below 0.01.
        className="absolute h-full w-full text-transparent opacity-[0.02]"
      />
    </View>
  );
}
