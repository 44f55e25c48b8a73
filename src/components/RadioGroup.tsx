import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

export type RadioOption<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
};

type RadioGroupProps<Value> = {
  accessibilityLabel: string;
  options: RadioOption<Value>[];
  value: Value | null;
  /** Also called for the selected option, so that an optional choice can be cleared. */
  onSelect: (value: Value) => void;
};

/** Full-width radio buttons, for choices that are phrases. */
export function RadioGroup<Value>({
  accessibilityLabel,
  options,
  value: selectedValue,
  onSelect,
}: RadioGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel}>
      {options.map(({ value, ...content }, index) => (
        <Fragment key={content.label}>
          {index > 0 && <Divider />}
          <ListRow
            {...content}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        </Fragment>
      ))}
    </View>
  );
}
