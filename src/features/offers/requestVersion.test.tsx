/** The open offer form when the client edits the request. */
import { fireEvent, screen } from '@testing-library/react-native';

import type { RequestUpdate, SentOffer } from '@/api';
import { pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';
import { getTomorrow } from '@/testing/TestApi';
import { addDays } from '@/utils/time';

const DESCRIPTION = 'Balayage for four.';

async function editRequestAfterPricing(changes: RequestUpdate) {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional();
  const request = await testApi.createRequest(client);
  await renderApp({ path: `/nearby/${request.id}/offer`, actor: professional });
  fireEvent.changeText(await screen.findByLabelText('Price in euros'), '25');
  await testApi.send(client, 'PATCH', `/v1/requests/${request.id}`, changes);
  await screen.findByText('The client has just changed this request.');
  return {
    listOffers: () => testApi.listItems<SentOffer>(client, `/v1/requests/${request.id}/offers`),
  };
}

async function reviewRequest() {
  await pressButton('See what it asks for now');
  // The mock of the bottom sheet does not report its closing.
  fireEvent(await screen.findByRole('heading', { name: /^Cut · / }), 'close');
}

test('sending shows the edited request instead of making the offer', async () => {
  const { listOffers } = await editRequestAfterPricing({ description: DESCRIPTION });

  await pressButton('Send offer');

  await screen.findByText(DESCRIPTION);
  expect(await listOffers()).toEqual([]);
});

test('after a review, the offer is made for the edited date', async () => {
  const date = addDays(getTomorrow(), 1);
  const { listOffers } = await editRequestAfterPricing({ date });
  await reviewRequest();
  fireEvent.press(await screen.findByRole('radio', { name: /^10:00/, checked: false }));

  await pressButton('Send offer');

  await screen.findByText('Offer sent');
  expect(await listOffers()).toMatchObject([
    { priceCents: 2500, proposedStart: expect.stringContaining(date) },
  ]);
});
