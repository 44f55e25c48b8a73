import { useMemo } from 'react';

import type { Page } from './pagedEndpoints';

/** Returns the items of every loaded page of an infinite query. */
export function usePagedItems<Item>(query: { currentData?: { pages: Page<Item>[] } }): Item[] {
  const pages = query.currentData?.pages;
  return useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
}
