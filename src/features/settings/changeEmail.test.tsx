import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';
import { createEmailAddress } from '@/testing/TestApi';

async function submitChange(newEmail: string, { newCode }: { newCode?: string } = {}) {
  const actor = await testApi.createClient();
  await renderApp({ path: '/client/settings', actor });
  await pressButton(/^Email address/);
  await enterText('New email address', newEmail);
  await pressButton('Send codes');
  await screen.findByText('Enter both codes');
  await enterText(
    'Code sent to your current address',
    await testApi.getLatestCode(actor.user.email),
  );
  await enterText(
    'Code sent to your new address',
    newCode ?? (await testApi.getLatestCode(newEmail)),
  );
  await pressButton('Change address');
}

test('Settings shows the new address after both codes', async () => {
  const newEmail = createEmailAddress();

  await submitChange(newEmail);

  expect(await screen.findByRole('button', { name: new RegExp(newEmail) })).toBeVisible();
});

test('a wrong code is reported at its field only', async () => {
  await submitChange(createEmailAddress(), { newCode: '000000' });

  expect(await screen.findAllByText(/code isn’t right/)).toHaveLength(1);
});

test('an address of another account returns to the address field', async () => {
  const { user } = await testApi.createClient();

  await submitChange(user.email);

  expect(await screen.findByText(/belongs to another account/)).toBeVisible();
  expect(screen.getByLabelText('New email address')).toHaveDisplayValue(user.email);
});
