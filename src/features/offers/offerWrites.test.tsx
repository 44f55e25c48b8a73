import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { SentOffer } from '@/api';
import { delayRoute, dropRequests, dropResponses, restoreNetwork } from '@/testing/faults';
import { pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';

const CREATE_OFFER = 'POST /v1/requests/*/offers';

async function openRequest() {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional();
  const request = await testApi.createRequest(client);
  await renderApp({ path: `/nearby/${request.id}`, actor: professional });
  return { client, professional, request };
}

async function sendOffer() {
  await pressButton('Make offer');
  fireEvent.changeText(await screen.findByLabelText('Price in euros'), '40');
  await pressButton('Send offer');
}

async function closeFormWhileSending() {
  await screen.findByRole('button', { name: 'Send offer', busy: true });
  await pressButton('Close');
  await screen.findByRole('progressbar', { name: 'Send offer' });
}

test('the same values create a new offer after a lost response and a withdrawal', async () => {
  const { professional } = await openRequest();
  dropResponses(CREATE_OFFER);
  await sendOffer();
  await screen.findByText(/may already have gone through/);
  restoreNetwork();
  await pressButton('Close');
  await pressButton('Discard changes');
  await pressButton('Withdraw');
  await pressButton('Withdraw offer');
  await screen.findByText('You withdrew this offer');

  await sendOffer();

  await screen.findByText('Offer sent');
  const offers = await testApi.listItems<SentOffer>(professional, '/v1/offers');
  expect(offers.map(({ status }) => status)).toContain('pending');
});

test('a slow send leaves the form of another request open', async () => {
  const { client } = await openRequest();
  const otherRequest = await testApi.createRequest(client);
  const { release } = delayRoute(CREATE_OFFER);
  await sendOffer();
  await closeFormWhileSending();
  act(() => router.push(`/nearby/${otherRequest.id}/offer`));
  await screen.findByLabelText('Price in euros');

  release();

  await screen.findByText('Offer sent');
  await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
  expect(screen.getByRole('button', { name: 'Send offer' })).toBeOnTheScreen();
});

test('an error response after the form has closed is reported', async () => {
  const { client, request } = await openRequest();
  const { release } = delayRoute(CREATE_OFFER, 'request');
  await sendOffer();
  await closeFormWhileSending();
  await testApi.send(client, 'POST', `/v1/requests/${request.id}/cancel`);

  release();

  expect(await screen.findByText('Send offer: not completed')).toBeOnTheScreen();
});

test('a withdrawn offer can be made again', async () => {
  await openRequest();
  await sendOffer();
  await pressButton('Withdraw');

  await pressButton('Withdraw offer');

  await screen.findByText('You withdrew this offer');
  expect(screen.getByRole('button', { name: 'Make offer' })).toBeVisible();
});

test('a withdrawal is confirmed before the request is refetched', async () => {
  const professional = await testApi.createProfessional();
  const request = await testApi.createRequest(await testApi.createClient());
  await testApi.createOffer(professional, request);
  await renderApp({ path: `/nearby/${request.id}`, actor: professional });
  await pressButton('Withdraw');
  dropRequests('GET /v1/requests/*');

  await pressButton('Withdraw offer');

  expect(await screen.findByText('Offer withdrawn')).toBeVisible();
});
