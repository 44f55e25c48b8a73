import { screen } from '@testing-library/react-native';

import { replaceResponses } from '@/testing/faults';
import { pressButton } from '@/testing/interactions';
import { createRequestWithOffers, THREE_OFFERS } from '@/testing/offers';
import { renderApp, testApi } from '@/testing/renderApp';

describe('My requests', () => {
  test('a new client sees the empty state', async () => {
    await renderApp({ actor: await testApi.createClient() });

    expect(await screen.findByText('No requests yet')).toBeVisible();
  });

  test('an open request shows its offer count and lowest price', async () => {
    const { client } = await createRequestWithOffers(testApi, THREE_OFFERS);

    await renderApp({ actor: client });

    expect(await screen.findByText('3 offers from €40')).toBeVisible();
  });

  test('a service tile opens the form with that service', async () => {
    await renderApp({ actor: await testApi.createClient() });

    await pressButton('Colour');

    expect(await screen.findByRole('radio', { name: 'Colour' })).toBeChecked();
  });

  test('the next appointment is shown with its actions', async () => {
    const client = await testApi.createClient();
    await testApi.createAppointment(client, await testApi.createProfessional());

    await renderApp({ actor: client });

    expect(await screen.findByTestId('next-appointment')).toHaveTextContent(/Cut with Sofia.*Move/);
  });

  test('the error state has no button to post a request', async () => {
    replaceResponses('GET /v1/requests', {}, 500);

    await renderApp({ actor: await testApi.createClient() });

    await screen.findByRole('button', { name: 'Try again' });
    expect(screen.queryByRole('button', { name: 'Post a request' })).toBeNull();
  });

  test('a closed request is one tap away', async () => {
    const { client, path } = await createRequestWithOffers(testApi, []);
    await testApi.send(client, 'POST', `/v1${path}/cancel`);
    await renderApp({ actor: client });

    await pressButton('Earlier requests');

    expect(await screen.findByTestId('request-card')).toHaveTextContent(/Cut.*Cancelled/);
  });

  test('earlier requests have one link while another request is open', async () => {
    const { client, path } = await createRequestWithOffers(testApi, []);
    await testApi.send(client, 'POST', `/v1${path}/cancel`);
    await testApi.createRequest(client);

    await renderApp({ actor: client });

    expect(await screen.findAllByRole('button', { name: 'Earlier requests' })).toHaveLength(1);
  });
});

describe('request detail', () => {
  test('a confirmed cancellation closes the request', async () => {
    const { client, path } = await createRequestWithOffers(testApi, []);
    await renderApp({ actor: client, path });
    await screen.findByText('Filolaou 84');
    await pressButton('More options');
    await pressButton('Cancel request');
    await screen.findByText('Cancel this request?');

    await pressButton('Cancel request');

    expect(await screen.findByText(/This request was cancelled/)).toBeVisible();
  });

  test('another client’s request is unavailable', async () => {
    const { path } = await createRequestWithOffers(testApi, []);

    await renderApp({ actor: await testApi.createClient(), path });

    expect(await screen.findByText('No longer available')).toBeVisible();
  });
});
