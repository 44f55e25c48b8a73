import { BEFORE_START, buildBookedRequest, buildClientRequest, END } from '@/testing/responses';

import { listUpcomingBookings } from './requestStatus';

test('upcoming bookings are sorted by their start', () => {
  const earlier = buildBookedRequest();
  const later = buildBookedRequest({ start: '2027-01-20T08:00:00Z', end: '2027-01-20T09:00:00Z' });

  expect(listUpcomingBookings([later, earlier], new Date(BEFORE_START))).toEqual([earlier, later]);
});

test.each([
  ['an open request', buildClientRequest(), BEFORE_START],
  ['a cancelled booking', buildBookedRequest({ isCancelled: true }), BEFORE_START],
  ['a booking that has ended', buildBookedRequest(), END],
])('%s is not an upcoming booking', (_name, request, now) => {
  expect(listUpcomingBookings([request], new Date(now))).toEqual([]);
});
