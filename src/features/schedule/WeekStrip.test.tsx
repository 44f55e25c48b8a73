import { screen } from '@testing-library/react-native';

import { renderComponent } from '@/testing/renderComponent';
import { buildBusyPeriodEntry, buildDay } from '@/testing/scheduleEntries';

import { WeekStrip } from './WeekStrip';

test('a day with only a busy period is marked', () => {
  const day = buildDay([buildBusyPeriodEntry('10:00', '11:00')]);

  renderComponent(
    <WeekStrip today={day.date} selectedDate={day.date} days={[day]} onSelect={jest.fn()} />,
    'professional',
  );

  expect(
    screen.getByRole('radio', { name: /^Thursday 14 January.*, Blocked time$/ }),
  ).toBeVisible();
});
