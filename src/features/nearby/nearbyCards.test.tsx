import { screen } from '@testing-library/react-native';

import { freezeClock, renderComponent } from '@/testing/renderComponent';
import { BEFORE_START, buildProfessionalRequest, buildSentOffer, START } from '@/testing/responses';

import { ApproximateArea } from './ApproximateArea';
import { NearbyRequestCard } from './NearbyRequestCard';

const REQUEST_WITH_OFFER = buildProfessionalRequest({ ownOffer: buildSentOffer() });

describe('before the start of the own offer', () => {
  freezeClock(BEFORE_START);

  test('the card shows the price of the offer', () => {
    renderComponent(<NearbyRequestCard request={REQUEST_WITH_OFFER} />, 'professional');

    expect(screen.getByText('Your offer: €40')).toBeVisible();
  });

  test('the card has no Make offer button', () => {
    renderComponent(<NearbyRequestCard request={REQUEST_WITH_OFFER} />, 'professional');

    expect(screen.queryByRole('button', { name: 'Make offer' })).toBeNull();
  });
});

describe('after the start of the own offer', () => {
  freezeClock(START);

  test('the card has a button to pick a new time', () => {
    renderComponent(<NearbyRequestCard request={REQUEST_WITH_OFFER} />, 'professional');

    expect(screen.getByRole('button', { name: 'Pick a new time' })).toBeVisible();
  });
});

test('the card of a request with a schedule fit has a badge', () => {
  const request = buildProfessionalRequest({ hasScheduleFit: true });

  renderComponent(<NearbyRequestCard request={request} />, 'professional');

  expect(screen.getByText('Fits your day')).toBeVisible();
});

test.each([
  [{ returningClientName: 'Eleni P.' }, 'Returning client · Eleni P.'],
  [{ isDirect: true }, 'Only for you'],
  [{ personCount: 3 }, 'Cut · 3 people'],
])('the card of a request with %j shows "%s"', (overrides, text) => {
  const request = buildProfessionalRequest(overrides);

  renderComponent(<NearbyRequestCard request={request} />, 'professional');

  expect(screen.getByText(text)).toBeVisible();
});

test('the map shows the area without a pin', () => {
  renderComponent(<ApproximateArea request={buildProfessionalRequest()} />, 'professional');

  expect(screen.getByTestId('map')).toHaveProp('showsPin', false);
});
