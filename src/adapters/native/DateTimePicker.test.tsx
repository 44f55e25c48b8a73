import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import type { DateTimePickerProps } from '../types';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openAndroidPicker = DateTimePickerAndroid.open as jest.Mock;

const props: DateTimePickerProps = {
  mode: 'date',
  title: 'Date',
  value: '2027-01-16',
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
};

const SELECTIONS = [
  { mode: 'date', value: '2027-01-16', expected: '2027-02-03' },
  { mode: 'time', value: '10:00', expected: '23:05' },
] as const;
const selectedDate = new Date(2027, 1, 3, 23, 5);

describe('iOS', () => {
  test.each(SELECTIONS)('confirms the selected wall-clock $mode', ({ mode, value, expected }) => {
    render(<IosDateTimePicker {...props} mode={mode} value={value} />);

    fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', {}, selectedDate);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm).toHaveBeenCalledWith(expected);
  });

  test('discards the selection on Cancel', () => {
    render(<IosDateTimePicker {...props} />);

    fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', {}, selectedDate);
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(props.onDismiss).toHaveBeenCalled();
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});

describe('Android', () => {
  test.each(SELECTIONS)('confirms the selected wall-clock $mode', ({ mode, value, expected }) => {
    render(<AndroidDateTimePicker {...props} mode={mode} value={value} />);

    openAndroidPicker.mock.lastCall[0].onValueChange({}, selectedDate);

    expect(props.onConfirm).toHaveBeenCalledWith(expected);
  });

  test('includes the whole of the first and the last allowed day', () => {
    render(<AndroidDateTimePicker {...props} minimumDate="2027-01-10" maximumDate="2027-03-11" />);

    expect(openAndroidPicker.mock.lastCall[0]).toMatchObject({
      minimumDate: new Date(2027, 0, 10, 0, 0),
      maximumDate: new Date(2027, 2, 11, 23, 59),
    });
  });

  test('does not reopen when its callbacks change', () => {
    render(<AndroidDateTimePicker {...props} />);

    screen.rerender(<AndroidDateTimePicker {...props} onConfirm={jest.fn()} />);

    expect(openAndroidPicker).toHaveBeenCalledTimes(1);
  });
});
