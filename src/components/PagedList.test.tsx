import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList, View } from 'react-native';

import { renderComponent } from '@/testing/renderComponent';

import { PagedList } from './PagedList';

jest.mock('expo-router', () => ({ useScrollToTop: jest.fn() }));

const fetchNextPage = jest.fn();

function List(state: { isFetching: boolean; error?: object; fulfilledTimeStamp?: number }) {
  const query = {
    ...state,
    currentData: {},
    hasNextPage: true,
    isFetchingNextPage: false,
    fetchNextPage,
    refetch: jest.fn(),
  };
  return (
    <PagedList
      query={query}
      items={[{ id: '1' }]}
      renderItem={() => <View />}
      emptyState={<View />}
    />
  );
}

function reachEnd() {
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
}

test('no page is requested during a refetch', () => {
  renderComponent(<List isFetching />);

  reachEnd();

  expect(fetchNextPage).not.toHaveBeenCalled();
});

test('an end that was reached during a refetch loads the next page afterwards', () => {
  renderComponent(<List isFetching />);
  reachEnd();

  screen.rerender(<List isFetching={false} />);

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

test('the next page is requested again after a refetch that no render showed', () => {
  renderComponent(<List isFetching={false} fulfilledTimeStamp={1} />);
  reachEnd();

  screen.rerender(<List isFetching={false} fulfilledTimeStamp={2} />);

  expect(fetchNextPage).toHaveBeenCalledTimes(2);
});

test('a list whose next page failed to load says that it is partial', () => {
  renderComponent(<List isFetching={false} error={{ code: 'unreachable', fields: {} }} />);

  expect(screen.getByText('The rest of this list hasn’t loaded yet.')).toBeVisible();
});
