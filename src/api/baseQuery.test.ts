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

function sendReply(text: string) {
  const arg = { reviewId: 'review', replyInput: { text } };
  return store.dispatch(api.endpoints.createReply.initiate(arg, { track: false }));
}

function countIdempotencyKeys() {
  return new Set(requests.map(({ headers }) => headers['idempotency-key'])).size;
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));
afterEach(() => jest.useRealTimers());
beforeEach(() => {
  requests = [];
  const apiUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  store = createStore({ adapters: createFakeAdapters(), apiUrl });
});

test('a request without a response times out after 15 seconds', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  respond = () => jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  const { error } = await sendReply('slow');

  expect(error).toEqual({ code: 'timeout', fields: {} });
});

test('an error page from a proxy counts as unreachable', async () => {
  respond = (response) => response.writeHead(502).end('<h1>Bad Gateway</h1>');

  const { error } = await sendReply('proxy');

  expect(error).toEqual({ code: 'unreachable', fields: {} });
});

test('a retry after a lost response reuses the idempotency key', async () => {
  respond = (response) => response.destroy();

  await sendReply('same');
  await sendReply('same');

  expect([requests.length, countIdempotencyKeys()]).toEqual([2, 1]);
});

test('a changed body gets a new idempotency key', async () => {
  respond = (response) => response.destroy();

  await sendReply('first');
  await sendReply('second');

  expect(countIdempotencyKeys()).toBe(2);
});

test('repeating a successful post gets a new idempotency key', async () => {
  respond = (response) => response.end('{}');

  await sendReply('twice');
  await sendReply('twice');

  expect(countIdempotencyKeys()).toBe(2);
});
