import { fireEvent, screen } from '@testing-library/react-native';

import type { SignedIn } from '@/api';
import { getFormatters } from '@/i18n';
import { createBooking } from '@/testing/appointments';
import { dropResponses, pressTwice } from '@/testing/faults';
import { pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';
import { MS_PER_DAY } from '@/utils/time';

async function openSheet() {
  const booking = await createBooking(testApi);
  await renderApp({ path: booking.path, actor: booking.client });
  await pressButton('Move');
  const [firstStart] = await screen.findAllByRole('radio', { name: /^\d\d:\d\d$/ });
  return { ...booking, firstStart };
}

function blockDay(professional: SignedIn, start: Date) {
  const end = new Date(start.getTime() + MS_PER_DAY);
  return testApi.send(professional, 'POST', '/v1/me/busy-periods', { start, end });
}

async function openProposal() {
  const { client, professional, appointment, path } = await createBooking(testApi);
  const start = new Date(Date.parse(appointment.start) + 2 * MS_PER_DAY);
  await testApi.send(client, 'POST', `/v1${path}/reschedule-proposals`, { start });
  const { adapters } = await renderApp({ path, actor: professional });
  return { adapters, professional, start };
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
  const { start } = await openProposal();
  dropResponses('POST /v1/reschedule-proposals/*/accept', 1);

  await pressTwice('Accept new time');

  const name = getFormatters('en').formatInstant(start, 'GR');
  expect(await screen.findByRole('heading', { name })).toBeVisible();
});

test('after a move the device calendar gets the new start', async () => {
  const { adapters, start } = await openProposal();
  await pressButton('Accept new time');
  await screen.findByText(/that entry stays until you delete it/);

  await pressButton('Add to device calendar');

  await screen.findByText('Added to your calendar');
  expect(adapters.calendar.addEvent).toHaveBeenCalledWith(expect.objectContaining({ start }));
});

test('a client who proposes a time that was just taken is asked for another', async () => {
  const { professional, appointment } = await openSheet();
  fireEvent.press(screen.getAllByRole('radio', { name: /^\d\d:\d\d$/ }).at(-1)!);
  await blockDay(professional, new Date(appointment.end));

  await pressButton('Ask Sofia');

  expect(await screen.findByText('That time is no longer free. Suggest another.')).toBeVisible();
});

test('a professional who accepts a time that they have blocked is told so', async () => {
  const { professional, start } = await openProposal();
  await blockDay(professional, start);

  await pressButton('Accept new time');

  expect(await screen.findByText(/^You already have an appointment or blocked/)).toBeVisible();
});

test('declining offers the Move button again', async () => {
  await openProposal();

  await pressButton('Decline');

  expect(await screen.findByRole('button', { name: 'Move' })).toBeVisible();
});
