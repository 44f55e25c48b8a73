import { createBusyPeriodSchema } from './busyPeriodSchema';
import {
  getAllDayEnd,
  getEndAtTime,
  getNewValues,
  getSavedValues,
  shiftEnd,
  type BusyPeriodValues,
} from './busyPeriodValues';

const SETTINGS = { timeZone: 'Europe/Amsterdam', premises: null };
const VALUES = getNewValues({ date: '2031-03-29' }, SETTINGS.timeZone);

function parseValues(overrides: Partial<BusyPeriodValues>) {
  return createBusyPeriodSchema(SETTINGS).safeParse({ ...VALUES, ...overrides });
}

test('whole days end at the midnight after the last one, across daylight saving', () => {
  const { data } = parseValues({ isAllDay: true, end: { date: '2031-03-30', time: '10:00' } });

  expect(data).toMatchObject({
    start: '2031-03-28T23:00:00.000Z',
    end: '2031-03-30T22:00:00.000Z',
  });
});

test('saved whole days reopen with their last day', () => {
  const period = { id: '1', start: '2031-03-28T23:00Z', end: '2031-03-30T22:00Z' };

  const values = getSavedValues({ ...period, label: null, place: null }, SETTINGS);

  expect(values).toMatchObject({ isAllDay: true, end: { date: '2031-03-30' } });
});

test.each<[Partial<BusyPeriodValues>, string]>([
  [{ end: VALUES.start }, 'end'],
  [{ end: { date: '2032-04-01', time: '10:00' } }, 'end'],
  [{ end: { date: '2031-03-30', time: '02:30' } }, 'end'],
  [{ label: 'x'.repeat(81) }, 'label'],
  [{ placeKind: 'address' }, 'location'],
])('%j has an error at %s', (overrides, expectedName) => {
  expect(parseValues(overrides).error?.issues.map(({ path }) => path)).toEqual([[expectedName]]);
});

test('a later start moves the end with it, also past midnight', () => {
  expect(shiftEnd(VALUES, { date: '2031-03-29', time: '23:30' })).toEqual({
    date: '2031-03-30',
    time: '00:30',
  });
});

function createValues(start: string, end: string): BusyPeriodValues {
  return { ...VALUES, start: parseWallClock(start), end: parseWallClock(end) };
}

function parseWallClock(dayAndTime: string) {
  return { date: `2031-05-${dayAndTime.slice(0, 2)}`, time: dayAndTime.slice(3) };
}

test.each([
  ['10 09:00', '10 10:00', '00:00', '11 00:00'],
  ['10 22:00', '10 23:00', '01:00', '11 01:00'],
  ['10 23:00', '11 00:00', '23:30', '10 23:30'],
  ['10 09:00', '10 10:00', '08:00', '10 08:00'],
  ['10 09:00', '11 10:00', '18:00', '11 18:00'],
])('from %s to %s, the end time %s gives %s', (start, end, time, expectedEnd) => {
  expect(getEndAtTime(createValues(start, end), time)).toEqual(parseWallClock(expectedEnd));
});

test.each([
  ['10 23:00', '11 00:00', '2031-05-10'],
  ['10 09:00', '11 10:00', '2031-05-11'],
])('from %s to %s, whole days last through %s', (start, end, expectedDate) => {
  expect(getAllDayEnd(createValues(start, end)).date).toBe(expectedDate);
});
