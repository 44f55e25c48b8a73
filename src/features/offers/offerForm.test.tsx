import { fireEvent, screen } from '@testing-library/react-native';

import type { RequestInput, SentOffer, SignedIn } from '@/api';
import { renderApp, testApi } from '@/testing/renderApp';
import { PREMISES } from '@/testing/TestApi';

const NEARBY_POSITION = { lat: 37.98, lng: 23.74 };
const DISTANT_POSITION = { lat: 38.03, lng: 23.79 };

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

function pickTime(time: string) {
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

test('a malformed price gets a field error and keeps the input', async () => {
  await openForm(await testApi.createProfessional());
  fireEvent.changeText(screen.getByLabelText('Price in euros'), '25-30');

  sendOffer();

  expect(await screen.findByText('Enter one amount, like 45 or 45.50.')).toBeVisible();
  expect(screen.getByLabelText('Price in euros')).toHaveDisplayValue('25-30');
});

test('the form opens with the last offer for the service', async () => {
  const professional = await testApi.createProfessional();
  const lastTerms = { priceCents: 2550, durationMin: 105 };
  await testApi.createOffer(professional, await createRequest(), lastTerms);

  await openForm(professional);

  expect(screen.getByLabelText('Price in euros')).toHaveDisplayValue('25.50');
  expect(screen.getByText('10:00–11:45')).toBeVisible();
});

test('a longer duration disables the starts that then overlap an appointment', async () => {
  const professional = await testApi.createProfessional();
  await createAppointment(professional, { timeFrom: '12:00' });
  await openForm(professional);
  expect(screen.getByRole('radio', { name: '10:30' })).toBeEnabled();

  fireEvent.changeText(screen.getByLabelText('Duration in minutes'), '120');

  const name = '10:30, clashes with an appointment';
  expect(await screen.findByRole('radio', { name })).toBeDisabled();
});

test('the suggested start names the appointments that it fits between', async () => {
  const professional = await testApi.createProfessional();
  await createAppointment(professional, { timeFrom: '09:00', ...NEARBY_POSITION });
  await createAppointment(professional, { timeFrom: '12:00', serviceType: 'styling' });

  await openForm(professional, { timeTo: '12:00' });

  expect(screen.getByText(/fits between your 09:00 cut, .+ and your 12:00 styling/)).toBeVisible();
});

test('an unreachable start warns with the assumed travel speed', async () => {
  const professional = await testApi.createProfessional();
  await createAppointment(professional, { timeFrom: '09:00', ...DISTANT_POSITION });
  await openForm(professional);

  fireEvent.press(screen.getByRole('radio', { name: /^10:00/ }));

  expect(screen.getByText(/may not arrive in time from your 09:00 cut.+ 20 km\/h/)).toBeVisible();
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

  expect(await screen.findByText('You already have an appointment then.')).toBeVisible();
});

test('the premises option is disabled without premises', async () => {
  await openForm(await testApi.createProfessional());

  expect(screen.getByRole('radio', { name: 'At my salon' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Add my salon’s address' })).toBeVisible();
});

test('a place type other than the client’s preference shows a notice', async () => {
  const professional = await testApi.createProfessional({ profile: PREMISES });
  await openForm(professional, { placePreference: 'client' });

  fireEvent.press(screen.getByRole('radio', { name: 'At my salon' }));

  expect(screen.getByText(/The client prefers their own place/)).toBeVisible();
});

test('premises beyond the client’s travel radius show a warning', async () => {
  const professional = await testApi.createProfessional({ profile: PREMISES });

  await openForm(professional, {
    ...DISTANT_POSITION,
    placePreference: 'premises',
    travelRadiusKm: 2,
  });

  expect(screen.getByText(/the client will only travel 2.km/)).toBeVisible();
});
