import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ClientRequest, SignedIn, Stylist } from '@/api';
import { setUpDedicatedServer } from '@/testing/dedicatedServer';
import { dropResponses, pressTwice } from '@/testing/faults';
import { pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';

setUpDedicatedServer();

function openScreen(actor: SignedIn, path?: string) {
  return renderApp({ actor, path });
}

async function createVisit() {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional({ displayName: 'Sofia Nikolaou' });
  const appointment = await testApi.createAppointment(client, professional);
  await testApi.setClock(appointment.end);
  return { client, professional, appointment };
}

async function chooseDay() {
  fireEvent.press((await screen.findAllByRole('radio'))[2]);
}

function listOpenRequests(client: SignedIn) {
  return testApi.listItems<ClientRequest>(client, '/v1/requests?status=open');
}

describe('booking again', () => {
  test('takes three taps from home, and invites the stylist to the same job', async () => {
    const { client, professional } = await createVisit();
    await openScreen(client);

    await pressButton('Book again: Sofia');
    await chooseDay();
    await pressButton('Send to Sofia');

    await screen.findByText('Nobody else sees this request', { exact: false });
    expect(await listOpenRequests(client)).toMatchObject([
      { invitedProfessionalId: professional.user.id, addressText: 'Filolaou 84' },
    ]);
  });

  test('tells a returning client that their short name is shown', async () => {
    const { client, professional } = await createVisit();

    await openScreen(client, `/stylists/${professional.user.id}/book`);

    expect(await screen.findByText(/returning client, with your first name/)).toBeVisible();
  });

  test('sends one request after a double press and a lost response', async () => {
    const { client, professional } = await createVisit();
    await openScreen(client, `/stylists/${professional.user.id}/book`);
    await chooseDay();
    dropResponses('POST /v1/requests');

    await pressTwice('Send to Sofia');

    await screen.findByText('Sent to Sofia');
    expect(await listOpenRequests(client)).toHaveLength(1);
  });
});

test('the heart on a profile adds the professional to the stylists', async () => {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional();
  await openScreen(client, `/professionals/${professional.user.id}`);

  await pressButton('Add to favourites');

  await waitFor(async () =>
    expect(await testApi.listItems<Stylist>(client, '/v1/me/stylists')).toMatchObject([
      { isFavourite: true },
    ]),
  );
});

test('a reminder can be set after rating', async () => {
  const { client, appointment } = await createVisit();
  await openScreen(client, `/appointments/${appointment.id}`);
  await pressButton('Rate');
  fireEvent.press(await screen.findByRole('radio', { name: '5 stars' }));
  await pressButton('Post review');

  fireEvent.press(await screen.findByRole('checkbox', { name: '6 weeks' }));

  expect(await screen.findByText(/^We’ll remind you on/)).toBeVisible();
});
