import {
  createBusyPeriodSchema,
  getNewValues,
  getSavedValues,
  shiftEnd,
  type BusyPeriodValues,
} from './busyPeriodSchema';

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
