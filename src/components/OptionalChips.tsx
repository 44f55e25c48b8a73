import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from './Chip';

type OptionalChipsProps<Value> = {
  values: readonly Value[];
  value: Value | null;
  getLabel: (value: Value) => string;
  onChange: (value: Value | null) => void;
  accessibilityLabel: string;
};

/** A wrapping row of chips with at most one selection. Pressing the selected chip clears it. */
export function OptionalChips<Value extends string | number>({
  values,
  value: selectedValue,
  getLabel,
  onChange,
  accessibilityLabel,
}: OptionalChipsProps<Value>): ReactElement {
  return (
    <View role="group" aria-label={accessibilityLabel} className="flex-row flex-wrap gap-x-2">
      {values.map((value) => (
        <Chip
          key={value}
          role="checkbox"
          label={getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onChange(value === selectedValue ? null : value)}
        />
      ))}
    </View>
  );
}
