import { fireEvent, screen } from '@testing-library/react-native';

import type { Role } from '@/api';
import { freezeClock, renderComponent } from '@/testing/renderComponent';
import { BEFORE_START, buildAppointment } from '@/testing/responses';
import { addDays } from '@/utils/time';

import { StartPicker } from './StartPicker';

const CLOSED_DATE = '2027-01-17';
const UTC_HOURS = ['07', '09', '10', '11', '12', '13'];
const DAYS = Array.from({ length: 61 }, (_, index) => addDays('2027-01-05', index)).map((date) => ({
  date,
  starts: date === CLOSED_DATE ? [] : UTC_HOURS.map((hour) => `${date}T${hour}:00:00Z`),
}));

freezeClock(BEFORE_START);

function renderPicker(role: Role = 'client', value: string | null = null) {
  const onChange = jest.fn();
  renderComponent(
    <StartPicker appointment={buildAppointment()} days={DAYS} value={value} onChange={onChange} />,
    role,
  );
  return onChange;
}

test('it opens on the day of the appointment', () => {
  renderPicker();

  expect(screen.getByRole('radio', { name: 'Saturday 16 January' })).toBeChecked();
});

test('it shows the day of a restored start', () => {
  renderPicker('client', '2027-01-26T09:00:00Z');

  expect(screen.getByRole('radio', { name: 'Tuesday 26 January' })).toBeChecked();
});

test('a time is shown in the zone of the appointment', () => {
  const onChange = renderPicker();

  fireEvent.press(screen.getByRole('radio', { name: '09:00' }));

  expect(onChange).toHaveBeenCalledWith('2027-01-16T07:00:00Z');
});

test('"Another time" shows every free start', () => {
  renderPicker();

  fireEvent.press(screen.getByRole('button', { name: 'Another time' }));

  expect(screen.getAllByRole('radio', { name: /^\d\d:\d\d$/ })).toHaveLength(UTC_HOURS.length);
});

test('a client cannot select a day without free starts', () => {
  renderPicker();

  expect(screen.getByRole('radio', { name: 'Sunday 17 January' })).toBeDisabled();
});

test('a professional can enter a time on a day without free starts', () => {
  renderPicker('professional');

  fireEvent.press(screen.getByRole('radio', { name: 'Sunday 17 January' }));

  expect(screen.getByRole('button', { name: 'Enter a time' })).toBeVisible();
});

test('"Later days" shows the next week', () => {
  renderPicker();

  fireEvent.press(screen.getByRole('button', { name: 'Later days' }));

  expect(screen.getByRole('radio', { name: 'Saturday 23 January' })).toBeVisible();
});
