import { fireEvent, screen } from '@testing-library/react-native';

import type { NotificationSettings } from '@/api';
import { renderComponent } from '@/testing/renderComponent';

import { QuietHoursSettings } from './QuietHoursSettings';

const PREFERENCES = { quietFrom: '22:00', quietTo: '15:00' } as NotificationSettings;

function pickTime(rowName: RegExp, time: string) {
  fireEvent.press(screen.getByRole('button', { name: rowName }));
  fireEvent.changeText(screen.getByTestId('date-time-input'), time);
}

function pickStart(time: string) {
  const onChange = jest.fn();
  renderComponent(<QuietHoursSettings preferences={PREFERENCES} onChange={onChange} />);
  pickTime(/From/, time);
  return onChange;
}

test('only the changed bound is reported', () => {
  expect(pickStart('21:30')).toHaveBeenCalledWith({ quietFrom: '21:30' });
});

test('equal bounds are not reported', () => {
  expect(pickStart('15:00')).not.toHaveBeenCalled();
});

test('equal bounds get a field error', () => {
  pickStart('15:00');

  expect(screen.getByText('The start and the end can’t be the same time.')).toBeVisible();
});

test('a start that equals the end is reported with the next end', () => {
  const onChange = pickStart('15:00');

  pickTime(/Until/, '18:00');

  expect(onChange).toHaveBeenCalledWith({ quietFrom: '15:00', quietTo: '18:00' });
});
