import { act, renderHook } from '@testing-library/react-native';

import { getNow, synchronizeClock } from './clock';
import { getToday } from './time';
import { useNow } from './useNow';

const PHONE_TIME = new Date('2027-01-16T00:01:00Z');
const SERVER_TIME = new Date('2027-01-15T23:59:20Z');

beforeEach(() => {
  jest.useFakeTimers({ now: PHONE_TIME });
  synchronizeClock(PHONE_TIME.toUTCString());
});

afterEach(() => jest.useRealTimers());

test('getNow advances from the time of the Date header', () => {
  synchronizeClock(SERVER_TIME.toUTCString());

  jest.advanceTimersByTime(10_000);

  expect(getNow()).toEqual(new Date('2027-01-15T23:59:30Z'));
});

test.each([null, 'invalid'])('the Date header %j keeps the previous offset', (dateHeader) => {
  synchronizeClock(SERVER_TIME.toUTCString());

  synchronizeClock(dateHeader);

  expect(getNow()).toEqual(SERVER_TIME);
});

test('getToday returns the date of the server', () => {
  synchronizeClock(SERVER_TIME.toUTCString());

  expect(getToday('UTC')).toBe('2027-01-15');
});

test('useNow re-renders after a correction', () => {
  const { result } = renderHook(useNow);

  act(() => synchronizeClock(SERVER_TIME.toUTCString()));

  expect(result.current).toEqual(SERVER_TIME);
});

test('useNow re-renders at the next full minute of the server', () => {
  synchronizeClock(SERVER_TIME.toUTCString());
  const { result } = renderHook(useNow);

  act(() => jest.advanceTimersByTime(40_000));

  expect(result.current).toEqual(new Date('2027-01-16T00:00:00Z'));
});
