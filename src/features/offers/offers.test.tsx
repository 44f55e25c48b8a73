import { fireEvent, screen, within } from '@testing-library/react-native';

import type { RequestInput, SentOffer, SignedIn } from '@/api';
import { enterText, goOffline, pressButton, pressControl } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';

async function createRequest(overrides: Partial<RequestInput> = {}) {
  return testApi.createRequest(await testApi.createClient(), overrides);
}

/** Books `professional` for an hour from `overrides.timeFrom`. */
async function createAppointment(professional: SignedIn, overrides: Partial<RequestInput>) {
  return testApi.createAppointment(await testApi.createClient(), professional, overrides);
}

async function openForm(actor: SignedIn, overrides: Partial<RequestInput> = {}) {
  const request = await createRequest(overrides);
  await renderApp({ path: `/nearby/${request.id}/offer`, actor });
  await screen.findByLabelText('Price in euros');
}

function showAllTimes() {
  fireEvent.press(screen.getByRole('button', { name: 'All times' }));
}

function pickTime(time: string) {
  showAllTimes();
  fireEvent.press(screen.getByRole('button', { name: 'Another time' }));
  fireEvent.changeText(screen.getByTestId('date-time-input'), time);
}

function sendOffer() {
  fireEvent.press(screen.getByRole('button', { name: 'Send offer' }));
}

test('a typed price and duration are sent as cents and minutes', async () => {
  const professional = await testApi.createProfessional();
  await openForm(professional);
  fireEvent.changeText(screen.getByLabelText('Price in euros'), '1.250');
  fireEvent.changeText(screen.getByLabelText('Duration in minutes'), '105');

  sendOffer();

  await screen.findByText('Offer sent');
  expect(await testApi.listItems<SentOffer>(professional, '/v1/offers')).toMatchObject([
    { priceCents: 125000, durationMin: 105 },
  ]);
});

test('a malformed price stays in its input beside the field error', async () => {
  await openForm(await testApi.createProfessional());
  fireEvent.changeText(screen.getByLabelText('Price in euros'), '25-30');

  sendOffer();

  await screen.findByText('Enter one amount, like 45 or 45.50.');
  expect(screen.getByLabelText('Price in euros')).toHaveDisplayValue('25-30');
});

test('the form opens with the last offer for the service', async () => {
  const professional = await testApi.createProfessional();
  const lastTerms = { priceCents: 2550, durationMin: 105 };
  await testApi.createOffer(professional, await createRequest(), lastTerms);

  await openForm(professional);

  expect(screen.getByLabelText('Price in euros')).toHaveDisplayValue('25.50');
  expect(screen.getByText('10:00–\u206011:45')).toBeVisible();
});

test('a longer duration disables the starts that then overlap an appointment', async () => {
  const professional = await testApi.createProfessional();
  await createAppointment(professional, { timeFrom: '12:00' });
  await openForm(professional);

  fireEvent.changeText(screen.getByLabelText('Duration in minutes'), '120');
  showAllTimes();

  const name = '10:30, you’re not free';
  expect(await screen.findByRole('radio', { name })).toBeDisabled();
});

test('a start outside the window shows a notice about the Different time label', async () => {
  await openForm(await testApi.createProfessional());

  pickTime('14:05');

  expect(await screen.findByText(/will be labelled “Different time”/)).toBeVisible();
});

test('a picked start that overlaps an appointment gets a field error', async () => {
  const professional = await testApi.createProfessional();
  await createAppointment(professional, { timeFrom: '16:00', timeTo: '17:00' });
  await openForm(professional);

  pickTime('16:15');

  expect(
    await screen.findByText('You already have an appointment or blocked time then.'),
  ).toBeVisible();
});

test('a repeat offer takes two presses from Nearby', async () => {
  const professional = await testApi.createProfessional();
  const lastTerms = { priceCents: 2200, durationMin: 30 };
  await testApi.createOffer(professional, await createRequest(), lastTerms);
  const request = await createRequest();
  await renderApp({ path: '/professional/nearby', actor: professional });
  const card = within(await screen.findByTestId(`request-${request.id}`));

  fireEvent.press(card.getByRole('button', { name: 'Make offer' }));
  await pressButton('Send offer');

  await card.findByText('Your offer: €22');
  const [offer] = await testApi.listItems<SentOffer>(professional, '/v1/offers');
  expect(offer).toMatchObject({ requestId: request.id, ...lastTerms });
});

test('an edited offer shows its new terms', async () => {
  const professional = await testApi.createProfessional();
  const request = await createRequest();
  await testApi.createOffer(professional, request);
  await renderApp({ path: `/nearby/${request.id}`, actor: professional });
  await pressButton('Edit offer');
  await enterText('Price in euros', '45,50');
  await enterText('Duration in minutes', '65');
  showAllTimes();
  await pressControl('11:30', 'radio');

  await pressButton('Save changes');

  expect(await screen.findByText(/^Tomorrow, 11:30–\u206012:35/)).toBeVisible();
  expect(screen.getByText('€45.50')).toBeVisible();
});

test('the form keeps its values when sending is blocked offline', async () => {
  await openForm(await testApi.createProfessional());
  await enterText('Price in euros', '30');
  goOffline();

  sendOffer();

  await screen.findByText('You’re offline. Connect to send or change an offer.');
  expect(screen.getByLabelText('Price in euros')).toHaveDisplayValue('30');
});

test('My offers groups the offers by status', async () => {
  const professional = await testApi.createProfessional();
  const offer = await testApi.createOffer(professional, await createRequest());
  await testApi.send(professional, 'POST', `/v1/offers/${offer.id}/withdraw`);
  await testApi.createOffer(professional, await createRequest());
  await testApi.createOffer(professional, await createRequest());

  await renderApp({ path: '/professional/offers', actor: professional });

  const headings = await screen.findAllByRole('heading', { name: /Pending|Withdrawn/ });
  expect(headings.map(({ props }) => props.children)).toEqual(['Pending', 'Withdrawn']);
});
