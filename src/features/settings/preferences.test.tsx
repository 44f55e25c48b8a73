import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Account, NotificationSettings, SignedIn } from '@/api';
import { delayRoute, dropRequests } from '@/testing/faults';
import { pressButton } from '@/testing/interactions';
import { renderApp, testApi, waitForQueries } from '@/testing/renderApp';

const UPDATE_ACCOUNT = 'PATCH /v1/me';

async function openSettings() {
  const actor = await testApi.createClient();
  await renderApp({ path: '/client/settings', actor });
  await waitForQueries();
  return actor;
}

function toggleSwitch(name: string) {
  fireEvent.press(screen.getByRole('switch', { name }));
}

function waitForPreferences(actor: SignedIn, expected: Partial<NotificationSettings>) {
  return waitFor(async () => {
    const account = await testApi.send<Account>(actor, 'GET', '/v1/me');
    expect(account.notificationPreferences).toMatchObject(expected);
  });
}

test('a change keeps the change of another device', async () => {
  const actor = await openSettings();
  await testApi.send(actor, 'PATCH', '/v1/me', { notificationPreferences: { email: false } });

  toggleSwitch('New offers');

  await waitForPreferences(actor, { offers: false, email: false });
});

test('quick changes are all saved, in order', async () => {
  const actor = await openSettings();
  const { release } = delayRoute(UPDATE_ACCOUNT, 'request');
  toggleSwitch('New offers');
  toggleSwitch('New offers');
  toggleSwitch('Appointment reminders');

  release();

  await waitForPreferences(actor, { offers: true, reminders: false });
});

describe('a failed change', () => {
  async function failChange() {
    const actor = await openSettings();
    dropRequests(UPDATE_ACCOUNT, 1);
    toggleSwitch('New offers');
    await screen.findByText('Notifications: not confirmed');
    return actor;
  }

  test('is reverted', async () => {
    await failChange();

    expect(screen.getByRole('switch', { name: 'New offers' })).toBeChecked();
  });

  test('can be retried', async () => {
    const actor = await failChange();

    await pressButton('Try again');

    await waitForPreferences(actor, { offers: false });
  });
});
