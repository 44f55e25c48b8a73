import { useEffect } from 'react';

import { api, usePagedItems, type ConversationDetail } from '@/api';
import { useAppDispatch, type AppThunk } from '@/store';

const OFFLINE_CONVERSATION_COUNT = 5;

/** Reads the list without a call: `useRecentConversations` holds the subscription. */
export function useCachedConversations(): ConversationDetail[] {
  return usePagedItems(api.endpoints.listConversationPages.useInfiniteQueryState({}));
}

export function useUnreadMessageCount(): number {
  const { data } = api.endpoints.listConversationPages.useInfiniteQueryState({});
  return data?.pages[0]?.unreadCount ?? 0;
}

function prefetchHistory({ id, lastMessage, historyVersion }: ConversationDetail): AppThunk<void> {
  return (dispatch, getState) => {
    const { data } = api.endpoints.getMessageHistory.select(id)(getState());
    const isCurrent =
      data?.conversation.historyVersion === historyVersion &&
      (data.messages[0]?.sequence ?? 0) >= (lastMessage?.sequence ?? 0);
    if (isCurrent) return;
    void dispatch(
      api.endpoints.getMessageHistory.initiate(id, { subscribe: false, forceRefetch: true }),
    );
  };
}

/** Keeps the list current on any screen, and the latest open conversations readable offline. */
export function useRecentConversations({ skip }: { skip: boolean }): void {
  const dispatch = useAppDispatch();
  const query = api.useListConversationPagesInfiniteQuery({}, { skip });
  const conversations = usePagedItems(query);
  useEffect(() => {
    const open = conversations.filter(({ closedReason }) => !closedReason);
    for (const conversation of open.slice(0, OFFLINE_CONVERSATION_COUNT)) {
      dispatch(prefetchHistory(conversation));
    }
  }, [conversations, dispatch]);
}
