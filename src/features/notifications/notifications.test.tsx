import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { io, type Socket } from 'socket.io-client';

import type { PermissionStatus } from '@/adapters';
import type { InboxItem, SignedIn, UnreadCount } from '@/api';
import { createFakeAdapters } from '@/testing/fakeAdapters';
import { renderApp, testApi } from '@/testing/renderApp';

// The real client, wrapped so that a test can wait for its connection.
jest.mock('socket.io-client', () => ({ io: jest.fn(jest.requireActual('socket.io-client').io) }));

async function waitForSocket(): Promise<Socket> {
  const socket: Socket = jest.mocked(io).mock.results.at(-1)!.value;
  await waitFor(() => expect(socket.connected).toBe(true));
  return socket;
}

function createAdaptersWithPermission(initialStatus: PermissionStatus) {
  const adapters = createFakeAdapters();
  let status = initialStatus;
  adapters.notifications.getPermissionStatus = async () => status;
  adapters.notifications.requestPermission = async () => (status = 'granted');
  adapters.notifications.getPushToken = async () => ({ token: 'device-token', platform: 'ios' });
  return adapters;
}

async function sendOffer(client: SignedIn) {
  const request = await testApi.createRequest(client);
  await testApi.createOffer(await testApi.createProfessional(), request);
  return request;
}

test('a push from the server is shown', async () => {
  const client = await testApi.createClient();
  const { adapters } = await renderApp({ path: '/client/calendar', actor: client });
  await waitForSocket();

  const request = await sendOffer(client);

  await waitFor(() =>
    expect(adapters.notifications.showNotification).toHaveBeenCalledWith(
      expect.objectContaining({
        data: { kind: 'new_offer', notificationId: expect.any(String), requestId: request.id },
      }),
    ),
  );
});

test('a push that is delivered twice is shown once', async () => {
  const actor = await testApi.createClient();
  const { adapters } = await renderApp({ path: '/client/calendar', actor });
  const [receivePush] = (await waitForSocket()).listeners('push');
  const push = { id: 'push-id', title: 'New offer', body: '€40', data: {} };

  await act(() => Promise.all([receivePush!(push), receivePush!(push)]));

  expect(adapters.notifications.showNotification).toHaveBeenCalledTimes(1);
});

test('the tap that launched the app opens its screen above the home tab', async () => {
  const client = await testApi.createClient();
  const { id } = await testApi.createAppointment(client, await testApi.createProfessional());
  const adapters = createFakeAdapters();
  jest.mocked(adapters.notifications.subscribeToTaps).mockImplementationOnce((listener) => {
    listener({ kind: 'appointment_reminder', appointmentId: id });
    return () => {};
  });

  await renderApp({ actor: client, adapters });

  expect(await screen.findByText(/^Booked · /)).toBeVisible();
  expect(router.canGoBack()).toBe(true);
});

test('a tapped push is marked read', async () => {
  const client = await testApi.createClient();
  const request = await sendOffer(client);
  const [item] = await testApi.listItems<InboxItem>(client, '/v1/notifications');
  const { adapters } = await renderApp({ path: '/client/calendar', actor: client });
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });
  const [reportTap] = jest.mocked(adapters.notifications.subscribeToTaps).mock.lastCall!;
  act(() => reportTap({ kind: 'new_offer', notificationId: item!.id, requestId: request.id }));
  await screen.findByText('Sofia Nikolaou');

  act(() => router.back());

  expect(await screen.findByRole('button', { name: 'Notifications' })).toBeVisible();
});

test('allowing alerts on Nearby registers the push token', async () => {
  const adapters = createAdaptersWithPermission('undetermined');
  await renderApp({ actor: await testApi.createProfessional(), adapters });
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  fireEvent.press(await screen.findByRole('button', { name: 'Turn on notifications' }));

  await waitFor(() => expect(screen.queryByText('Be the first to offer')).not.toBeOnTheScreen());
  expect(fetchSpy.mock.calls.map(([request]) => (request as Request).url)).toContain(
    `${testApi.url}/v1/me/push-token`,
  );
});

test('"Not now" dismisses the explanation of alerts', async () => {
  const adapters = createAdaptersWithPermission('undetermined');
  await renderApp({ actor: await testApi.createProfessional(), adapters });

  fireEvent.press(await screen.findByRole('button', { name: 'Not now' }));

  await waitFor(() => expect(screen.queryByText('Be the first to offer')).not.toBeOnTheScreen());
});

describe('the inbox', () => {
  async function openInbox() {
    const client = await testApi.createClient();
    await sendOffer(client);
    await renderApp({ path: '/client/calendar', actor: client });
    fireEvent.press(await screen.findByRole('button', { name: 'Notifications, 1 unread' }));
    await waitFor(async () =>
      expect(
        await testApi.send<UnreadCount>(client, 'GET', '/v1/notifications/unread-count'),
      ).toEqual({ unreadCount: 0 }),
    );
    return client;
  }

  test('clears the count on the bell', async () => {
    await openInbox();

    act(() => router.back());

    expect(await screen.findByRole('button', { name: 'Notifications' })).toBeVisible();
  });

  test('shows an opened item as read after the return', async () => {
    await openInbox();
    fireEvent.press(screen.getByLabelText('Unread'));
    await screen.findByText('Sofia Nikolaou');

    act(() => router.back());

    await screen.findByText('You have a new offer');
    expect(screen.queryByLabelText('Unread')).toBeNull();
  });

  test('keeps showing its items as unread during the visit', async () => {
    const client = await openInbox();

    await sendOffer(client);

    await waitFor(() => expect(screen.getAllByLabelText('Unread').length).toBe(2));
  });
});

test('an inbox item about a tab returns to that tab', async () => {
  await renderApp({ path: '/professional/offers', actor: await testApi.createProfessional() });
  fireEvent.press(await screen.findByRole('button', { name: /^Notifications/ }));

  fireEvent.press(await screen.findByLabelText('Unread'));

  expect(await screen.findByRole('heading', { name: 'Nearby requests' })).toBeVisible();
  expect(router.canDismiss()).toBe(false);
});
