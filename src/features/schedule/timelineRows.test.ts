import {
  buildAppointmentEntry,
  buildBusyPeriodEntry,
  buildDay,
  toInstantText,
} from '@/testing/scheduleEntries';

import { buildTimelineRows, listHourMarks } from './timelineRows';

const EARLIER_DAY = new Date('2027-01-01T00:00Z');

function listRows(entries: Parameters<typeof buildDay>[0], now = EARLIER_DAY) {
  return buildTimelineRows(buildDay(entries), now);
}

function formatTime(timestamp: number) {
  return new Date(timestamp + 2 * 3_600_000).toISOString().slice(11, 16);
}

function describeRows(rows: ReturnType<typeof listRows>) {
  return rows.map(
    ({ entry, start, end }) => `${entry?.kind} ${formatTime(start)}-${formatTime(end)}`,
  );
}

test('rows cover the time from the full hour before the first entry', () => {
  const rows = listRows([
    buildAppointmentEntry('09:30', '10:30'),
    buildBusyPeriodEntry('11:00', '12:00'),
  ]);

  expect(describeRows(rows)).toEqual([
    'undefined 09:00-09:30',
    'appointment 09:30-10:30',
    'undefined 10:30-11:00',
    'busy_period 11:00-12:00',
  ]);
});

test('overlapping entries repeat no hour mark', () => {
  const rows = listRows([
    buildBusyPeriodEntry('09:00', '12:00'),
    buildAppointmentEntry('10:00', '13:30'),
  ]);

  expect(rows.flatMap(listHourMarks).map(formatTime)).toEqual([
    '09:00',
    '10:00',
    '11:00',
    '12:00',
    '13:00',
  ]);
});

test('a busy period from an earlier day is drawn for its last two hours', () => {
  const period = { ...buildBusyPeriodEntry('00:00', '12:00'), start: EARLIER_DAY.toISOString() };

  expect(describeRows(listRows([period]))).toEqual(['busy_period 10:00-12:00']);
});

test('rows include the current time shortly before the first entry', () => {
  const now = new Date(toInstantText('09:50'));

  expect(describeRows(listRows([buildAppointmentEntry('10:00', '11:00')], now))[0]).toBe(
    'undefined 09:00-10:00',
  );
});
