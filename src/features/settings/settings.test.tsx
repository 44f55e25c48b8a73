import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Account, SignedIn } from '@/api';
import { createFakeAdapters } from '@/testing/fakeAdapters';
import { pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';

function waitForAccount(actor: SignedIn, expected: object) {
  return waitFor(async () => {
    expect(await testApi.send<Account>(actor, 'GET', '/v1/me')).toMatchObject(expected);
  });
}

test('a denied notification permission shows a link to the system settings', async () => {
  const adapters = createFakeAdapters();
  adapters.notifications.getPermissionStatus = async () => 'denied';

  await renderApp({ path: '/client/settings', actor: await testApi.createClient(), adapters });

  expect(await screen.findByRole('button', { name: 'Open phone settings' })).toBeVisible();
});

test('an unanswered notification permission can be granted', async () => {
  const adapters = createFakeAdapters();
  adapters.notifications.getPermissionStatus = async () => 'undetermined';
  await renderApp({ path: '/client/settings', actor: await testApi.createClient(), adapters });

  fireEvent.press(await screen.findByRole('button', { name: 'Turn on notifications' }));

  await waitFor(() => expect(adapters.notifications.requestPermission).toHaveBeenCalled());
});

test('quiet hours are saved with the picked time', async () => {
  const actor = await testApi.createProfessional();
  await renderApp({ path: '/account/alerts', actor });
  fireEvent.press(screen.getByRole('switch', { name: /Quiet hours/ }));
  await waitForAccount(actor, { notificationPreferences: { quietFrom: '22:00' } });

  await pressButton(/From/);
  fireEvent.changeText(screen.getByTestId('date-time-input'), '21:30');

  await waitForAccount(actor, {
    notificationPreferences: { quietFrom: '21:30', quietTo: '08:00' },
  });
});

test('a phone number typed in its national form is saved', async () => {
  const actor = await testApi.createClient({ country: 'NL' });
  await renderApp({ path: '/account/details', actor });

  fireEvent.changeText(screen.getByLabelText('Phone number'), '06-12345678');
  await pressButton('Save');

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  await waitForAccount(actor, { phone: '+31612345678' });
});

test('leaving the account form with changes asks for confirmation', async () => {
  await renderApp({ path: '/client/settings', actor: await testApi.createClient() });
  await pressButton('Name and phone');
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Eleni Georgiou');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('unblocking removes the person from the list', async () => {
  const [actor, professional] = await Promise.all([
    testApi.createClient(),
    testApi.createProfessional(),
  ]);
  const block = { targetType: 'professional', targetId: professional.user.id };
  await testApi.send(actor, 'POST', '/v1/me/blocks', block);
  await renderApp({ path: '/account/blocks', actor });

  fireEvent.press(await screen.findByRole('button', { name: 'Unblock: Sofia Nikolaou' }));

  expect(await screen.findByText('Nobody is blocked')).toBeVisible();
});

test('downloading my data shares the export with the session token', async () => {
  const actor = await testApi.createClient();
  const adapters = createFakeAdapters();
  adapters.files = { ...adapters.files, shareRemoteFile: jest.fn(async () => {}) };
  await renderApp({ path: '/account/privacy', actor, adapters });

  await pressButton('Download my data');

  await waitFor(() =>
    expect(adapters.files.shareRemoteFile).toHaveBeenCalledWith(
      expect.objectContaining({
        url: `${testApi.url}/v1/me/export`,
        headers: { Authorization: `Bearer ${actor.token}` },
      }),
    ),
  );
});

test('a network failure during the export is reported as a connection error', async () => {
  const adapters = createFakeAdapters();
  adapters.files = {
    ...adapters.files,
    shareRemoteFile: () => Promise.reject(new Error('Offline')),
  };
  await renderApp({ path: '/account/privacy', actor: await testApi.createClient(), adapters });

  await pressButton('Download my data');

  expect(await screen.findByText(/The download didn’t finish/)).toBeOnTheScreen();
});

test('the credits name the sources of the place data', async () => {
  await renderApp({ path: '/account/credits', actor: await testApi.createClient() });

  expect(screen.getByText(/GeoNames/)).toBeVisible();
});
