import { useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';

import { api, LIMITS, usePagedItems, useRemainingPages, type ClientRequest } from '@/api';
import type { ScreenQuery } from '@/components';
import { useStartupQueryOptions } from '@/store';
import { addDays, getToday } from '@/utils/time';

/** Loads further pages while they may hold a request that is still open. */
export function useRecentRequests(): ScreenQuery<ClientRequest[]> {
  const query = api.useListRequestPagesInfiniteQuery({}, useStartupQueryOptions());
  const requests = usePagedItems(query);
  const earliestDate = addDays(getToday('UTC'), -LIMITS.createRequest.maxLeadDays - 1);
  const isLastRecent = (requests.at(-1)?.createdAt ?? '') >= earliestDate;
  useRemainingPages({ ...query, hasNextPage: query.hasNextPage && isLastRecent });

  // Marking offers as seen sends no event, and a running refetch can undo its cache update.
  const navigation = useNavigation();
  const { refetch } = query;
  const hasNewOffers = requests.some(({ newOfferCount }) => newOfferCount > 0);
  const hasBlurred = useRef(false);
  useEffect(() => navigation.addListener('blur', () => (hasBlurred.current = true)), [navigation]);
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (hasNewOffers && hasBlurred.current) void refetch();
      }),
    [hasNewOffers, navigation, refetch],
  );

  return { ...query, currentData: query.currentData && requests };
}
