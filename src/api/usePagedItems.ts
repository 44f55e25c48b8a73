import { useEffect, useMemo } from 'react';

import type { Page } from './pagedEndpoints';

/** For a list that `useOfflineLists` keeps current: mounting refetches it only if 60 s old. */
export const LIVE_LIST_OPTIONS = { refetchOnMountOrArgChange: 60 };

/** Returns the items of every loaded page of an infinite query. */
export function usePagedItems<Item>(query: { currentData?: { pages: Page<Item>[] } }): Item[] {
  const pages = query.currentData?.pages;
  return useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
}

type PagingState = {
  hasNextPage: boolean;
  isFetching: boolean;
  isError: boolean;
  fetchNextPage: () => unknown;
};

/** Fetches the remaining pages of an infinite query, one after another. */
export function useRemainingPages({
  hasNextPage,
  isFetching,
  isError,
  fetchNextPage,
}: PagingState): void {
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [fetchNextPage, hasNextPage, isError, isFetching]);
}
