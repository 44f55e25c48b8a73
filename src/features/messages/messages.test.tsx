import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { SignedIn } from '@/api';
import { getAccountStorageKey } from '@/store';
import { createPair } from '@/testing/conversations';
import {
  delayRoute,
  dropRequests,
  dropResponses,
  pressTwice,
  recordRequests,
  replaceResponses,
  restoreNetwork,
} from '@/testing/faults';
import { pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';

import { MessageList } from './MessageList';

jest.mock('./MessageList', () => {
  const actual = jest.requireActual('./MessageList');
  return { MessageList: jest.fn(actual.MessageList) };
});

const SEND_ROUTE = 'POST /v1/conversations/*/messages';
const LIST_ROUTE = 'GET /v1/conversations/*/messages';
const UNREACHABLE_URL = `${testApi.url}/socket.io/unreachable`;

async function typeMessage(text: string) {
  fireEvent.changeText(await screen.findByPlaceholderText('Message'), text);
}

async function sendText(text: string) {
  await typeMessage(text);
  await pressButton('Send');
}

async function openAsClient() {
  const pair = await createPair(testApi);
  await pair.send(pair.professional, 'Is it dyed?');
  await renderApp({ path: pair.path, actor: pair.client });
  await screen.findByText('Is it dyed?');
  return pair;
}

async function restartApp(options: Parameters<typeof renderApp>[0]) {
  screen.unmount();
  await renderApp(options);
}

function readOfflineCopy(actor: SignedIn) {
  return AsyncStorage.getItem(getAccountStorageKey(actor.user.id, 'apiCache'));
}

function waitForStoredText(actor: SignedIn, text: string) {
  return waitFor(async () => expect(await readOfflineCopy(actor)).toContain(text));
}

test('a message shows as pending until the server has it', async () => {
  await openAsClient();
  const { release } = delayRoute(SEND_ROUTE, 'request');

  await sendText('Yes, dark brown.');

  expect(await screen.findByText('Sending…')).toBeOnTheScreen();
  release();
  expect(await screen.findByText(/^Sent \d/)).toBeOnTheScreen();
});

test('a double press sends once', async () => {
  await openAsClient();
  const requests = recordRequests(SEND_ROUTE);
  await typeMessage('Yes.');

  await pressTwice('Send');

  await screen.findByText(/^Sent \d/);
  expect(requests).toHaveLength(1);
});

test('a retry after a lost response does not duplicate the message', async () => {
  const { listMessages } = await openAsClient();
  dropResponses(SEND_ROUTE);
  dropRequests(LIST_ROUTE);
  await sendText('Yes.');
  await screen.findByText('Not confirmed');
  restoreNetwork();

  await pressButton('Try again');

  await screen.findByText(/^Sent \d/);
  expect((await listMessages()).map(({ text }) => text)).toEqual(['Yes.', 'Is it dyed?']);
});

describe('unsent text', () => {
  /** Leaves one failed message and one draft. */
  async function leaveUnsentText() {
    const pair = await openAsClient();
    dropRequests(SEND_ROUTE);
    await sendText('Unsent answer');
    await screen.findByText('Not confirmed');
    await typeMessage('Unsent draft');
    return pair;
  }

  async function readUnsentEntries() {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    return entries.filter(([, value]) => value?.includes('Unsent '));
  }

  function waitUntilDeleted() {
    return waitFor(async () => expect(await readUnsentEntries()).toEqual([]));
  }

  test('survives a restart', async () => {
    const { path, client } = await leaveUnsentText();

    await restartApp({ path, actor: client });

    expect(await screen.findByText('Unsent answer')).toBeOnTheScreen();
    expect(await screen.findByDisplayValue('Unsent draft')).toBeOnTheScreen();
  });

  test('survives a server that has no conversation routes', async () => {
    const { path, client } = await leaveUnsentText();
    for (const route of ['GET /v1/conversations', LIST_ROUTE]) {
      replaceResponses(route, { code: 'not_found', fields: {} }, 404);
    }

    await restartApp({ path, actor: client });

    await screen.findByText('No longer available');
    expect(await readUnsentEntries()).toHaveLength(2);
  });

  test('is deleted when a block closes the open conversation', async () => {
    const { client, professional, request } = await leaveUnsentText();
    const offer = await testApi.createOffer(professional, request);
    const { id: targetId } = await testApi.acceptOffer(client, offer);

    await testApi.send(professional, 'POST', '/v1/me/blocks', {
      targetType: 'appointment',
      targetId,
    });

    await waitUntilDeleted();
  });

  test('is deleted at start-up when its conversation has been erased', async () => {
    const { client, professional } = await leaveUnsentText();
    screen.unmount();
    await testApi.send(professional, 'DELETE', '/v1/me');

    await renderApp({ path: '/client/calendar', actor: client });

    await waitUntilDeleted();
  });

  test('cannot be retried once the request is cancelled', async () => {
    const { client, request } = await leaveUnsentText();

    await testApi.send(client, 'POST', `/v1/requests/${request.id}/cancel`);

    await screen.findByText('Closed: the request was cancelled');
    expect(screen.getByText('Unsent answer')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });
});

test('an arriving message is fetched alone', async () => {
  const { send, professional } = await openAsClient();
  const requests = recordRequests(LIST_ROUTE);

  await send(professional, 'And how long is it?');

  await screen.findByText('And how long is it?');
  expect(requests.map(({ url }) => new URL(url).searchParams.get('after'))).not.toContain('0');
});

test('typing does not render the list', async () => {
  await openAsClient();
  const input = screen.getByPlaceholderText('Message');
  // Any state update also flushes the render that the read receipt may have scheduled.
  fireEvent.changeText(input, '');
  jest.mocked(MessageList).mockClear();

  fireEvent.changeText(input, 'Yes');

  expect(screen.getByDisplayValue('Yes')).toBeOnTheScreen();
  expect(MessageList).not.toHaveBeenCalled();
});

test('reaching the oldest loaded message loads earlier ones', async () => {
  const { send, client, professional, path } = await createPair(testApi);
  for (let sequence = 1; sequence <= 31; sequence++) await send(client, `Number ${sequence}`);
  await renderApp({ path, actor: professional });

  fireEvent(await screen.findByText('Number 31'), 'endReached');

  expect(await screen.findByText(/see the client’s name and address/)).toBeOnTheScreen();
});

describe('a phone number from an unbooked client', () => {
  async function sendPhoneNumber() {
    const pair = await openAsClient();
    await sendText('Call 691 234 5678');
    await screen.findByText('Share your contact details?');
    return pair;
  }

  test('is not sent before a confirmation', async () => {
    const { listMessages } = await sendPhoneNumber();

    expect(await listMessages()).toHaveLength(1);
  });

  test('is sent after the confirmation', async () => {
    await sendPhoneNumber();

    await pressButton('Send anyway');

    expect(await screen.findByText(/^Sent \d/)).toBeOnTheScreen();
  });
});

test('a message that a moderator hides leaves the screen', async () => {
  const { client, listMessages } = await openAsClient();
  const [message] = await listMessages();
  const body = { targetType: 'message', targetId: message.id, reasonCode: 'spam' };
  const report = await testApi.send<{ id: string }>(client, 'POST', '/v1/reports', body);

  const path = `/v1/moderation/reports/${report.id}/hide`;
  await testApi.send(testApi.moderator, 'POST', path, { reasonCode: 'spam' });

  await screen.findByText('Hidden by a moderator');
  expect(screen.queryByText('Is it dyed?')).toBeNull();
});

test('the bar books the offer through the usual confirmation', async () => {
  const { professional, request } = await openAsClient();
  await testApi.createOffer(professional, request, { priceCents: 6200 });

  await pressButton('Review offer');

  expect(await screen.findByRole('button', { name: /€62/ })).toBeOnTheScreen();
});

test('the reason for closing replaces the composer', async () => {
  const { client, request } = await openAsClient();

  await testApi.send(client, 'POST', `/v1/requests/${request.id}/cancel`);

  await screen.findByText('Closed: the request was cancelled');
  expect(screen.queryByPlaceholderText('Message')).toBeNull();
});

test('the tab counts an unread question', async () => {
  const { send, client, professional } = await createPair(testApi);
  await send(professional, { quickReply: 'ask_photo' });

  await renderApp({ path: '/client/requests', actor: client });

  expect(await screen.findByRole('tab', { name: 'Messages, 1 unread' })).toBeOnTheScreen();
});

test('opening a question from its request marks it read', async () => {
  const { send, client, professional, request } = await createPair(testApi);
  await send(professional, { quickReply: 'ask_photo' });
  await renderApp({ path: `/requests/${request.id}`, actor: client });

  await pressButton(/Could you send a photo\?/);

  await waitFor(async () =>
    expect(await testApi.send(client, 'GET', '/v1/conversations')).toMatchObject({
      unreadCount: 0,
    }),
  );
});

test('a recent conversation that was never opened is readable offline', async () => {
  const { send, client, professional, path } = await createPair(testApi);
  await send(client, 'Ring the top bell.');
  await send(client, 'Thanks!');
  await renderApp({ path: '/professional/messages', actor: professional });
  await waitForStoredText(professional, 'Ring the top bell.');

  await restartApp({ path, actor: professional, apiUrl: UNREACHABLE_URL });

  expect(await screen.findByText('Ring the top bell.')).toBeOnTheScreen();
});

test('an erased conversation leaves the offline copy', async () => {
  const { send, client, professional } = await createPair(testApi);
  await send(client, 'Ring the top bell.');
  await send(client, 'Thanks!');
  await renderApp({ path: '/professional/messages', actor: professional });
  await waitForStoredText(professional, 'Ring the top bell.');

  await testApi.send(client, 'DELETE', '/v1/me');

  await waitFor(async () => expect(await readOfflineCopy(professional)).not.toContain('top bell'));
});
