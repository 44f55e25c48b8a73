import { fireEvent, screen } from '@testing-library/react-native';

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
