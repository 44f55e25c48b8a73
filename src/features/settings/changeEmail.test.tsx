import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { delayRoute, dropResponses, pressTwice } from '@/testing/faults';
import { enterText, pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';
import { createEmailAddress } from '@/testing/TestApi';

const CODES_ROUTE = 'POST /v1/me/email/codes';
const WRONG_CODE = '000000';

async function enterAddress(newEmail: string) {
  const actor = await testApi.createClient();
  await renderApp({ path: '/client/settings', actor });
  await pressButton(/^Email address/);
  await enterText('New email address', newEmail);
  return actor.user.email;
}

async function enterCodes(newEmail: string, newCode?: string) {
  const currentEmail = await enterAddress(newEmail);
  await pressButton('Send codes');
  await screen.findByText('Enter both codes');
  await enterText('Code sent to your current address', await testApi.getLatestCode(currentEmail));
  await enterText(
    'Code sent to your new address',
    newCode ?? (await testApi.getLatestCode(newEmail)),
  );
}

async function countEmails(recipient: string) {
  const path = `/dev/emails?recipient=${encodeURIComponent(recipient)}`;
  return (await testApi.send<unknown[]>(null, 'GET', path)).length;
}

test('Settings shows the new address after both codes', async () => {
  const newEmail = createEmailAddress();
  await enterCodes(newEmail);

  await pressButton('Change address');

  expect(await screen.findByRole('button', { name: new RegExp(newEmail) })).toBeVisible();
});

test('a wrong code is reported at its field only', async () => {
  await enterCodes(createEmailAddress(), WRONG_CODE);

  await pressButton('Change address');

  expect(await screen.findAllByText(/code isn’t right/)).toHaveLength(1);
});

test('an address of another account returns to the address field', async () => {
  const { user } = await testApi.createClient();
  await enterCodes(user.email);

  await pressButton('Change address');

  expect(await screen.findByText(/belongs to another account/)).toBeVisible();
  expect(screen.getByLabelText('New email address')).toHaveDisplayValue(user.email);
});

describe('a double press with a lost response', () => {
  test('sends one code', async () => {
    const newEmail = createEmailAddress();
    await enterAddress(newEmail);
    dropResponses(CODES_ROUTE, 1);

    await pressTwice('Send codes');

    await screen.findByText('Enter both codes');
    expect(await countEmails(newEmail)).toBe(1);
  });

  test('resends one code', async () => {
    const newEmail = createEmailAddress();
    await enterCodes(newEmail);
    dropResponses(CODES_ROUTE, 1);

    await pressTwice('Send new codes');

    await screen.findByText('We sent you two new codes.');
    expect(await countEmails(newEmail)).toBe(2);
  });
});

describe('after a rejection that arrives once the screen has closed', () => {
  test('the address is restored', async () => {
    await enterAddress('eleni@');
    const { release } = delayRoute(CODES_ROUTE);
    await pressButton('Send codes');
    await pressButton('Close');
    await pressButton('Discard changes');
    release();
    await screen.findByText('Send codes: not completed');

    await pressButton(/^Email address/);

    expect(await screen.findByDisplayValue('eleni@')).toBeOnTheScreen();
  });

  test('the codes are restored', async () => {
    await enterCodes(createEmailAddress(), WRONG_CODE);
    const { release, requests } = delayRoute('PUT /v1/me/email');
    await pressButton('Change address');
    await waitFor(() => expect(requests).toHaveLength(1));
    act(() => router.back());
    release();
    await screen.findByText('Change email address: not completed');

    await pressButton(/^Email address/);

    expect(await screen.findByDisplayValue(WRONG_CODE)).toBeOnTheScreen();
  });
});
