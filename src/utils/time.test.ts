import fc from 'fast-check';

import { addDays, getToday, isDeviceInZone, TIME_ZONES, toInstant, toWallClock } from './time';

const PROPERTY_OPTIONS = { seed: 20270328, numRuns: 300 };
const MS_PER_MINUTE = 60_000;
const MS_PER_HOUR = 60 * MS_PER_MINUTE;

const timeZones = fc.constantFrom(...Object.values(TIME_ZONES));
const instantsNearTransitions = fc
  .tuple(
    fc.constantFrom('2027-03-28T01:00:00Z', '2027-10-31T01:00:00Z'),
    fc.integer({ min: -1500, max: 1500 }),
  )
  .map(([transition, minutes]) => new Date(Date.parse(transition) + minutes * MS_PER_MINUTE));
const instants = fc.oneof(
  instantsNearTransitions,
  fc.date({ min: new Date('2025-01-01'), max: new Date('2035-01-01'), noInvalidDate: true }),
);

afterEach(() => jest.useRealTimers());

describe('toWallClock', () => {
  test.each([
    ['2027-03-29T07:00:00Z', TIME_ZONES.GR, { date: '2027-03-29', time: '10:00' }],
    ['2027-01-16T17:00:00Z', TIME_ZONES.GR, { date: '2027-01-16', time: '19:00' }],
    ['2027-01-15T23:00:00Z', TIME_ZONES.NL, { date: '2027-01-16', time: '00:00' }],
  ])('converts %s to the wall-clock time of %s', (instant, timeZone, expected) => {
    expect(toWallClock(instant, timeZone)).toEqual(expected);
  });
});

describe('toInstant', () => {
  test('uses the offset of the given date rather than the current one', () => {
    jest.useFakeTimers({ now: new Date('2027-03-20T12:00:00Z') });
    expect(toInstant('2027-03-29', '10:00', TIME_ZONES.GR)).toEqual(new Date('2027-03-29T07:00Z'));
  });

  test.each([
    ['03:30', TIME_ZONES.GR],
    ['02:00', TIME_ZONES.NL],
  ])('returns null for %s in %s, which daylight saving skips', (time, timeZone) => {
    expect(toInstant('2027-03-28', time, timeZone)).toBeNull();
  });

  test('returns the first occurrence of a repeated time', () => {
    expect(toInstant('2027-10-31', '03:30', TIME_ZONES.GR)).toEqual(new Date('2027-10-31T00:30Z'));
  });

  test('inverts toWallClock, except for the second occurrence of a repeated time', () => {
    const property = fc.property(instants, timeZones, (instant, timeZone) => {
      const { date, time } = toWallClock(instant, timeZone);
      const startOfMinute = new Date(instant).setUTCSeconds(0, 0);
      const hourBefore = new Date(startOfMinute - MS_PER_HOUR);
      const isRepeated = toWallClock(hourBefore, timeZone).time === time;

      expect(toInstant(date, time, timeZone)).toEqual(
        isRepeated ? hourBefore : new Date(startOfMinute),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('addDays', () => {
  test.each([
    ['2027-03-27', 2, '2027-03-29'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-01-01', -1, '2026-12-31'],
  ])('%s plus %i days is %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  test('is inverted by the negated day count', () => {
    const property = fc.property(instants, fc.integer({ min: 0, max: 400 }), (instant, count) => {
      const { date } = toWallClock(instant, 'UTC');
      expect(addDays(addDays(date, count), -count)).toBe(date);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('on a device in New York', () => {
  test('getToday returns the date in the given zone', () => {
    jest.useFakeTimers({ now: new Date('2027-01-15T22:30:00Z') });
    expect(getToday(TIME_ZONES.GR)).toBe('2027-01-16');
  });

  test.each([
    [TIME_ZONES.GR, false],
    ['America/New_York', true],
  ])('isDeviceInZone(%s) is %s', (timeZone, expected) => {
    expect(isDeviceInZone(timeZone, '2027-01-16T17:00:30Z')).toBe(expected);
  });
});
