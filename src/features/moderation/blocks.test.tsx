import { screen } from '@testing-library/react-native';

import { i18n } from '@/i18n';
import { dropResponses, restoreNetwork } from '@/testing/faults';
import { pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';

async function createBooking() {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional();
  const { id } = await testApi.createAppointment(client, professional);
  const paths = {
    appointment: `/appointments/${id}`,
    profile: `/professionals/${professional.user.id}`,
  };
  return { client, appointmentId: id, paths };
}

async function openBlockedProfessional(screenName: 'appointment' | 'profile') {
  const { client, appointmentId, paths } = await createBooking();
  const blockInput = { targetType: 'appointment', targetId: appointmentId };
  await testApi.send(client, 'POST', '/v1/me/blocks', blockInput);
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
