import { EventEmitter } from 'node:events';
import { readFileSync } from 'node:fs';

import { AppState, type AppStateStatus } from 'react-native';
import { io, type Socket } from 'socket.io-client';

import { createStore } from '@/store/store';
import { createFakeAdapters } from '@/testing/fakeAdapters';

import { api } from './api';
import { listRuleNames } from './cacheRules';
import { BATCH_DELAY_MS, MAX_DELAY_MS, tagsOutdated } from './invalidation';
import { openSocket } from './socket';

jest.mock('socket.io-client');

class FakeSocket extends EventEmitter {
  active = true;
  connect() {
    this.active = true;
  }
  disconnect() {
    this.active = false;
  }
}

/** Subscribes to Nearby and to the account, with a socket whose events the test emits. */
async function setUpSocket(apiUrl = 'https://api.example.com') {
  const socket = new FakeSocket();
  jest.mocked(io).mockReturnValue(socket as unknown as Socket);
  const urls: string[] = [];
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (request) => {
    urls.push((request as Request).url);
    return new Response(JSON.stringify({ id: 'account', items: [], nextCursor: null }));
  });
  const store = createStore({ adapters: createFakeAdapters(), apiUrl });
  store.dispatch(api.endpoints.listNearbyRequestPages.initiate({}));
  store.dispatch(api.endpoints.getAccount.initiate());
  await jest.advanceTimersByTimeAsync(0);
  urls.length = 0;
  openSocket({
    apiUrl,
    token: 'token',
    onStale: (tags) => store.dispatch(tagsOutdated(tags)),
    onSettled: jest.fn(),
    onPush: jest.fn(),
  });
  const countRefetches = (path: string) => urls.filter((url) => url.includes(path)).length;
  return { socket, store, countRefetches };
}

async function emitRepeatedly(socket: FakeSocket, eventCount: number, intervalMs: number) {
  for (let index = 0; index < eventCount; index++) {
    socket.emit('schedule:changed');
    await jest.advanceTimersByTimeAsync(intervalMs);
  }
}

async function emitAndWait(socket: FakeSocket, event: string) {
  socket.emit(event);
  await jest.advanceTimersByTimeAsync(MAX_DELAY_MS);
}

function changeAppState(status: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.lastCall![1](status);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a single event refetches the list after BATCH_DELAY_MS', async () => {
  const { socket, countRefetches } = await setUpSocket();

  await emitRepeatedly(socket, 1, BATCH_DELAY_MS);

  expect(countRefetches('/nearby')).toBe(1);
});

test('a single event causes no second refetch', async () => {
  const { socket, countRefetches } = await setUpSocket();

  await emitRepeatedly(socket, 1, MAX_DELAY_MS);

  expect(countRefetches('/nearby')).toBe(1);
});

test.each([
  { intervalMs: 10, expectedCount: 1 },
  { intervalMs: 90, expectedCount: 2 },
])(
  '50 events $intervalMs ms apart refetch the list $expectedCount times',
  async ({ intervalMs, expectedCount }) => {
    const { socket, countRefetches } = await setUpSocket();

    await emitRepeatedly(socket, 50, intervalMs);
    await jest.advanceTimersByTimeAsync(MAX_DELAY_MS);

    expect(countRefetches('/nearby')).toBe(expectedCount);
  },
);

test('continuous events refetch the list after MAX_DELAY_MS', async () => {
  const { socket, countRefetches } = await setUpSocket();

  await emitRepeatedly(socket, 22, MAX_DELAY_MS / 20);

  expect(countRefetches('/nearby')).toBe(2);
});

test('an unknown event refetches nothing', async () => {
  const { socket, countRefetches } = await setUpSocket();

  socket.emit('voucher:new', { voucherId: 'voucher' });
  await jest.advanceTimersByTimeAsync(MAX_DELAY_MS);

  expect(countRefetches('/v1/')).toBe(0);
});

test('every event of the server has a cache rule', () => {
  const document = JSON.parse(readFileSync('server/openapi.json', 'utf8'));

  expect(new Set(listRuleNames('events'))).toEqual(
    new Set(Object.keys(document['x-socket-events'])),
  );
});

test('connecting refetches the list', async () => {
  const { socket, countRefetches } = await setUpSocket();

  socket.emit('connect');
  await jest.advanceTimersByTimeAsync(BATCH_DELAY_MS);

  expect(countRefetches('/nearby')).toBe(1);
});

test.each([
  { failure: 'a rejected handshake', isRetrying: false, expectedCount: 1 },
  { failure: 'a network failure', isRetrying: true, expectedCount: 0 },
])('$failure refetches the account $expectedCount times', async ({ isRetrying, expectedCount }) => {
  const { socket, countRefetches } = await setUpSocket();
  await emitAndWait(socket, 'connect');
  const initialCount = countRefetches('/v1/me');

  socket.active = isRetrying;
  await emitAndWait(socket, 'connect_error');

  expect(countRefetches('/v1/me') - initialCount).toBe(expectedCount);
});

test('a socket that cannot connect refetches the list once', async () => {
  const { socket, countRefetches } = await setUpSocket();

  await emitAndWait(socket, 'connect_error');
  await emitAndWait(socket, 'connect_error');

  expect(countRefetches('/nearby')).toBe(1);
});

test.each(['connect', 'connect_error'])(
  'a return to the foreground that ends in %s refetches the list once',
  async (event) => {
    const { socket, store, countRefetches } = await setUpSocket();
    await emitAndWait(socket, 'connect');
    const initialCount = countRefetches('/nearby');
    changeAppState('background');

    changeAppState('active');
    store.dispatch(api.internalActions.onFocus());
    await emitAndWait(socket, event);

    expect(countRefetches('/nearby') - initialCount).toBe(1);
  },
);

test('the socket disconnects in the background', async () => {
  const { socket } = await setUpSocket();

  changeAppState('background');

  expect(socket.active).toBe(false);
});

test('the socket reconnects in the foreground', async () => {
  const { socket } = await setUpSocket();
  changeAppState('background');

  changeAppState('active');

  expect(socket.active).toBe(true);
});

test('the base path of the API URL prefixes the socket path', async () => {
  await setUpSocket('https://example.com/koupe');

  expect(io).toHaveBeenCalledWith(
    'https://example.com',
    expect.objectContaining({ path: '/koupe/socket.io' }),
  );
});
