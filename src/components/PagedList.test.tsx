import { fireEvent, render, screen } from '@testing-library/react-native';
import { FlatList, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import '@/i18n';
import { ThemeProvider } from '@/theme';

import { PagedList } from './PagedList';

jest.mock('expo-router', () => ({ useScrollToTop: jest.fn() }));

const fetchNextPage = jest.fn();

function List({ isFetching, error }: { isFetching: boolean; error?: object }) {
  const query = {
    currentData: {},
    error,
    isFetching,
    hasNextPage: true,
    isFetchingNextPage: false,
    fetchNextPage,
    refetch: jest.fn(),
  };
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ThemeProvider appearance="light">
        <PagedList
          query={query}
          items={[{ id: '1' }]}
          renderItem={() => <View />}
          emptyState={<View />}
        />
      </ThemeProvider>
    </SafeAreaInsetsContext>
  );
}

function reachEnd() {
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
}

test('no page is requested during a refetch', () => {
  render(<List isFetching />);

  reachEnd();

  expect(fetchNextPage).not.toHaveBeenCalled();
});

test('an end that was reached during a refetch loads the next page afterwards', () => {
  render(<List isFetching />);
  reachEnd();

  screen.rerender(<List isFetching={false} />);

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

test('a list whose next page failed to load says that it is partial', () => {
  render(<List isFetching={false} error={{ code: 'unreachable', fields: {} }} />);

  expect(screen.getByText('The rest of this list hasn’t loaded yet.')).toBeVisible();
});
