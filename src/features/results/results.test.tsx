import { fireEvent, screen } from '@testing-library/react-native';

import { dropResponses, restoreNetwork } from '@/testing/faults';
import { pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';

async function openBookingAmongTwoOffers() {
  const client = await testApi.createClient();
  const request = await testApi.createRequest(client);
  await testApi.createOffer(await testApi.createProfessional(), request);
  const offer = await testApi.createOffer(await testApi.createProfessional(), request);
  const { id } = await testApi.acceptOffer(client, offer);
  await renderApp({ actor: client, path: `/booked/${id}` });
  return () => testApi.send(client, 'GET', `/v1/appointments/${id}/deciding-factor`);
}

async function pressFactor(name: string) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

test('a professional without a booking has no results yet', async () => {
  await renderApp({ actor: await testApi.createProfessional(), path: '/profile' });

  await pressButton(/^Your results/);

  expect(await screen.findByText('No results yet')).toBeVisible();
});

test('the open screen is refetched after a new booking', async () => {
  const professional = await testApi.createProfessional();
  await renderApp({ actor: professional, path: '/results' });
  await screen.findByText('No results yet');

  await testApi.createAppointment(await testApi.createClient(), professional);

  expect(await screen.findByText(/€40 still booked/)).toBeVisible();
});

test('one press saves the deciding factor', async () => {
  const getQuestion = await openBookingAmongTwoOffers();

  await pressFactor('Time');

  await screen.findByText(/^Thanks/);
  expect(await getQuestion()).toMatchObject({ factor: 'time' });
});

test('an answer whose response was lost can be sent again', async () => {
  await openBookingAmongTwoOffers();
  dropResponses('PUT /v1/appointments/*/deciding-factor');
  await pressFactor('Price');
  await screen.findByText(/may already have gone through/);
  restoreNetwork();

  await pressFactor('Price');

  expect(await screen.findByText(/^Thanks/)).toBeVisible();
});

test.each([
  ['waiting for verification', '/profile'],
  ['setting the area', '/profile/area'],
])('a professional who is %s sees the demand', async (_state, path) => {
  await renderApp({ actor: await testApi.createProfessional({ verification: 'pending' }), path });

  expect(await screen.findByText(/requests here in the last 30 days/)).toBeVisible();
});
