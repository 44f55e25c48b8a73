/** The open offer form when the server's state changes or a refetch fails. */
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { dropRequests, restoreNetwork } from '@/testing/faults';
import { pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';

const FIT_MESSAGE = /^After your 09:00 cut/;

async function createParties() {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional();
  const request = await testApi.createRequest(client);
  return { client, professional, request, path: `/nearby/${request.id}/offer` };
}

async function changeDurationWithoutNetwork() {
  const { client, professional, path } = await createParties();
  await testApi.createAppointment(client, professional, { timeFrom: '09:00' });
  await renderApp({ path, actor: professional });
  await screen.findByText(FIT_MESSAGE);
  dropRequests('GET /v1/requests/*/offer-options');
  fireEvent.changeText(screen.getByLabelText('Duration in minutes'), '120');
  await screen.findByText('We couldn’t check these times against your day.');
}

test('an offer that is accepted during an edit is shown as accepted', async () => {
  const { client, professional, request, path } = await createParties();
  const offer = await testApi.createOffer(professional, request);
  await renderApp({ path, actor: professional });
  await screen.findByLabelText('Price in euros');

  await testApi.acceptOffer(client, offer);

  expect(await screen.findByText('The client chose you')).toBeVisible();
});

test('a failed refetch removes the schedule fit', async () => {
  await changeDurationWithoutNetwork();

  expect(screen.queryByText(FIT_MESSAGE)).toBeNull();
});

test('a retry of the failed refetch restores the schedule fit', async () => {
  await changeDurationWithoutNetwork();
  restoreNetwork();

  await pressButton('Try again');

  expect(await screen.findByText(FIT_MESSAGE)).toBeVisible();
});

test('a start that the server rejects is scrolled into view', async () => {
  const { client, professional, path } = await createParties();
  await renderApp({ path, actor: professional });
  fireEvent.changeText(await screen.findByLabelText('Price in euros'), '40');
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementationOnce((_ancestor, onSuccess) => onSuccess(0, 400, 0, 0));
  await testApi.createAppointment(client, professional);

  await pressButton('Send offer');

  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 240 }));
});
