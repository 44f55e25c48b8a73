import { fireEvent, screen } from '@testing-library/react-native';

import { getFormatters } from '@/i18n';
import { dropResponses, pressTwice } from '@/testing/faults';
import { pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';
import { MS_PER_DAY } from '@/utils/time';

async function createBooking() {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional();
  const appointment = await testApi.createAppointment(client, professional);
  return { client, professional, appointment, path: `/appointments/${appointment.id}` };
}

async function openSheet() {
  const booking = await createBooking();
  await renderApp({ path: booking.path, actor: booking.client });
  await pressButton('Move');
  const [firstStart] = await screen.findAllByRole('radio', { name: /^\d\d:\d\d$/ });
  return { ...booking, firstStart };
}

async function openReceivedProposal() {
  const { client, professional, appointment, path } = await createBooking();
  const start = new Date(Date.parse(appointment.start) + 2 * MS_PER_DAY);
  await testApi.send(client, 'POST', `/v1${path}/reschedule-proposals`, { start });
  const { adapters } = await renderApp({ path, actor: professional });
  return { adapters, start };
}

test('a double press with a lost response makes one proposal', async () => {
  const { firstStart } = await openSheet();
  fireEvent.press(firstStart);
  const requests = dropResponses('POST /v1/appointments/*/reschedule-proposals', 1);

  await pressTwice('Ask Sofia');

  await screen.findByText('Waiting for Sofia');
  const keys = requests.map(({ headers }) => headers.get('Idempotency-Key'));
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('sending without a time asks for one', async () => {
  await openSheet();

  await pressButton('Ask Sofia');

  expect(await screen.findByText('Pick a new time.')).toBeVisible();
});

test('a cancellation disables the open sheet', async () => {
  const { professional, path } = await openSheet();

  await testApi.send(professional, 'POST', `/v1${path}/cancel`, {});

  await screen.findByText(/so it can’t be moved/);
  expect(screen.getByRole('button', { name: 'Ask Sofia' })).toBeDisabled();
});

test('accepting with a lost response shows the new start', async () => {
  const { start } = await openReceivedProposal();
  dropResponses('POST /v1/reschedule-proposals/*/accept', 1);

  await pressTwice('Accept new time');

  const name = getFormatters('en').formatInstant(start, 'GR');
  expect(await screen.findByRole('heading', { name })).toBeVisible();
});

test('after a move the device calendar gets the new start', async () => {
  const { adapters, start } = await openReceivedProposal();
  await pressButton('Accept new time');
  await screen.findByText(/that entry stays until you delete it/);

  await pressButton('Add to device calendar');

  await screen.findByText('Added to your calendar');
  expect(adapters.calendar.addEvent).toHaveBeenCalledWith(expect.objectContaining({ start }));
});

test('declining offers the Move button again', async () => {
  await openReceivedProposal();

  await pressButton('Decline');

  expect(await screen.findByRole('button', { name: 'Move' })).toBeVisible();
});
