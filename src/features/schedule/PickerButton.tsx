import { useState, type ReactElement } from 'react';

import { useAdapters } from '@/adapters';
import { Button } from '@/components';
import { useFormatters } from '@/i18n';

type PickerButtonProps = {
  mode: 'date' | 'time';
  /** Names the value, in the picker and for screen readers. */
  title: string;
  value: string;
  onChange: (value: string) => void;
};

/** Shows a wall-clock date or time, and opens the system's picker for it. */
export function PickerButton({ mode, title, value, onChange }: PickerButtonProps): ReactElement {
  const { DateTimePicker } = useAdapters();
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const label = mode === 'date' ? formatDate(value) : value;

  function confirmValue(newValue: string): void {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <Button
        variant="tonal"
        size="small"
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        onPress={() => setIsOpen(true)}
        className={mode === 'time' ? 'min-w-[76px]' : 'min-w-[120px]'}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={title}
          value={value}
          onConfirm={confirmValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
