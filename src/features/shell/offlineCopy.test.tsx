import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { SignedIn } from '@/api';
import { getAccountStorageKey } from '@/store';
import { renderApp, testApi } from '@/testing/renderApp';
import { CAPTURE_TIME, loadStorageV1, STORED_IDS } from '@/testing/storageV1';
import { getTomorrow } from '@/testing/TestApi';
import { synchronizeClock } from '@/utils/clock';
import { addDays } from '@/utils/time';

const UNREACHABLE_URL = `${testApi.url}/socket.io/unreachable`;

function waitForStoredText(actor: SignedIn, texts: string[]) {
  return waitFor(async () => {
    const json = await AsyncStorage.getItem(getAccountStorageKey(actor.user.id, 'apiCache'));
    expect(texts.filter((text) => !json?.includes(text))).toEqual([]);
  });
}

async function restartOffline(actor: SignedIn, path: string) {
  screen.unmount();
  await renderApp({ path, actor, apiUrl: UNREACHABLE_URL });
}

describe('after a cancellation that arrived on another tab, a restart offline', () => {
  let storage: [string, string][];
  let professional: SignedIn;
  let path: string;

  // The first test runs the flow, and each test starts from the storage that it left.
  beforeEach(async () => {
    if (storage) return AsyncStorage.multiSet(storage);
    const client = await testApi.createClient();
    professional = await testApi.createProfessional();
    const { id } = await testApi.createAppointment(client, professional);
    path = `/appointments/${id}`;
    await renderApp({ path, actor: professional });
    await waitForStoredText(professional, [client.user.email, 'getAppointment', 'listSentOffer']);
    act(() => router.replace('/professional/nearby'));
    await testApi.send(client, 'POST', `/v1/appointments/${id}/cancel`, {});
    await waitForStoredText(professional, ['"cancelledBy":"client"', 'appointment_cancelled']);
    storage = (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())) as typeof storage;
    screen.unmount();
  });

  test('shows the appointment as cancelled', async () => {
    await renderApp({ path, actor: professional, apiUrl: UNREACHABLE_URL });

    expect(screen.getByText('Cancelled by the client')).toBeVisible();
  });

  test("has none of the client's contact details", () => {
    const cacheJson = storage.find(([key]) => key.endsWith('apiCache'))![1];

    expect(cacheJson).not.toMatch(/Filolaou|"isActive":true,"phone":"/);
  });

  test('lists the cancellation in the inbox', async () => {
    await renderApp({ path: '/inbox', actor: professional, apiUrl: UNREACHABLE_URL });

    expect(screen.getByText(/Appointment cancelled/)).toBeVisible();
  });
});

test('all of 25 upcoming appointments open offline without a visit to the calendar', async () => {
  const professional = await testApi.createProfessional();
  const clients = [];
  for (let index = 0; index < 5; index++) clients.push(await testApi.createClient());
  const ids = [];
  for (let index = 0; index < 25; index++) {
    const date = addDays(getTomorrow(), index);
    ids.push((await testApi.createAppointment(clients[index % 5], professional, { date })).id);
  }
  await renderApp({ actor: professional });
  await waitForStoredText(
    professional,
    ids.map((id) => `{"id":"${id}"`),
  );

  await restartOffline(professional, `/appointments/${ids[24]}`);

  expect(screen.getByText(clients[4].user.email)).toBeVisible();
});

describe('the copy that version 1 stored, offline', () => {
  const { professional, openRequest, bookedRequest, upcomingAppointment, pastAppointment } =
    STORED_IDS;

  // A response's `Date` header would move the clock forward again.
  beforeEach(() => {
    jest.spyOn(Date, 'now').mockReturnValue(CAPTURE_TIME);
    synchronizeClock(new Date(CAPTURE_TIME).toISOString());
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Network unreachable'));
  });
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['client', '/client/requests', /Colour/],
    ['client', `/requests/${openRequest}`, /I can bring the colour/],
    ['client', `/requests/${openRequest}/compare`, /Anna/],
    ['client', `/requests/${bookedRequest}`, /Sofia Nikolaou/],
    ['client', '/client/calendar', /Cut · Sofia Nikolaou/],
    ['client', `/appointments/${upcomingAppointment}`, /3rd floor/],
    ['client', `/appointments/${pastAppointment}`, /Exactly what I asked for/],
    ['client', `/professionals/${professional}`, /Colourist for eleven years/],
    ['client', `/professionals/${professional}/reviews`, /Thank you!/],
    ['client', '/inbox', /Your stylist replied/],
    ['client', '/account/blocks', /Nikos/],
    ['client', '/client/settings', /Eleni Papadaki/],
    ['professional', '/professional/nearby', /Colour/],
    ['professional', `/nearby/${openRequest}`, /Cover the roots/],
    ['professional', '/professional/offers', /€65/],
    ['professional', '/professional/calendar', /Cut · Eleni P/],
    ['professional', `/appointments/${upcomingAppointment}`, /Eleni Papadaki/],
    ['professional', '/profile', /Sofia Nikolaou/],
    ['professional', '/account/blocks', /Treatment/],
    ['professional', '/account/alerts', /Quiet hours/],
  ] as const)('renders for a %s at %s', async (role, path, expectedText) => {
    const actor = await loadStorageV1(role);

    await renderApp({ path, actor, apiUrl: UNREACHABLE_URL });

    expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
  });

  test('renders the portfolio', async () => {
    const actor = await loadStorageV1('professional');

    await renderApp({ path: '/profile/portfolio', actor, apiUrl: UNREACHABLE_URL });

    expect(screen.getByRole('button', { name: /Copper balayage/ })).toBeOnTheScreen();
  });

  test('renders the past appointments', async () => {
    const actor = await loadStorageV1('client');
    await renderApp({ path: '/client/calendar', actor, apiUrl: UNREACHABLE_URL });

    fireEvent.press(screen.getByRole('radio', { name: 'Past' }));

    expect(screen.getByText(/Styling · Sofia Nikolaou/)).toBeOnTheScreen();
  });
});
