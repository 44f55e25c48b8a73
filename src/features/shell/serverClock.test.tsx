/** Screens that depend on a particular time on the server. */
import { fireEvent, screen } from '@testing-library/react-native';

import { setUpDedicatedServer } from '@/testing/dedicatedServer';
import { pressButton, pressControl } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';
import { MS_PER_HOUR } from '@/utils/time';

setUpDedicatedServer();

test('a reminder in the inbox opens its appointment', async () => {
  const client = await testApi.createClient();
  const { start } = await testApi.createAppointment(client, await testApi.createProfessional());
  await testApi.setClock(new Date(Date.parse(start) - 2 * MS_PER_HOUR));
  await renderApp({ path: '/inbox', actor: client });

  await pressControl(/Your appointment is coming up/);

  expect(await screen.findByRole('button', { name: 'Cancel appointment' })).toBeVisible();
});

test('an offer’s start that daylight saving skips gets a field error', async () => {
  const { user } = await testApi.createProfessional();
  await testApi.setClock('2027-03-20T10:00:00Z');
  const professional = await testApi.signIn(user.email);
  const request = await testApi.createRequest(await testApi.createClient(), { date: '2027-03-28' });
  await renderApp({ path: `/nearby/${request.id}/offer`, actor: professional });
  await pressButton('All times');
  await pressButton('Another time');

  fireEvent.changeText(screen.getByTestId('date-time-input'), '03:30');

  expect(await screen.findByText(/That time doesn’t exist that day/)).toBeVisible();
});
