import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, testApi } from '@/testing/renderApp';

function openApp(path: string) {
  return renderApp({ path, actor: testApi.moderator! });
}

async function lookUpAccount(query: string) {
  await openApp('/accounts');
  fireEvent.changeText(await screen.findByLabelText('Email address or phone number'), query);
  fireEvent.press(screen.getByRole('button', { name: 'Find account' }));
}

async function applyDecision(label: string, reason: string) {
  fireEvent.press(await screen.findByRole('button', { name: label }));
  fireEvent.press(await screen.findByRole('radio', { name: reason }));
  fireEvent.press(screen.getAllByRole('button', { name: label }).at(-1)!);
}

test('a lookup with one match opens the account with its appointments', async () => {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional();
  await testApi.createAppointment(client, professional);

  await lookUpAccount(` ${client.user.email.toUpperCase()} `);

  expect(await screen.findByText(professional.user.displayName)).toBeVisible();
});

test('a lookup without a match shows the empty state', async () => {
  await lookUpAccount('nobody@example.com');

  expect(await screen.findByText('No account found')).toBeVisible();
});

test('an incomplete number is a field error', async () => {
  await lookUpAccount('697');

  expect(await screen.findByText(/^Enter a valid phone number/)).toBeVisible();
});

test('a suspension can be lifted from the same screen', async () => {
  await openApp(`/accounts/${(await testApi.createClient()).user.id}`);

  await applyDecision('Suspend account', 'Spam or a scam');

  expect(await screen.findByRole('button', { name: 'Lift suspension' })).toBeOnTheScreen();
});

test('withdrawing a verification changes the status', async () => {
  await openApp(`/accounts/${(await testApi.createProfessional()).user.id}`);

  await applyDecision('Withdraw verification', 'The licence isn’t valid');

  expect(await screen.findByText('Refused or withdrawn')).toBeOnTheScreen();
});
