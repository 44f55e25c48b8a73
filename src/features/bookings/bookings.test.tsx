import { fireEvent, screen, within } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import type { AppointmentDetail } from '@/api';
import { dropResponses, pressTwice, recordRequests } from '@/testing/faults';
import { pressButton } from '@/testing/interactions';
import { changeOfferPrice, createRequestWithOffers, THREE_OFFERS } from '@/testing/offers';
import { renderApp, testApi } from '@/testing/renderApp';

jest.mock('expo-haptics');

async function listAcceptButtonNames() {
  const buttons = await screen.findAllByLabelText(/^Accept offer from/);
  return buttons.map(({ props }) => props.accessibilityLabel.replace('Accept offer from ', ''));
}

async function openConfirmation() {
  const scenario = await createRequestWithOffers(testApi, [{ displayName: 'Sofia Nikolaou' }]);
  await renderApp({ actor: scenario.client, path: scenario.path });
  await pressButton('Accept offer from Sofia Nikolaou');
  return { ...scenario, professional: scenario.professionals[0], offer: scenario.offers[0] };
}

describe('with four offers', () => {
  let scenario: Awaited<ReturnType<typeof createRequestWithOffers>>;

  beforeAll(async () => {
    scenario = await createRequestWithOffers(
      testApi,
      [
        ...THREE_OFFERS,
        { displayName: 'Maria Kosta', priceCents: 9000, time: '12:00', placeType: 'premises' },
      ],
      { placePreference: 'client', lat: 38.0, lng: 23.77, travelRadiusKm: 2 },
    );
  });

  function renderScreen(suffix = '') {
    return renderApp({ actor: scenario.client, path: scenario.path + suffix });
  }

  test('the cheapest offer comes first', async () => {
    await renderScreen();

    const [firstCard] = await screen.findAllByTestId('offer-card');

    expect(firstCard).toHaveTextContent(/Sofia Nikolaou/);
  });

  test('only the cheapest offer is marked', async () => {
    await renderScreen();

    const cards = await screen.findAllByTestId('offer-card');

    const markedCards = cards.filter((card) => within(card).queryByText('Lowest price'));
    expect(markedCards).toHaveLength(1);
    expect(markedCards[0]).toHaveTextContent(/Sofia Nikolaou/);
  });

  test('the Time chip sorts offers by their start', async () => {
    await renderScreen();

    fireEvent.press(await screen.findByRole('radio', { name: 'Time' }));

    expect(await listAcceptButtonNames()).toEqual([
      'Nikos Pappas',
      'Sofia Nikolaou',
      'Maria Kosta',
      'Anna Vlachou',
    ]);
  });

  describe('with a page size of 1', () => {
    const realFetch = global.fetch;

    beforeEach(() => {
      global.fetch = (input, init) =>
        input instanceof Request && input.url.includes('/offers?')
          ? realFetch(input.url.replace(/limit=\d+/, 'limit=1'), { headers: input.headers })
          : realFetch(input, init);
    });

    afterEach(() => {
      global.fetch = realFetch;
    });

    test('every page is loaded', async () => {
      await renderScreen('/compare');

      expect(await screen.findByText('3 of 4 offers')).toBeVisible();
    });
  });

  test('an offer’s menu opens its report form', async () => {
    await renderScreen();
    const [firstCard] = await screen.findAllByTestId('offer-card');
    fireEvent.press(within(firstCard).getByLabelText('More options'));

    await pressButton('Report offer');

    expect(await screen.findByText('Report this offer')).toBeOnTheScreen();
  });

  test('the picker replaces a compared offer', async () => {
    await renderScreen('/compare');
    await pressButton('Choose');
    fireEvent.press(await screen.findByRole('checkbox', { name: /Nikos/ }));
    fireEvent.press(screen.getByRole('checkbox', { name: /Maria/ }));

    await pressButton('Compare these');

    expect(await listAcceptButtonNames()).toEqual([
      'Sofia Nikolaou',
      'Anna Vlachou',
      'Maria Kosta',
    ]);
  });

  test('the picker allows no fourth offer', async () => {
    await renderScreen('/compare');

    await pressButton('Choose');

    expect(await screen.findByRole('checkbox', { name: /Maria/ })).toBeDisabled();
  });
});

describe('accepting', () => {
  test('a booking triggers the success haptic', async () => {
    await openConfirmation();

    await pressButton('Book for €40');

    await screen.findByText('You’re booked');
    expect(notificationAsync).toHaveBeenCalledWith('success');
  });

  test('a double press sends one acceptance', async () => {
    const requests = recordRequests('POST /v1/offers/*/accept');
    await openConfirmation();

    await pressTwice('Book for €40');

    await screen.findByText('You’re booked');
    expect(requests).toHaveLength(1);
  });

  test('an acceptance whose response was lost is reported as booked', async () => {
    dropResponses('POST /v1/offers/*/accept');
    await openConfirmation();

    await pressButton('Book for €40');

    expect(await screen.findByText('This offer is booked')).toBeOnTheScreen();
    expect(screen.queryByText(/We got no reply/, { hidden: true })).toBeNull();
  });

  test('a changed offer shows the old and the new price', async () => {
    const { professional, offer } = await openConfirmation();

    await changeOfferPrice(testApi, professional, offer, 9000);

    expect(await screen.findByLabelText('Price: was €40, now €90')).toBeOnTheScreen();
  });

  test('a changed offer is booked at its new price after a review', async () => {
    const { client, professional, offer } = await openConfirmation();
    await changeOfferPrice(testApi, professional, offer, 6000);
    await pressButton('Review new offer');

    await pressButton('Book for €60');

    await screen.findByText('You’re booked');
    const [appointment] = await testApi.listItems<AppointmentDetail>(client, '/v1/appointments');
    expect(appointment.priceCents).toBe(6000);
  });

  test('the dialog follows a withdrawal', async () => {
    const { professional, offer } = await openConfirmation();

    await testApi.send(professional, 'POST', `/v1/offers/${offer.id}/withdraw`);

    expect(await screen.findByText('This offer is no longer available.')).toBeOnTheScreen();
  });

  test('the dialog warns of an overlapping appointment', async () => {
    const { client, path } = await createRequestWithOffers(testApi, [{ displayName: 'Sofia' }]);
    await testApi.createAppointment(client, await testApi.createProfessional());
    await renderApp({ actor: client, path });

    await pressButton('Accept offer from Sofia');

    expect(await screen.findByText('You already have an appointment then')).toBeOnTheScreen();
  });

  test('the comparison follows a booking on another device', async () => {
    const { client, path, offers } = await createRequestWithOffers(testApi, THREE_OFFERS.slice(1));
    await renderApp({ actor: client, path: `${path}/compare` });
    await listAcceptButtonNames();

    await testApi.send(client, 'POST', `/v1/offers/${offers[0].id}/accept`, { version: 1 });

    expect(await screen.findByText(/You booked Sofia Nikolaou/)).toBeVisible();
  });

  test('an offer whose professional was booked meanwhile is rejected', async () => {
    const { professional } = await openConfirmation();
    await testApi.createAppointment(await testApi.createClient(), professional);

    await pressButton('Book for €40');

    expect(await screen.findByText(/no longer free at that time/)).toBeOnTheScreen();
  });
});
