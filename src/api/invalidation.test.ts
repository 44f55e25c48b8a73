import { createStore } from '@/store/store';
import { createFakeAdapters } from '@/testing/fakeAdapters';

import { api } from './api';
import { listTags } from './cacheRules';
import { BATCH_DELAY_MS, MAX_DELAY_MS, tagsOutdated } from './invalidation';

const WRITE_LATENCY_MS = 300;
const IDS = { requestId: 'booked', offerId: 'offer', appointmentId: 'appointment' };
const ACCEPTANCE_EVENTS = [
  'offer:changed',
  'request:changed',
  'notification:new',
  'offer:changed',
  'appointment:new',
];
const AFFECTED_PATHS = [
  '/v1/appointments',
  '/v1/notifications/unread-count',
  '/v1/requests',
  '/v1/requests/booked',
  '/v1/requests/booked/offers',
];

/** Subscribes to a client's queries for two requests. `readPaths` lists the GETs after that. */
async function setUpStore(writeLatencyMs = WRITE_LATENCY_MS) {
  const readPaths: string[] = [];
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (input) => {
    const { method, url } = input as Request;
    if (method === 'GET') readPaths.push(new URL(url).pathname);
    else await new Promise((resolve) => setTimeout(resolve, writeLatencyMs));
    return new Response(JSON.stringify({ ...IDS, view: 'client', items: [], nextCursor: null }));
  });
  const { dispatch } = createStore({ adapters: createFakeAdapters(), apiUrl: 'http://api' });
  const { endpoints } = api;
  dispatch(endpoints.getAccount.initiate());
  dispatch(endpoints.getUnreadCount.initiate());
  dispatch(endpoints.listRequestPages.initiate({}));
  dispatch(endpoints.listAppointmentPages.initiate({ period: 'upcoming' }));
  dispatch(endpoints.listAppointmentPages.initiate({ period: 'past' }));
  for (const requestId of ['booked', 'other']) {
    dispatch(endpoints.getRequest.initiate({ requestId }));
    dispatch(endpoints.listReceivedOfferPages.initiate({ requestId }));
  }
  await jest.advanceTimersByTimeAsync(0);
  readPaths.length = 0;
  return {
    readPaths,
    receiveEvent: (name: string) => dispatch(tagsOutdated(listTags('events', name, IDS))),
    acceptOffer: () =>
      dispatch(
        endpoints.acceptOffer.initiate({ offerId: 'offer', acceptanceInput: { version: 1 } }),
      ),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test.each([
  { order: 'before', eventDelayMs: 100 },
  { order: 'after', eventDelayMs: WRITE_LATENCY_MS + BATCH_DELAY_MS / 2 },
])(
  'accepting reads each affected query once when its events arrive $order the response',
  async ({ eventDelayMs }) => {
    const { readPaths, receiveEvent, acceptOffer } = await setUpStore();

    acceptOffer();
    await jest.advanceTimersByTimeAsync(eventDelayMs);
    ACCEPTANCE_EVENTS.forEach(receiveEvent);
    await jest.advanceTimersByTimeAsync(2 * MAX_DELAY_MS);

    expect(readPaths.sort()).toEqual(AFFECTED_PATHS);
  },
);

test('a mutation refetches its queries without a socket', async () => {
  const { readPaths, acceptOffer } = await setUpStore();

  acceptOffer();
  await jest.advanceTimersByTimeAsync(WRITE_LATENCY_MS + 2 * BATCH_DELAY_MS);

  expect(readPaths).toContain('/v1/requests/booked');
});

test('a mutation without a response delays an event by MAX_DELAY_MS at most', async () => {
  const { readPaths, receiveEvent, acceptOffer } = await setUpStore(2 * MAX_DELAY_MS);
  acceptOffer();
  await jest.advanceTimersByTimeAsync(0);

  receiveEvent('notification:new');
  await jest.advanceTimersByTimeAsync(MAX_DELAY_MS);

  expect(readPaths).toEqual(['/v1/notifications/unread-count']);
});
