import { fireEvent, screen } from '@testing-library/react-native';

import type { Statistics } from '@/api';
import { renderComponent } from '@/testing/renderComponent';

import { EarningsCard } from './EarningsCard';
import { FactorsCard } from './FactorsCard';
import { FiguresCard } from './FiguresCard';

/** The twelve months of 2026, with one appointment in each month of `centsByMonth`. */
function buildStatistics(centsByMonth: Record<number, number> = { 11: 9000, 12: 68_400 }) {
  const months = Array.from({ length: 12 }, (_, index) => ({
    month: `2026-${String(index + 1).padStart(2, '0')}`,
    earnedCents: centsByMonth[index + 1] ?? 0,
    completedCount: centsByMonth[index + 1] ? 1 : 0,
  }));
  return {
    months,
    bookedCents: 41_200,
    wonOfferCount: 18,
    decidedOfferCount: 41,
    hourlyRateCents: 3449,
    returningClientCount: 0,
  } as Statistics;
}

test.each(['€684', '1 appointment done · €412 still booked'])(
  'the earnings open on the current month with "%s"',
  (text) => {
    renderComponent(<EarningsCard statistics={buildStatistics()} />);

    expect(screen.getByText(text)).toBeVisible();
  },
);

test('a month with only bookings omits its count of zero', () => {
  renderComponent(<EarningsCard statistics={buildStatistics({})} />);

  expect(screen.getByText('€412 still booked')).toBeVisible();
});

test('pressing a bar shows its month', () => {
  renderComponent(<EarningsCard statistics={buildStatistics()} />);

  fireEvent.press(screen.getByRole('radio', { name: 'November 2026: €90' }));

  expect(screen.getByText('€90')).toBeVisible();
});

test.each([
  [12, 6],
  [4, 9],
])('with first earnings in month %i, the chart has %i bars', (month, expectedCount) => {
  renderComponent(<EarningsCard statistics={buildStatistics({ [month]: 4000 })} />);

  expect(screen.getAllByRole('radio')).toHaveLength(expectedCount);
});

test.each(['18 of 41', '€34'])('the figures show "%s"', (text) => {
  renderComponent(<FiguresCard statistics={buildStatistics()} />);

  expect(screen.getByText(text)).toBeVisible();
});

test('the share of booked offers is omitted below five decided offers', () => {
  const statistics = { ...buildStatistics(), wonOfferCount: 1, decidedOfferCount: 4 };

  renderComponent(<FiguresCard statistics={statistics} />);

  expect(screen.queryByText('1 of 4')).toBeNull();
});

test('without published answers, the factors say when they appear', () => {
  renderComponent(<FactorsCard factors={[]} />, 'professional');

  expect(screen.getByText(/after every 5 answers/)).toBeVisible();
});

test('the tip is for the most frequent factor that the profile can address', () => {
  const factors = [
    { factor: 'time', count: 5 },
    { factor: 'portfolio', count: 3 },
    { factor: 'place', count: 2 },
  ] as const;

  renderComponent(<FactorsCard factors={[...factors]} />, 'professional');

  expect(screen.getByRole('button', { name: 'Add photos to your portfolio' })).toBeVisible();
});
