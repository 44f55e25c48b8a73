import type { ReactElement } from 'react';

import { RadioGroup, type RadioOption } from './RadioGroup';
import { Sheet } from './Sheet';

type OptionSheetProps<Value> = {
  title: string;
  options: RadioOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
};

/** A single-select list that closes on selection. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <RadioGroup
        accessibilityLabel={title}
        options={options}
        value={value}
        onSelect={(selectedValue) => {
          onChange(selectedValue);
          onClose();
        }}
      />
    </Sheet>
  );
}
