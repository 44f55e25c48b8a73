import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createStore } from '@/store/store';
import { createFakeAdapters } from '@/testing/fakeAdapters';

import { api } from './api';
import { REQUEST_TIMEOUT_MS } from './baseQuery';

let respond: (response: ServerResponse) => void;
let requests: IncomingMessage[];
let store: ReturnType<typeof createStore>;

const server = createServer((request, response) => {
  requests.push(request);
  respond(response);
});

function sendReply(idempotencyKey?: string) {
  const arg = {
    reviewId: 'review',
    replyInput: { text: 'Thank you' },
    'Idempotency-Key': idempotencyKey,
  };
  return store.dispatch(api.endpoints.createReply.initiate(arg, { track: false }));
}

function readAccount() {
  return store.dispatch(api.endpoints.getAccount.initiate(undefined, { subscribe: false }));
}

function timeOutRequests() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  respond = () => jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));
afterEach(() => jest.useRealTimers());
beforeEach(() => {
  requests = [];
  const apiUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  store = createStore({ adapters: createFakeAdapters(), apiUrl });
});

test('a read without a response times out after 15 seconds', async () => {
  timeOutRequests();

  const { error } = await readAccount();

  expect(error).toEqual({ code: 'timeout', fields: {} });
});

test('an error page from a proxy maps to the code unreachable for a read', async () => {
  respond = (response) => response.writeHead(502).end('<h1>Bad Gateway</h1>');

  const { error } = await readAccount();

  expect(error).toEqual({ code: 'unreachable', fields: {} });
});

describe('the error of a write', () => {
  test('is outcome_unknown after a timeout', async () => {
    timeOutRequests();

    const { error } = await sendReply();

    expect(error).toEqual({ code: 'outcome_unknown', fields: {} });
  });

  test.each([
    { resendResult: 'unreachable', expectedCode: 'outcome_unknown' },
    { resendResult: 'internal_error', expectedCode: 'outcome_unknown' },
    { resendResult: 'not_found', expectedCode: 'not_found' },
  ])(
    'is $expectedCode after a lost response and $resendResult',
    async ({ resendResult, expectedCode }) => {
      respond = (response) =>
        requests.length === 1 || resendResult === 'unreachable'
          ? response.destroy()
          : response.writeHead(400).end(JSON.stringify({ code: resendResult, fields: {} }));

      const { error } = await sendReply('key');

      expect(error).toEqual({ code: expectedCode, fields: {} });
    },
  );
});

test('a request with an idempotency key is repeated once after a lost response', async () => {
  respond = (response) => response.destroy();

  await sendReply('key');

  expect(requests.map(({ headers }) => headers['idempotency-key'])).toEqual(['key', 'key']);
});

test('a request without an idempotency key is not repeated after a lost response', async () => {
  respond = (response) => response.destroy();

  await sendReply();

  expect(requests).toHaveLength(1);
});

describe('a 503 with Retry-After', () => {
  let delays: number[];

  function respondOverloaded(response: ServerResponse, seconds: number) {
    const body = JSON.stringify({ code: 'overloaded', fields: {} });
    response.writeHead(503, { 'Retry-After': seconds }).end(body);
  }

  // Records the waits between attempts and skips them.
  beforeEach(() => {
    delays = [];
    const realSetTimeout = setTimeout;
    jest.spyOn(globalThis, 'setTimeout').mockImplementation((callback, delay = 0, ...args) => {
      const isRetryDelay = delay >= 1000 && delay < REQUEST_TIMEOUT_MS;
      if (isRetryDelay) delays.push(delay);
      return realSetTimeout(callback, isRetryDelay ? 0 : delay, ...args);
    });
  });
  afterEach(() => jest.restoreAllMocks());

  test('is repeated no sooner than the header allows', async () => {
    respond = (response) =>
      requests.length === 1 ? respondOverloaded(response, 2) : response.end('{}');

    const { data } = await sendReply();

    expect(data).toEqual({});
    expect(delays[0]).toBeGreaterThanOrEqual(2000);
  });

  test.each([
    { seconds: 1, attemptCount: 3 },
    { seconds: 60, attemptCount: 1 },
  ])('of $seconds s fails after $attemptCount attempts', async ({ seconds, attemptCount }) => {
    respond = (response) => respondOverloaded(response, seconds);

    const { error } = await sendReply();

    expect(error).toMatchObject({ code: 'overloaded' });
    expect(requests).toHaveLength(attemptCount);
  });
});
