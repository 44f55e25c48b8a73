import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking, Share } from 'react-native';

import { getFormatters } from '@/i18n';
import { getAccountStorageKey } from '@/store';
import { createBooking } from '@/testing/appointments';
import { createFakeAdapters } from '@/testing/fakeAdapters';
import { pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';
import { getTomorrow } from '@/testing/TestApi';
import { addDays } from '@/utils/time';

const { formatLongDate } = getFormatters('en');

test('selecting a date in the strip lists that date first', async () => {
  const { client, professional } = await createBooking(testApi);
  const date = addDays(getTomorrow(), 3);
  await testApi.createAppointment(client, professional, { date, serviceType: 'colour' });
  await renderApp({ path: '/client/calendar', actor: client });

  fireEvent.press(await screen.findByRole('radio', { name: formatLongDate(date) }));

  expect(screen.getAllByText(/ · Sofia Nikolaou/)[0]).toHaveTextContent(/^Colour/);
});

test('a cancelled appointment is listed under Past', async () => {
  const { client, appointment } = await createBooking(testApi);
  await testApi.send(client, 'POST', `/v1/appointments/${appointment.id}/cancel`, {});
  await renderApp({ path: '/client/calendar', actor: client });

  fireEvent.press(screen.getByRole('radio', { name: 'Past' }));

  expect(await screen.findByText('Cancelled')).toBeVisible();
});

test('an appointment never opened before opens from the stored calendar without a server', async () => {
  const { client, professional, appointment, path } = await createBooking(testApi);
  await renderApp({ path: '/professional/calendar', actor: professional });
  const storageKey = getAccountStorageKey(professional.user.id, 'apiCache');
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(storageKey)).toContain(appointment.id),
  );
  screen.unmount();

  await renderApp({ path, actor: professional, apiUrl: `${testApi.url}/socket.io/unreachable` });

  expect(screen.getByText(client.user.email)).toBeVisible();
});

test('the client can call a professional who shares their number', async () => {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional({ profile: { sharesPhone: true } });
  const { id } = await testApi.createAppointment(client, professional);
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({ path: `/appointments/${id}`, actor: client });

  await pressButton('Call');

  expect(openUrl).toHaveBeenCalledWith(`tel:${professional.user.phone}`);
});

test('the device calendar gets the event in the zone of the appointment', async () => {
  const { client, appointment, path } = await createBooking(testApi);
  const { adapters } = await renderApp({ path, actor: client });

  await pressButton('Add to device calendar');

  await screen.findByText('Added to your calendar');
  expect(adapters.calendar.addEvent).toHaveBeenCalledWith(
    expect.objectContaining({ start: new Date(appointment.start), timeZone: 'Europe/Athens' }),
  );
});

test('a denied calendar permission shows a button for the phone settings', async () => {
  const { client, path } = await createBooking(testApi);
  const adapters = createFakeAdapters();
  jest.mocked(adapters.calendar.addEvent).mockResolvedValue('denied');
  await renderApp({ path, actor: client, adapters });

  await pressButton('Add to device calendar');

  expect(await screen.findByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
});

test('the shared text names the time, its zone and the address', async () => {
  const { client, path } = await createBooking(testApi);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderApp({ path, actor: client });

  await pressButton('More options');
  await pressButton('Share details');

  await waitFor(() =>
    expect(share).toHaveBeenCalledWith({
      message: expect.stringContaining('10:00–11:00 (Athens time)\nFilolaou 84'),
    }),
  );
});

test('cancelling shows the reason and the message', async () => {
  const { client, path } = await createBooking(testApi);
  await renderApp({ path, actor: client });
  await pressButton('Cancel appointment');
  fireEvent.press(await screen.findByRole('radio', { name: 'Illness' }));
  fireEvent.changeText(screen.getByLabelText('Message (optional)'), 'I have the flu.');

  await pressButton('Yes, cancel it');

  await screen.findByText('You cancelled this appointment');
  expect(screen.getByText('Illness')).toBeVisible();
  expect(screen.getByText('“I have the flu.”')).toBeVisible();
});

test('reporting an absence is not offered before the start', async () => {
  const { client, path } = await createBooking(testApi);
  await renderApp({ path, actor: client });

  await pressButton('Cancel appointment');

  await screen.findByRole('radio', { name: 'Illness' });
  expect(screen.queryByRole('radio', { name: 'The stylist didn’t come' })).not.toBeOnTheScreen();
});

test('a cancellation by the client removes their contact details from the open screen', async () => {
  const { client, professional, appointment, path } = await createBooking(testApi);
  await renderApp({ path, actor: professional });
  await screen.findByText(client.user.email);

  await testApi.send(client, 'POST', `/v1/appointments/${appointment.id}/cancel`, {});

  await screen.findByText('Cancelled by the client');
  expect(screen.queryByText(client.user.email)).not.toBeOnTheScreen();
});

test('an appointment of other people is unavailable', async () => {
  const { path } = await createBooking(testApi);

  await renderApp({ path, actor: await testApi.createClient() });

  expect(await screen.findByText('No longer available')).toBeVisible();
});

describe('a sheet with typed text', () => {
  const NOTE = 'I have the flu.';

  async function typeCancellationNote() {
    const { client, professional, path } = await createBooking(testApi);
    await renderApp({ path, actor: client });
    await pressButton('Cancel appointment');
    fireEvent.changeText(await screen.findByLabelText('Message (optional)'), NOTE);
    return { professional, path };
  }

  async function openInbox() {
    act(() => router.navigate('/inbox'));
    await screen.findByRole('heading', { name: 'Notifications' });
  }

  test('asks for confirmation before it closes', async () => {
    await typeCancellationNote();

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('keeps the text when the other party cancels first', async () => {
    const { professional, path } = await typeCancellationNote();

    await testApi.send(professional, 'POST', `/v1${path}/cancel`, {});

    await screen.findByText('This appointment has already been cancelled.');
    expect(screen.getByDisplayValue(NOTE)).toBeOnTheScreen();
  });

  test('does not cover a screen that a notification opens', async () => {
    await typeCancellationNote();

    await openInbox();

    expect(screen.queryByDisplayValue(NOTE)).toBeNull();
  });

  test('keeps the text after navigating back from that screen', async () => {
    await typeCancellationNote();
    await openInbox();

    act(() => router.back());

    expect(await screen.findByDisplayValue(NOTE)).toBeOnTheScreen();
  });
});
