import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ClientRequest, SignedIn, Stylist } from '@/api';
import { setUpDedicatedServer } from '@/testing/dedicatedServer';
import {
  delayRoute,
  dropRequests,
  dropResponses,
  pressTwice,
  recordRequests,
} from '@/testing/faults';
import { pressButton, pressControl } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';

const FAVOURITE_ROUTE = 'PUT /v1/me/stylists/*/favourite';
const REMINDER_ROUTE = 'PUT /v1/me/stylists/*/reminder';
const UNKNOWN_OUTCOME_MESSAGE = /may already have gone through/;

setUpDedicatedServer();

async function createVisit() {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional({ displayName: 'Sofia Nikolaou' });
  const appointment = await testApi.createAppointment(client, professional);
  await testApi.setClock(appointment.end);
  return { client, professional, appointment };
}

function listStylists(client: SignedIn) {
  return testApi.listItems<Stylist>(client, '/v1/me/stylists');
}

describe('booking again', () => {
  async function chooseDay() {
    fireEvent.press((await screen.findAllByRole('radio'))[2]);
  }

  async function openDirectRequestForm() {
    const { client, professional } = await createVisit();
    await renderApp({ actor: client, path: `/stylists/${professional.user.id}/book` });
    return client;
  }

  function listOpenRequests(client: SignedIn) {
    return testApi.listItems<ClientRequest>(client, '/v1/requests?status=open');
  }

  test('three taps from home send the last request to its stylist', async () => {
    const { client, professional } = await createVisit();
    await renderApp({ actor: client });

    await pressButton('Book again: Sofia');
    await chooseDay();
    await pressButton('Send to Sofia');

    await screen.findByText('Nobody else sees this request', { exact: false });
    expect(await listOpenRequests(client)).toMatchObject([
      { invitedProfessionalId: professional.user.id, addressText: 'Filolaou 84' },
    ]);
  });

  test('the form tells a returning client that their short name is shown', async () => {
    await openDirectRequestForm();

    expect(await screen.findByText(/returning client, with your first name/)).toBeVisible();
  });

  test('a double press with a lost response creates one request', async () => {
    const client = await openDirectRequestForm();
    await chooseDay();
    dropResponses('POST /v1/requests');

    await pressTwice('Send to Sofia');

    await screen.findByText('Sent to Sofia');
    expect(await listOpenRequests(client)).toHaveLength(1);
  });
});

describe('the favourite button', () => {
  let professional: SignedIn;

  beforeAll(async () => {
    professional = await testApi.createProfessional();
  });

  async function openProfile() {
    const client = await testApi.createClient();
    await renderApp({ actor: client, path: `/professionals/${professional.user.id}` });
    return client;
  }

  test('adds the professional once after a double press', async () => {
    const client = await openProfile();

    await pressTwice('Add to favourites');

    await waitFor(async () =>
      expect(await listStylists(client)).toMatchObject([{ isFavourite: true }]),
    );
  });

  test('saves the later press when the earlier request is slow', async () => {
    const client = await openProfile();
    const addition = delayRoute(FAVOURITE_ROUTE, 'request');
    const removals = recordRequests('DELETE /v1/me/stylists/*/favourite');
    await pressButton('Add to favourites');
    await pressButton('Remove from favourites');

    addition.release();

    await waitFor(() => expect(removals).toHaveLength(1));
    await waitFor(async () => expect(await listStylists(client)).toEqual([]));
  });

  test.each([
    ['request', dropRequests, 'Add to favourites'],
    ['response', dropResponses, 'Remove from favourites'],
  ])('shows the server’s value after a lost %s', async (_stage, dropRoute, expectedName) => {
    await openProfile();
    dropRoute(FAVOURITE_ROUTE);

    await pressButton('Add to favourites');

    await screen.findByText(UNKNOWN_OUTCOME_MESSAGE);
    expect(screen.getByRole('button', { name: expectedName })).toBeVisible();
  });
});

describe('a reminder to book again', () => {
  async function openRatedAppointment() {
    const { client, appointment } = await createVisit();
    const path = `/appointments/${appointment.id}`;
    await testApi.send(client, 'POST', `/v1${path}/review`, { stars: 5 });
    await renderApp({ actor: client, path });
    return client;
  }

  test('can be set directly after rating', async () => {
    const { client, appointment } = await createVisit();
    await renderApp({ actor: client, path: `/appointments/${appointment.id}` });
    await pressButton('Rate');
    await pressControl('5 stars', 'radio');
    await pressButton('Post review');

    await pressControl('6 weeks', 'checkbox');

    expect(await screen.findByText(/^We’ll remind you on/)).toBeVisible();
  });

  test('is set after a double press', async () => {
    const client = await openRatedAppointment();

    await pressTwice('6 weeks', 'checkbox');

    await screen.findByText(/^We’ll remind you on/);
    expect(await listStylists(client)).toMatchObject([{ reminder: { weekCount: 6 } }]);
  });

  test('is shown as set after a lost response', async () => {
    await openRatedAppointment();
    dropResponses(REMINDER_ROUTE);

    await pressControl('6 weeks', 'checkbox');

    await screen.findByText(UNKNOWN_OUTCOME_MESSAGE);
    expect(screen.getByRole('checkbox', { name: '6 weeks' })).toBeChecked();
  });
});
