import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';

const REASON = 'She asked me to pay in advance.';

async function typeOfferReport() {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional();
  const request = await testApi.createRequest(client);
  const offer = await testApi.createOffer(professional, request);
  await renderApp({ path: `/requests/${request.id}`, actor: client });
  await screen.findByText('Sofia Nikolaou');
  fireEvent.press(screen.getAllByRole('button', { name: 'More options' }).at(-1)!);
  await pressButton('Report offer');
  fireEvent.changeText(await screen.findByLabelText('In your own words'), REASON);
  return { professional, offer };
}

test('a report keeps its text when the offer is withdrawn', async () => {
  const { professional, offer } = await typeOfferReport();

  await testApi.send(professional, 'POST', `/v1/offers/${offer.id}/withdraw`);

  await waitFor(() =>
    expect(
      screen.queryByText('Sofia Nikolaou', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen(),
  );
  expect(screen.getByDisplayValue(REASON)).toBeOnTheScreen();
});

test('a cancellation keeps its text when the other party cancels first', async () => {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional();
  const { id } = await testApi.createAppointment(client, professional);
  await renderApp({ path: `/appointments/${id}`, actor: client });
  await pressButton('Cancel appointment');
  fireEvent.changeText(await screen.findByLabelText('Message (optional)'), REASON);

  await testApi.send(professional, 'POST', `/v1/appointments/${id}/cancel`, {});

  await screen.findByText('This appointment has already been cancelled.');
  expect(screen.getByDisplayValue(REASON)).toBeOnTheScreen();
});
