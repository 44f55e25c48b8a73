/** Keeps the cached history of each conversation current. */
import { api, type ConversationDetail, type MessageDetail } from '@/api';
import { mergeMessages, type MessageHistory } from '@/api/messageHistory';
import type { AppThunk } from '@/store';

export type HistoryResult = { data?: MessageHistory; error?: unknown };

export function addToHistory(conversationId: string, messages: MessageDetail[]): AppThunk<void> {
  return (dispatch) => {
    dispatch(
      api.util.updateQueryData('getMessageHistory', conversationId, (history) => {
        history.messages = mergeMessages(history.messages, messages);
      }),
    );
  };
}

export function refetchHistory(conversationId: string): AppThunk<Promise<HistoryResult>> {
  const options = { subscribe: false, forceRefetch: true };
  return api.endpoints.getMessageHistory.initiate(conversationId, options);
}

/** Whether `history` has every message that the list's item `conversation` knows of. */
export function isHistoryCurrent(
  history: MessageHistory | undefined,
  { lastMessage, historyVersion }: ConversationDetail,
): boolean {
  return (
    history?.conversation.historyVersion === historyVersion &&
    (history.messages[0]?.sequence ?? 0) >= (lastMessage?.sequence ?? 0)
  );
}

export function prefetchHistory(conversation: ConversationDetail): AppThunk<void> {
  return (dispatch, getState) => {
    const { data } = api.endpoints.getMessageHistory.select(conversation.id)(getState());
    if (!isHistoryCurrent(data, conversation)) void dispatch(refetchHistory(conversation.id));
  };
}

/** Refetches the copies that `allConversations` lacks. Their 404 removes them from the phone. */
export function pruneHistories(allConversations: ConversationDetail[]): AppThunk<void> {
  return (dispatch, getState) => {
    const listedIds = new Set(allConversations.map(({ id }) => id));
    for (const id of api.util.selectCachedArgsForQuery(getState(), 'getMessageHistory')) {
      const { data, isError } = api.endpoints.getMessageHistory.select(id)(getState());
      const wasListed = Boolean(data?.conversation.lastWrittenMessage);
      if (wasListed && !isError && !listedIds.has(id)) void dispatch(refetchHistory(id));
    }
  };
}
