import { EventEmitter } from 'node:events';

import { AppState, type AppStateStatus } from 'react-native';
import { io, type Socket } from 'socket.io-client';

import { createStore } from '@/store/store';
import { createFakeAdapters } from '@/testing/fakeAdapters';

import { api } from './api';
import { openSocket } from './socket';
import { MAX_DELAY_MS } from './socketCoalescer';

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
    onStale: (tags) => store.dispatch(api.util.invalidateTags(tags)),
    onPush: jest.fn(),
  });
  const countRefetches = (path: string) => urls.filter((url) => url.includes(path)).length;
  return { socket, countRefetches };
}

async function emitRepeatedly(socket: FakeSocket, eventCount: number, intervalMs: number) {
  for (let index = 0; index < eventCount; index++) {
    socket.emit('request:new');
    await jest.advanceTimersByTimeAsync(intervalMs);
  }
}

function changeAppState(status: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.lastCall![1](status);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a single event refetches the list without a delay', async () => {
  const { socket, countRefetches } = await setUpSocket();

  await emitRepeatedly(socket, 1, 0);

  expect(countRefetches('/nearby')).toBe(1);
});

test('a single event causes no second refetch', async () => {
  const { socket, countRefetches } = await setUpSocket();

  await emitRepeatedly(socket, 1, MAX_DELAY_MS);

  expect(countRefetches('/nearby')).toBe(1);
});

test.each([0, 10, 90])('50 events %i ms apart refetch the list twice', async (intervalMs) => {
  const { socket, countRefetches } = await setUpSocket();

  await emitRepeatedly(socket, 50, intervalMs);
  await jest.advanceTimersByTimeAsync(MAX_DELAY_MS);

  expect(countRefetches('/nearby')).toBe(2);
});

test('a burst that does not end still refetches the list', async () => {
  const { socket, countRefetches } = await setUpSocket();

  await emitRepeatedly(socket, 21, MAX_DELAY_MS / 20);

  expect(countRefetches('/nearby')).toBe(2);
});

describe('a connection that follows a fetch', () => {
  const CONNECTION_DELAY_MS = 300;

  async function completeConnection(socket: FakeSocket, idleMs: number) {
    socket.once('idle-time', (acknowledge) => acknowledge(idleMs));
    await jest.advanceTimersByTimeAsync(CONNECTION_DELAY_MS);
    socket.emit('connect');
    await jest.advanceTimersByTimeAsync(0);
  }

  test.each([
    { lastEvent: 'before', idleMs: CONNECTION_DELAY_MS + 1, expectedCount: 0 },
    { lastEvent: 'after', idleMs: CONNECTION_DELAY_MS - 1, expectedCount: 1 },
  ])(
    'refetches $expectedCount times if the last event came $lastEvent it',
    async ({ idleMs, expectedCount }) => {
      const { socket, countRefetches } = await setUpSocket();

      await completeConnection(socket, idleMs);

      expect(countRefetches('/nearby')).toBe(expectedCount);
    },
  );

  test('does not refetch after a return to the foreground without events', async () => {
    const { socket, countRefetches } = await setUpSocket();
    await completeConnection(socket, Infinity);
    changeAppState('background');
    changeAppState('active');

    await completeConnection(socket, Infinity);

    expect(countRefetches('/nearby')).toBe(0);
  });

  test('refetches if an attempt failed, as the fetch may have', async () => {
    const { socket, countRefetches } = await setUpSocket();
    socket.emit('connect_error');

    await completeConnection(socket, Infinity);

    expect(countRefetches('/nearby')).toBe(1);
  });
});

test('a reconnection refetches the list', async () => {
  const { socket, countRefetches } = await setUpSocket();
  socket.emit('connect');

  socket.emit('connect');
  await jest.advanceTimersByTimeAsync(0);

  expect(countRefetches('/nearby')).toBe(1);
});

test.each([
  { failure: 'a refused handshake', isRetrying: false, expectedCount: 1 },
  { failure: 'a network failure', isRetrying: true, expectedCount: 0 },
])('$failure refetches the account $expectedCount times', async ({ isRetrying, expectedCount }) => {
  const { socket, countRefetches } = await setUpSocket();

  socket.active = isRetrying;
  socket.emit('connect_error');
  await jest.advanceTimersByTimeAsync(0);

  expect(countRefetches('/v1/me')).toBe(expectedCount);
});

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
