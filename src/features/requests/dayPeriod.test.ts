import { getDayPeriod } from './dayPeriod';

test.each([
  [4, 'evening'],
  [5, 'morning'],
  [11, 'morning'],
  [12, 'afternoon'],
  [17, 'afternoon'],
  [18, 'evening'],
])('hour %i is in the %s', (hour, expectedPeriod) => {
  expect(getDayPeriod(hour)).toBe(expectedPeriod);
});
