import { fireEvent, screen } from '@testing-library/react-native';

import type { ClientRequest, RequestInput, SignedIn } from '@/api';
import { delayRoute, dropResponses, pressTwice } from '@/testing/faults';
import { pressButton } from '@/testing/interactions';
import { createRequestWithOffers, THREE_OFFERS } from '@/testing/offers';
import { renderApp, testApi } from '@/testing/renderApp';

const UPDATED = 'Your request is updated.';

function getRequest(client: SignedIn, id: string) {
  return testApi.send<ClientRequest>(client, 'GET', `/v1/requests/${id}`);
}

async function openRequest(overrides: Partial<RequestInput> = {}) {
  await testApi.createProfessional();
  const { client, request, path } = await createRequestWithOffers(testApi, [], overrides);
  await renderApp({ actor: client, path });
  return { client, request };
}

describe('a tip', () => {
  test.each([
    [
      'Widen to 09:00–\u206021:00',
      /^Tomorrow, 09:00–\u206021:00/,
      { timeFrom: '09:00', timeTo: '21:00' },
    ],
    ['Allow your place or a salon', 'At your place or a salon', { placePreference: 'either' }],
  ])('"%s" makes its change', async (name, summaryText, expected) => {
    const { client, request } = await openRequest({ timeTo: '11:00', placePreference: 'client' });

    await pressButton(new RegExp(name));

    await screen.findByText(summaryText);
    expect(await getRequest(client, request.id)).toMatchObject(expected);
  });

  test('shows a spinner while its change is sent', async () => {
    await openRequest({ timeTo: '11:00' });
    const { release } = delayRoute('PATCH /v1/requests/*');

    await pressButton(/^Widen/);

    expect(await screen.findByTestId('tip-spinner', { hidden: true })).toBeOnTheScreen();
    release();
    await screen.findByText(UPDATED);
  });

  test('about the day opens the editor at the date', async () => {
    await openRequest();

    await pressButton(/Pick another day/);

    expect(await screen.findByText('When suits you?')).toBeVisible();
  });
});

describe('editing without offers', () => {
  async function changePersonCount() {
    const opened = await openRequest();
    await pressButton('Edit request');
    await pressButton(/^Cut/);
    fireEvent.press(await screen.findByRole('checkbox', { name: '3' }));
    return opened;
  }

  test('is saved once after a double press and a lost response', async () => {
    const { client, request } = await changePersonCount();
    dropResponses('PATCH /v1/requests/*', 1);

    await pressTwice('Save changes');

    await screen.findByText(UPDATED);
    expect(await getRequest(client, request.id)).toMatchObject({ personCount: 3, version: 2 });
  });

  test('offers to add a note when an offer arrives', async () => {
    const { request } = await changePersonCount();

    await testApi.createOffer(await testApi.createProfessional(), request);

    expect(await screen.findByText(/An offer has arrived/)).toBeVisible();
  });
});

test('a note is added once after a double press and a lost response', async () => {
  const { client, request, path } = await createRequestWithOffers(testApi, [THREE_OFFERS[0]]);
  await renderApp({ actor: client, path: `${path}/edit` });
  fireEvent.changeText(await screen.findByLabelText('Note'), 'It was bleached in May.');
  dropResponses('PATCH /v1/requests/*', 1);

  await pressTwice('Add to request');

  await screen.findByText(UPDATED);
  expect((await getRequest(client, request.id)).notes).toEqual(['It was bleached in May.']);
});

describe('a direct request', () => {
  async function createDirectRequest() {
    const professional = await testApi.createProfessional({ displayName: 'Sofia Nikolaou' });
    const overrides = { invitedProfessionalId: professional.user.id };
    return { professional, ...(await createRequestWithOffers(testApi, [], overrides)) };
  }

  test('can be declined by its professional', async () => {
    const { client, professional, request } = await createDirectRequest();
    await renderApp({ actor: professional, path: `/nearby/${request.id}` });
    await pressButton('Decline');

    await pressButton('Decline request');

    await screen.findByText('Request declined');
    expect((await getRequest(client, request.id)).invitation?.status).toBe('declined');
  });

  test('can be opened to everyone once it is declined', async () => {
    const { client, professional, request, path } = await createDirectRequest();
    await renderApp({ actor: client, path });
    await testApi.send(professional, 'POST', `/v1/requests/${request.id}/decline`);
    await screen.findByText('Sofia isn’t available');
    await pressButton('Open to everyone nearby');

    await pressButton('Open to everyone');

    await screen.findByText('Improve your chances');
    expect((await getRequest(client, request.id)).invitedProfessionalId).toBeNull();
  });
});

test('one tap posts a request again after the professional has cancelled', async () => {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional();
  const { id } = await testApi.createAppointment(client, professional);
  await testApi.send(professional, 'POST', `/v1/appointments/${id}/cancel`, {});
  await renderApp({ actor: client, path: `/appointments/${id}` });

  await pressButton('Find another stylist');

  expect(await screen.findByTestId('request-summary')).toHaveTextContent(/Open/);
});
