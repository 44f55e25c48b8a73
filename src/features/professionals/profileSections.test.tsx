import { fireEvent, screen } from '@testing-library/react-native';

import type { PublicProfile } from '@/api';
import { renderComponent } from '@/testing/renderComponent';
import { buildPublicProfile } from '@/testing/responses';

import { ProfileOverview } from './ProfileOverview';
import { ReviewsSection } from './ReviewsSection';

function renderFailedReviews() {
  const query = { error: { code: 'timeout', fields: {} }, isFetching: false, refetch: jest.fn() };
  const profile = buildPublicProfile({ ratingAvg: 5, ratingCount: 1 });
  renderComponent(<ReviewsSection profile={profile} reviews={[]} query={query} />);
  return query;
}

test.each(['Colourist for eleven years.', 'Verified'])('the overview shows "%s"', (text) => {
  renderComponent(<ProfileOverview profile={buildPublicProfile()} />);

  expect(screen.getByText(text)).toBeVisible();
});

test('reviews that failed to load show an error', () => {
  renderFailedReviews();

  expect(screen.getByText('The reviews couldn’t be loaded.')).toBeVisible();
});

test('reviews that failed to load can be refetched', () => {
  const query = renderFailedReviews();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(query.refetch).toHaveBeenCalled();
});

test('the record omits cancellations below five appointments', () => {
  const profile = buildPublicProfile({ completedCount: 3, cancelledCount: 1 });

  renderComponent(<ProfileOverview profile={profile} />);

  expect(screen.queryByText(/cancellation/)).toBeNull();
});

test.each<[Partial<PublicProfile>, string]>([
  [{ priceRecord: { keptCount: 15, answerCount: 16 } }, '15 of 16'],
  [{ spokenLanguages: ['el', 'en'] }, 'Greek, English'],
  [{ salonName: 'Studio Chalkos', premisesLocality: 'Pangrati' }, 'Studio Chalkos · Pangrati'],
  [{ returningClientCount: 6 }, 'booked again'],
  [{ completedCount: 4, cancelledCount: 1 }, '1 cancellation in 5 appointments'],
  [{ completedCount: 5, cancelledCount: 0 }, 'No cancellations in 5 appointments'],
])('the overview of %j shows "%s"', (fields, text) => {
  renderComponent(<ProfileOverview profile={buildPublicProfile(fields)} />);

  expect(screen.getByText(text)).toBeVisible();
});
