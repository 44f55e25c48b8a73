import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type ListRenderItem } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { motion, SCREEN_GUTTER } from '@/theme';

import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { Notice } from './Notice';
import { useBottomPadding } from './Screen';
import { CardsSkeleton } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';

type PagedQuery = {
  currentData?: unknown;
  error?: unknown;
  fulfilledTimeStamp?: number;
  isFetching: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
};

type PagedListProps<Item> = {
  query: PagedQuery;
  /** Usually `usePagedItems(query)`, possibly sorted or with section headers among the items. */
  items: Item[];
  /** Should return a memoised row, so that one changed item re-renders one row. */
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
  /** Shown after the last page. */
  footer?: ReactElement;
  skeleton?: ReactElement;
  /** Shown while the next page loads. */
  rowSkeleton?: ReactElement;
  onRefresh?: () => unknown;
};

const ENTERING_ANIMATION = FadeInDown.duration(motion.transitionDurationMs);

/** A virtualised list of an infinite query, with every loading, empty and error state. */
export function PagedList<Item extends { id: string; createdAt?: string }>({
  query,
  items,
  renderItem,
  emptyState,
  header,
  footer,
  skeleton = <CardsSkeleton />,
  rowSkeleton = <CardsSkeleton count={1} />,
  onRefresh = query.refetch,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [mountTime] = useState(Date.now);
  const listRef = useRef<FlatList<Item>>(null);
  const refreshControl = useRefreshControl(onRefresh);
  const bottomPadding = useBottomPadding();
  useScrollToTop(listRef);
  const hasFailed = query.error !== undefined && !query.isFetching;

  // FlatList calls `onEndReached` only once per content length, possibly during a refetch.
  const [itemCountAtEnd, setItemCountAtEnd] = useState<number>();
  const { hasNextPage, isFetching, fetchNextPage, fulfilledTimeStamp } = query;
  const needsNextPage = itemCountAtEnd === items.length && hasNextPage && !isFetching && !hasFailed;
  // `fetchNextPage` is ignored during a refetch. One that starts and ends between two renders
  // changes only `fulfilledTimeStamp`.
  useEffect(() => {
    if (needsNextPage) fetchNextPage();
  }, [needsNextPage, fetchNextPage, fulfilledTimeStamp]);

  const placeholder = hasFailed ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );

  const renderRow: ListRenderItem<Item> = ({ item }) => {
    const isNew = item.createdAt !== undefined && Date.parse(item.createdAt) > mountTime;
    const row = renderItem(item);
    return isNew ? <Animated.View entering={ENTERING_ANIMATION}>{row}</Animated.View> : row;
  };

  function renderFooter(): ReactElement | undefined {
    if (query.isFetchingNextPage) return rowSkeleton;
    if (!query.hasNextPage) return footer;
    if (!hasFailed) return undefined;
    return (
      <Notice tone="neutral" icon="cloud-off-outline" message={t('restNotLoaded')}>
        <Button variant="secondary" label={t('loadMore')} onPress={query.fetchNextPage} />
      </Notice>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View className="grow">{query.currentData === undefined ? placeholder : emptyState}</View>
      }
      ListFooterComponent={renderFooter()}
      onEndReached={() => setItemCountAtEnd(items.length)}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={6}
      windowSize={9}
      contentContainerStyle={{
        flexGrow: 1,
        gap: 10,
        paddingHorizontal: SCREEN_GUTTER,
        paddingTop: 12,
        paddingBottom: bottomPadding,
      }}
    />
  );
}
