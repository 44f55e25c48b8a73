import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import type { PublicReview } from '@/api';
import { getAccountStorageKey } from '@/store';
import { startDevServer, type DevServer } from '@/testing/devServer';
import { dropResponses, pressTwice, recordRequests } from '@/testing/faults';
import { pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';
import { TestApi } from '@/testing/TestApi';
import { addDays, TIME_ZONES, toWallClock } from '@/utils/time';

const COMMENT = 'Exactly the cut I asked for.';

let server: DevServer;
let testApi: TestApi;
let serverTime = new Date().toISOString();

// These tests move the server's clock, which would affect every other file on the shared server.
beforeAll(async () => {
  server = await startDevServer({ hasDemoData: false });
  testApi = await TestApi.connect(server.url);
});

afterAll(() => server.stop());

async function createEndedAppointment() {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional();
  const date = addDays(toWallClock(serverTime, TIME_ZONES.GR).date, 1);
  const { id, end } = await testApi.createAppointment(client, professional, { date });
  serverTime = end;
  await testApi.setClock(end);
  const openAppointment = () =>
    renderApp({ path: `/appointments/${id}`, actor: client, apiUrl: server.url });
  return { id, client, professional, openAppointment };
}

describe('a rating', () => {
  async function typeRating() {
    const booking = await createEndedAppointment();
    await booking.openAppointment();
    await pressButton('Rate');
    fireEvent.press(await screen.findByRole('radio', { name: '4 stars' }));
    fireEvent.changeText(screen.getByLabelText('Comment (optional)'), COMMENT);
    return booking;
  }

  test('keeps its text when the appointment is cancelled', async () => {
    const { id, professional } = await typeRating();

    await testApi.send(professional, 'POST', `/v1/appointments/${id}/cancel`, {});

    await screen.findByText(/was cancelled, so it can’t be rated now/);
    expect(screen.getByDisplayValue(COMMENT)).toBeOnTheScreen();
  });

  test('sends whether the agreed price was paid', async () => {
    await typeRating();
    const requests = recordRequests('POST /v1/appointments/*/review');
    fireEvent.press(screen.getByRole('radio', { name: 'No, it cost more' }));

    await pressButton('Post review');

    await screen.findByText('Thanks for your review');
    expect(await requests[0]?.json()).toMatchObject({ paidAgreedPrice: false });
  });

  test('is restored after a restart', async () => {
    const { openAppointment } = await typeRating();
    screen.unmount();
    await openAppointment();

    await pressButton('Rate');

    expect(await screen.findByDisplayValue(COMMENT)).toBeOnTheScreen();
    expect(screen.getByText('Very good')).toBeOnTheScreen();
  });

  test('is deleted from the device once a lost response has been retried', async () => {
    const { id, client } = await typeRating();
    dropResponses('POST /v1/appointments/*/review', 1);

    await pressButton('Post review');

    await screen.findByText('Thanks for your review');
    const draftKey = getAccountStorageKey(client.user.id, `ratingDraft:${id}`);
    expect(await AsyncStorage.getItem(draftKey)).toBeNull();
  });
});

describe('a reply', () => {
  async function createReview() {
    const booking = await createEndedAppointment();
    const path = `/v1/appointments/${booking.id}/review`;
    const review = await testApi.send<PublicReview>(booking.client, 'POST', path, { stars: 5 });
    return { ...booking, review };
  }

  test('opens from its inbox item', async () => {
    const { client, professional, review } = await createReview();
    await testApi.send(professional, 'POST', `/v1/reviews/${review.id}/reply`, { text: 'Thanks!' });
    await renderApp({ path: '/inbox', actor: client, apiUrl: server.url });

    fireEvent.press(await screen.findByText('Your stylist replied'));

    await screen.findByRole('heading', { name: 'Your review' });
    expect(await screen.findByText('Thanks!')).toBeVisible();
  });

  test('has one sheet after a double press on Reply', async () => {
    const { professional } = await createReview();
    const path = `/professionals/${professional.user.id}/reviews`;
    await renderApp({ path, actor: professional, apiUrl: server.url });

    await pressTwice('Reply to Eleni P.');

    expect(await screen.findAllByText('Post reply', { includeHiddenElements: true })).toHaveLength(
      1,
    );
  });
});
