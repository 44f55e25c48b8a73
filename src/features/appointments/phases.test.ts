import { getFormatters } from '@/i18n';

import { formatCountdown, getPhase } from './phases';

test.each([
  ['09:59', 'scheduled'],
  ['10:00', 'inProgress'],
  ['11:00', 'ended'],
])('at %s an appointment from 10:00 to 11:00 is %s', (time, expectedPhase) => {
  const times = { start: '2027-01-16T10:00:00Z', end: '2027-01-16T11:00:00Z' };

  const phase = getPhase({ status: 'scheduled', ...times }, new Date(`2027-01-16T${time}:00Z`));

  expect(phase).toBe(expectedPhase);
});

test.each([
  ['2027-01-10T20:00:00Z', 'in 6 days'],
  ['2027-01-15T21:59:00Z', 'tomorrow'],
  ['2027-01-16T06:45:00Z', 'in 2 h 15 min'],
])('at %s the countdown to 11:00 in Athens on 16 January reads "%s"', (now, expectedText) => {
  const appointment = { start: '2027-01-16T09:00:00Z', country: 'GR' } as const;

  expect(formatCountdown(appointment, new Date(now), getFormatters('en'))).toBe(expectedText);
});
