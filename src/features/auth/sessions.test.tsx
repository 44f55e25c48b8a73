import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { useLinkingURL } from 'expo-linking';

import { delayRoute, restoreNetwork } from '@/testing/faults';
import { enterText, pressButton, pressControl } from '@/testing/interactions';
import { renderApp, testApi, waitForQueries } from '@/testing/renderApp';
import { createEmailAddress } from '@/testing/TestApi';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  useLinkingURL: jest.fn(),
}));

beforeEach(() => {
  jest.mocked(useLinkingURL).mockReturnValue(null);
});

async function signIn(email: string) {
  await enterText('Email', email);
  await pressButton('Send code');
  await screen.findByText('Enter your code');
  await enterText('Six-digit code', await testApi.getLatestCode(email));
}

async function signOut() {
  await pressControl(/^Settings/, 'tab');
  await pressButton('Sign out');
  await screen.findByRole('heading', { name: /^Sign out/ });
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
}

test.each([
  ['I need a stylist', 'No requests yet'],
  ['I am a stylist', 'Introduce yourself'],
])('a sign-up as %s leads to "%s"', async (roleName, expectedText) => {
  await renderApp();
  await signIn(createEmailAddress());
  await pressControl(new RegExp(roleName), 'radio');
  await enterText('Full name', 'Eleni Papadaki');
  await enterText('Phone number', '691 234 5678');

  await pressButton('Create account');

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('a link opened while signed out is followed after signing in', async () => {
  const client = await testApi.createClient();
  const request = await testApi.createRequest(client);
  jest.mocked(useLinkingURL).mockReturnValue(`koupe:///requests/${request.id}`);
  await renderApp({ path: `/requests/${request.id}` });

  await signIn(client.user.email);

  expect(await screen.findByTestId('request-summary')).toHaveTextContent(/Open/);
});

test('a response that arrives after sign-out does not reach the next user', async () => {
  const [firstClient, secondClient] = [await testApi.createClient(), await testApi.createClient()];
  await testApi.createRequest(firstClient);
  const { release } = delayRoute('GET /v1/requests');
  await renderApp({ actor: firstClient });
  await signOut();
  restoreNetwork();
  await signIn(secondClient.user.email);
  await screen.findByText('No requests yet');

  release();
  await waitForQueries();

  expect(screen.getByText('No requests yet')).toBeVisible();
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedEntries)).not.toContain(firstClient.user.id);
});

test('a session that is revoked on another device ends on the sign-in screen', async () => {
  const client = await testApi.createClient();
  await renderApp({ actor: client });
  await screen.findByText('No requests yet');

  await testApi.send(client, 'DELETE', '/v1/auth/sessions/current');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeVisible();
});
