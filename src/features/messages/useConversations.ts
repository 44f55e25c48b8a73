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

function refetchHistory(conversationId: string): AppThunk<unknown> {
  const options = { subscribe: false, forceRefetch: true };
  return api.endpoints.getMessageHistory.initiate(conversationId, options);
}

function prefetchHistory({ id, lastMessage, historyVersion }: ConversationDetail): AppThunk<void> {
  return (dispatch, getState) => {
    const { data } = api.endpoints.getMessageHistory.select(id)(getState());
    const isCurrent =
      data?.conversation.historyVersion === historyVersion &&
      (data.messages[0]?.sequence ?? 0) >= (lastMessage?.sequence ?? 0);
    if (!isCurrent) void dispatch(refetchHistory(id));
  };
}

/** Refetches the copies that `allConversations` lacks. Their 404 removes them from the phone. */
function dropErasedHistories(allConversations: ConversationDetail[]): AppThunk<void> {
  return (dispatch, getState) => {
    const listedIds = new Set(allConversations.map(({ id }) => id));
    for (const id of api.util.selectCachedArgsForQuery(getState(), 'getMessageHistory')) {
      const { data, isError } = api.endpoints.getMessageHistory.select(id)(getState());
      const wasListed = Boolean(data?.conversation.lastWrittenMessage);
      if (wasListed && !isError && !listedIds.has(id)) void dispatch(refetchHistory(id));
    }
  };
}

/** Keeps the list current on any screen, and the latest open conversations readable offline. */
export function useRecentConversations({ skip }: { skip: boolean }): void {
  const dispatch = useAppDispatch();
  const query = api.useListConversationPagesInfiniteQuery({}, { skip });
  const conversations = usePagedItems(query);
  const isComplete = query.currentData !== undefined && !query.hasNextPage;
  useEffect(() => {
    if (isComplete) dispatch(dropErasedHistories(conversations));
    const open = conversations.filter(({ closedReason }) => !closedReason);
    for (const conversation of open.slice(0, OFFLINE_CONVERSATION_COUNT)) {
      dispatch(prefetchHistory(conversation));
    }
  }, [conversations, dispatch, isComplete]);
}
