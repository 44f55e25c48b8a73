import { screen } from '@testing-library/react-native';

import type { MarketFigures } from '@/api';
import { freezeClock, renderComponent } from '@/testing/renderComponent';

import { TownRow } from './TownRow';
import { WaitingCard } from './WaitingCard';

const FIGURES: MarketFigures = {
  requestCount: 38,
  answeredCount: 13,
  medianFirstOfferSeconds: 840,
  bookingCount: 7,
  activeProfessionalCount: 1,
  unreachedCount: 0,
};

freezeClock('2027-01-11T12:00:00Z');

function renderTown(overrides: Partial<MarketFigures>) {
  const town = { name: 'Utrecht', country: 'NL', figures: { ...FIGURES, ...overrides } } as const;
  renderComponent(<TownRow town={town} />, 'moderator');
}

test.each<[Partial<MarketFigures>, string | RegExp]>([
  [{}, '38 requests · 1 stylist'],
  [{}, '34% got an offer · first in 14 min · 7 booked'],
  [{ answeredCount: 0, medianFirstOfferSeconds: null }, '0% got an offer · 7 booked'],
  [{ medianFirstOfferSeconds: 20 }, /first in < 1 min/],
  [{ unreachedCount: 17 }, '17 reached nobody'],
])('a town with %j shows %s', (overrides, expectedText) => {
  renderTown(overrides);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a town whose requests all reached someone has no warning', () => {
  renderTown({});

  expect(screen.queryByText(/reached nobody/)).toBeNull();
});

test.each([
  ['2027-01-11T11:59:50Z', 'Oldest for a minute'],
  ['2027-01-11T06:30:00Z', 'Oldest for 5 hours'],
  ['2027-01-09T06:30:00Z', 'Oldest for 2 days'],
  [null, 'Nothing is waiting'],
])('a queue whose oldest item is from %s shows %j', (oldestQueuedAt, expectedText) => {
  renderComponent(<WaitingCard counts={{ totalCount: 3, oldestQueuedAt }} />, 'moderator');

  expect(screen.getByText(expectedText)).toBeVisible();
});
