import { useEffect, useState } from 'react';

import { api, usePagedItems, type ConversationDetail } from '@/api';
import { useAppDispatch } from '@/store';

import { prefetchHistory, pruneHistories } from './historyCache';
import { pruneUnsentContent } from './unsentContent';

const OFFLINE_CONVERSATION_COUNT = 5;

/** Reads the list without a call: `useRecentConversations` holds the subscription. */
export function useCachedConversations(): ConversationDetail[] {
  return usePagedItems(api.endpoints.listConversationPages.useInfiniteQueryState({}));
}

export function useUnreadMessageCount(): number {
  // `selectFromResult` spares the tab navigator a render at the start and end of each refetch.
  return api.endpoints.listConversationPages.useInfiniteQueryState(
    {},
    { selectFromResult: ({ data }) => ({ count: data?.pages[0]?.unreadCount ?? 0 }) },
  ).count;
}

/** Keeps the list current on any screen, and the latest open conversations readable offline. */
export function useRecentConversations({ skip }: { skip: boolean }): void {
  const dispatch = useAppDispatch();
  const query = api.useListConversationPagesInfiniteQuery({}, { skip });
  const conversations = usePagedItems(query);
  const hasList = query.currentData !== undefined;
  const { hasNextPage } = query;
  useEffect(() => {
    if (!hasList) return;
    if (!hasNextPage) dispatch(pruneHistories(conversations));
    const openConversations = conversations.filter(({ closedReason }) => !closedReason);
    for (const conversation of openConversations.slice(0, OFFLINE_CONVERSATION_COUNT)) {
      dispatch(prefetchHistory(conversation));
    }
  }, [conversations, dispatch, hasList, hasNextPage]);

  const [mountTime] = useState(Date.now);
  const isFromServer = (query.fulfilledTimeStamp ?? 0) >= mountTime;
  useEffect(() => {
    if (isFromServer) void dispatch(pruneUnsentContent(conversations));
  }, [conversations, dispatch, isFromServer]);
}
