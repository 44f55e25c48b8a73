import { act, fireEvent, screen } from '@testing-library/react-native';

import type { BusyPeriodDetail, SentOffer, SignedIn, WorkingHours } from '@/api';
import { dropRequests, dropResponses, pressTwice, restoreNetwork } from '@/testing/faults';
import { goOffline, pressControl } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';
import { getTomorrow } from '@/testing/TestApi';

const TOMORROW = getTomorrow();

async function openDay(actor: SignedIn, date: string) {
  await renderApp({ path: '/professional/calendar', actor });
  await pressControl(/Choose a date/);
  fireEvent.changeText(screen.getByTestId('date-time-input'), date);
}

async function openDayOffForm(actor: SignedIn) {
  await renderApp({ path: `/busy-period?date=${TOMORROW}`, actor });
  await pressControl('All day', 'switch');
}

/** From 11:00 to 12:00 tomorrow in Athens. */
async function createProfessionalWithBusyPeriod() {
  const professional = await testApi.createProfessional();
  const body = { start: `${TOMORROW}T09:00Z`, end: `${TOMORROW}T10:00Z`, label: 'Dentist' };
  await testApi.send(professional, 'POST', '/v1/me/busy-periods', body);
  return professional;
}

function listBusyPeriods(actor: SignedIn) {
  return testApi.listItems<BusyPeriodDetail>(actor, '/v1/me/busy-periods');
}

test('three presses create a busy period in a gap that has requests', async () => {
  await testApi.createRequest(await testApi.createClient());
  await openDay(await testApi.createProfessional(), TOMORROW);

  await pressControl(/Free 08:00–\u206021:00/);
  await pressControl('Block time');
  await pressControl('Save');

  expect(await screen.findByText('08:00–\u206009:00 · only you see this')).toBeVisible();
});

describe('a period that overlaps a pending offer', () => {
  async function openWithdrawalDialog() {
    const professional = await testApi.createProfessional();
    const request = await testApi.createRequest(await testApi.createClient());
    await testApi.createOffer(professional, request, { priceCents: 3700 });
    await openDayOffForm(professional);
    await pressControl('Save');
    await screen.findByText('€37');
    return professional;
  }

  test('is not saved before the confirmation', async () => {
    const professional = await openWithdrawalDialog();

    expect(await listBusyPeriods(professional)).toEqual([]);
  });

  test('withdraws the offer after the confirmation', async () => {
    const professional = await openWithdrawalDialog();

    await pressControl('Save and withdraw');

    await screen.findByText('Time blocked');
    const [offer] = await testApi.listItems<SentOffer>(professional, '/v1/offers');
    expect(offer?.status).toBe('withdrawn');
  });
});

test('the form names a busy period that it overlaps', async () => {
  await openDayOffForm(await createProfessionalWithBusyPeriod());

  expect(await screen.findByText('Dentist · 11:00–\u206012:00')).toBeVisible();
});

test('a saved period opens offline', async () => {
  await openDay(await createProfessionalWithBusyPeriod(), TOMORROW);
  await screen.findByText('Dentist');
  dropRequests('GET /v1/me/busy-periods/*');
  goOffline();

  await pressControl(/Dentist/);

  expect(await screen.findByLabelText('Label (optional)')).toHaveDisplayValue('Dentist');
});

test('an overlapped appointment is offered for moving', async () => {
  const professional = await testApi.createProfessional();
  await testApi.createAppointment(await testApi.createClient(), professional);
  await openDayOffForm(professional);

  await pressControl('Save');

  expect(await screen.findByRole('button', { name: /^Move: Cut/ })).toBeVisible();
});

test('an offer that is accepted while its withdrawal is shown is offered for moving', async () => {
  const [client, professional] = [await testApi.createClient(), await testApi.createProfessional()];
  const offer = await testApi.createOffer(professional, await testApi.createRequest(client));
  await openDayOffForm(professional);
  await pressControl('Save');
  await screen.findByText('Withdraw 1 offer?');
  await act(() => testApi.acceptOffer(client, offer));

  await pressControl('Save and withdraw');

  expect(await screen.findByRole('button', { name: /^Move: Cut/ })).toBeVisible();
});

test('a double press and a lost response save one period', async () => {
  const professional = await testApi.createProfessional();
  await openDayOffForm(professional);
  dropResponses('POST /v1/me/busy-periods');
  await pressTwice('Save');
  await screen.findByText(/may already have gone through/);
  restoreNetwork();

  await pressControl('Save');

  await screen.findByText('Time blocked');
  expect(await listBusyPeriods(professional)).toHaveLength(1);
});

test('an edit after a lost response changes the period that was saved', async () => {
  const professional = await testApi.createProfessional();
  await openDayOffForm(professional);
  dropResponses('POST /v1/me/busy-periods');
  await pressControl('Save');
  await screen.findByText(/may already have gone through/);
  restoreNetwork();

  await pressControl('Time off', 'radio');
  await pressControl('Save');

  await screen.findByText('Time blocked');
  expect(await listBusyPeriods(professional)).toMatchObject([{ label: 'Time off' }]);
});

test('deleting a period frees its time in the timeline', async () => {
  await openDay(await createProfessionalWithBusyPeriod(), TOMORROW);

  await pressControl(/Dentist/);
  await pressControl('Delete blocked time');
  await pressControl('Delete');

  expect(await screen.findByText('Free 08:00–\u206021:00')).toBeVisible();
});

test('a copied break is saved for every working day', async () => {
  const professional = await testApi.createProfessional();
  await renderApp({ path: '/working-hours', actor: professional });

  await pressControl(/I work set hours/, 'switch');
  await pressControl('Add a break: Monday');
  await pressControl('Use for all working days');
  await pressControl('Save');

  await screen.findByText('Saved');
  const { periods } = await testApi.send<WorkingHours>(professional, 'GET', '/v1/me/working-hours');
  expect(periods.filter(({ weekday }) => weekday >= 5)).toEqual([
    { weekday: 5, timeFrom: '09:00', timeTo: '13:00' },
    { weekday: 5, timeFrom: '14:00', timeTo: '18:00' },
  ]);
});

test('overlapping working hours get an error that names their day', async () => {
  await renderApp({ path: '/working-hours', actor: await testApi.createProfessional() });
  await pressControl(/I work set hours/, 'switch');
  await pressControl('Add a break: Tuesday');

  await pressControl('Tuesday, to: 13:00');
  fireEvent.changeText(screen.getByTestId('date-time-input'), '15:00');

  expect(await screen.findByText('Tuesday: two periods overlap.')).toBeVisible();
});

test('the copy button stays in the layout while the working days have equal hours', async () => {
  await renderApp({ path: '/working-hours', actor: await testApi.createProfessional() });

  await pressControl(/I work set hours/, 'switch');

  expect(screen.getByRole('button', { name: 'Use for all working days' })).toBeDisabled();
});
