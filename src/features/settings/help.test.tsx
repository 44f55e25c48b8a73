import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { dropRequests } from '@/testing/faults';
import { pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

async function openHelp() {
  await renderApp({ path: '/account/help', actor: await testApi.createClient() });
}

test('the answers are readable without the server', async () => {
  dropRequests('GET /v1/app/support');
  await openHelp();

  await pressButton('How do I pay?');

  expect(await screen.findByText(/You pay the stylist directly/)).toBeVisible();
});

test('the contact button writes to the operator', async () => {
  const { contactEmail } = await testApi.send(null, 'GET', '/v1/app/support');
  await openHelp();
  await screen.findByText(contactEmail);

  await pressButton('Email us');

  expect(openURL).toHaveBeenCalledWith(expect.stringContaining(`mailto:${contactEmail}?`));
});
