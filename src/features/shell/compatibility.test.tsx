import { act, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { getErrorMessage } from '@/api';
import { recordRequests, replaceResponses, restoreNetwork } from '@/testing/faults';
import { pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';
import { START_TIME } from '@/testing/TestApi';

jest.mock('@/config', () => ({ APP_VERSION: '1.2.3' }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const APP_STORE_URL = 'https://apps.apple.com/app/id1';

async function openApp(path = '/client/settings') {
  await renderApp({ path, actor: await testApi.createClient() });
}

describe('a newer server', () => {
  test('receives the app’s version', async () => {
    const requests = recordRequests('GET /v1/me');

    await openApp();

    await waitFor(() => expect(requests[0].headers.get('Koupe-App-Version')).toBe('1.2.3'));
  });

  test('can send an unknown kind of notification', async () => {
    const item = { id: '1', kind: 'gift_card', title: 'A gift', body: 'For you', isRead: true };
    const items = [{ ...item, createdAt: START_TIME }];
    replaceResponses('GET /v1/notifications', { items, nextCursor: null });

    await openApp('/inbox');

    expect(await screen.findByText('A gift')).toBeVisible();
  });

  test('can allow an unknown action', async () => {
    const actor = await testApi.createClient();
    const appointment = await testApi.createAppointment(actor, await testApi.createProfessional());
    const actions = ['send_tip', ...appointment.actions];
    replaceResponses(`GET /v1/appointments/${appointment.id}`, { ...appointment, actions });

    await renderApp({ path: `/appointments/${appointment.id}`, actor });

    expect(await screen.findByRole('button', { name: 'Cancel appointment' })).toBeVisible();
  });

  test('can send an unknown error code', () => {
    expect(getErrorMessage({ code: 'card_declined', fields: {} })).toBe(
      getErrorMessage({ code: 'internal_error', fields: {} }),
    );
  });
});

describe('a required update', () => {
  beforeEach(async () => {
    replaceResponses('GET /v1/me', { code: 'update_required', fields: {} }, 426);
    replaceResponses('GET /v1/app/support', { appStoreUrl: APP_STORE_URL });
    await openApp();
  });

  test('opens the store', async () => {
    await pressButton('Update Koupé');

    expect(openURL).toHaveBeenCalledWith(APP_STORE_URL);
  });

  test('shows an error when the store does not open', async () => {
    jest.mocked(openURL).mockRejectedValueOnce(new Error('No handler for the URL.'));

    await pressButton('Update Koupé');

    expect(await screen.findByText('No app on this phone can open that.')).toBeVisible();
  });
});

describe('an uncaught error', () => {
  // React logs each error that reaches a boundary.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.error).mockRestore());

  async function crashApp() {
    await openApp();
    act(() => ErrorUtils.getGlobalHandler()(new RangeError('Invalid time value'), true));
    await screen.findByText('That didn’t go well');
  }

  test('is reported to the server', async () => {
    const requests = recordRequests('POST /v1/app/errors');

    await crashApp();

    await waitFor(() => expect(requests).toHaveLength(1));
    expect(await requests[0].json()).toMatchObject({ type: 'RangeError', appVersion: '1.2.3' });
  });

  test('is followed by the app again after a retry', async () => {
    await crashApp();

    await pressButton('Try again');

    expect(await screen.findByRole('tab', { name: 'Settings' })).toBeVisible();
  });

  test('from a cached response does not recur once the server sends a valid one', async () => {
    replaceResponses('GET /v1/requests', { items: [null], nextCursor: null });
    await openApp('/');
    await screen.findByText('That didn’t go well');
    restoreNetwork();

    await pressButton('Try again');

    expect(await screen.findByRole('tab', { name: 'Settings' })).toBeVisible();
  });
});
