import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { i18n } from '@/i18n';
import { createBooking } from '@/testing/appointments';
import { dropResponses, restoreNetwork } from '@/testing/faults';
import { pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';

async function openBlockedProfessional(screenName: 'appointment' | 'profile') {
  const { client, professional, appointment, path } = await createBooking(testApi);
  const blockInput = { targetType: 'appointment', targetId: appointment.id };
  await testApi.send(client, 'POST', '/v1/me/blocks', blockInput);
  const paths = { appointment: path, profile: `/professionals/${professional.user.id}` };
  await renderApp({ path: paths[screenName], actor: client });
  return client;
}

async function pressUnblock() {
  await pressButton('More options');
  await pressButton('Unblock Sofia Nikolaou');
}

test.each(['appointment', 'profile'] as const)('the %s menu unblocks', async (screenName) => {
  const client = await openBlockedProfessional(screenName);

  await pressUnblock();

  await screen.findByText('Unblocked');
  expect(await testApi.listItems(client, '/v1/me/blocks')).toEqual([]);
});

test('the appointment menu offers Block again after a lost response to Unblock', async () => {
  await openBlockedProfessional('appointment');
  dropResponses('DELETE /v1/me/blocks/*');
  await pressUnblock();
  await screen.findByText(i18n.t('errors:codes.outcome_unknown'));
  restoreNetwork();

  await pressButton('More options');

  expect(await screen.findByRole('button', { name: 'Block Sofia Nikolaou' })).toBeOnTheScreen();
});

test('blocking the client of a request lists the block', async () => {
  const professional = await testApi.createProfessional();
  const request = await testApi.createRequest(await testApi.createClient());
  await renderApp({ path: `/nearby/${request.id}`, actor: professional });
  await pressButton('More options');
  await pressButton(/^Block/);
  await screen.findByRole('heading', { name: 'Block this client?' });

  await pressButton('Block');

  await screen.findByText('Blocked. You can undo this in Settings.');
  expect(await testApi.listItems(professional, '/v1/me/blocks')).toHaveLength(1);
});

test('blocking from an appointment lists the person in Settings', async () => {
  const { client, path } = await createBooking(testApi);
  await renderApp({ path, actor: client });
  await pressButton('More options');
  await pressButton(/^Block Sofia/);
  await pressButton('Block');
  await screen.findByText('Blocked. You can undo this in Settings.');

  act(() => router.push('/account/blocks'));

  expect(await screen.findByRole('button', { name: 'Unblock: Sofia Nikolaou' })).toBeVisible();
});
