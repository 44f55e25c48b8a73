import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { AppointmentDetail, SignedIn } from '@/api';
import { pressTwice, recordRequests } from '@/testing/faults';
import { pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';
import { PREMISES } from '@/testing/TestApi';

const NEW_ADDRESS = 'Skoufa 32';

async function bookAtPremises() {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional({ profile: PREMISES });
  const request = await testApi.createRequest(client);
  const offer = await testApi.createOffer(professional, request, { placeType: 'premises' });
  await testApi.acceptOffer(client, offer);
  return { client, professional };
}

async function saveNewAddress(professional: SignedIn) {
  await renderApp({ path: '/profile/premises', actor: professional });
  fireEvent.changeText(await screen.findByDisplayValue(PREMISES.premisesAddress), NEW_ADDRESS);
  await pressButton('Save');
  await screen.findByText('Move your appointment too?');
}

async function getBookedAddress(client: SignedIn) {
  const appointments = await testApi.listItems<AppointmentDetail>(client, '/v1/appointments');
  return appointments[0]?.addressText;
}

test('confirming the dialog moves the appointment', async () => {
  const { client, professional } = await bookAtPremises();
  await saveNewAddress(professional);

  await pressButton('Move and notify');

  await screen.findByText('Appointment moved. The client has been told.');
  expect(await getBookedAddress(client)).toBe(NEW_ADDRESS);
});

test('dismissing the dialog keeps the address of the appointment', async () => {
  const { client, professional } = await bookAtPremises();
  await saveNewAddress(professional);

  await pressButton('Keep the old address');

  await waitFor(() =>
    expect(screen.queryByText('Move your appointment too?')).not.toBeOnTheScreen(),
  );
  expect(await getBookedAddress(client)).toBe(PREMISES.premisesAddress);
});

test('a move from the notice that is confirmed twice is sent once', async () => {
  const { professional } = await bookAtPremises();
  const newPremises = { ...PREMISES, premisesAddress: NEW_ADDRESS };
  await testApi.send(professional, 'PUT', '/v1/me/profile', newPremises);
  await renderApp({ path: '/profile/premises', actor: professional });
  await pressButton('Move to this address');
  const requests = recordRequests('PUT /v1/me/profile');

  await pressTwice('Move and notify');

  await screen.findByText('Appointment moved. The client has been told.');
  expect(requests).toHaveLength(1);
});
