/** Deletes the unsent messages and the draft of a conversation that is blocked or erased. */
import { getErrorCode, type ConversationDetail } from '@/api';
import type { AppThunk } from '@/store';

import { deleteMessageDraft, listDraftConversationIds } from './draftStorage';
import { refetchHistory, type HistoryResult } from './historyCache';
import { removeUnsentMessage } from './sending';

/** A block hides a conversation, or closes it as `unavailable` if its pair has booked. */
export function isBlockedOrErased({ data, error }: HistoryResult): boolean {
  if (error) return getErrorCode(error) === 'not_found';
  return data?.conversation.closedReason === 'unavailable';
}

export function deleteUnsentContent(conversationId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const message of getState().unsentMessages) {
      if (message.conversationId === conversationId) await dispatch(removeUnsentMessage(message));
    }
    await dispatch(deleteMessageDraft(conversationId));
  };
}

/** Checks with the server each conversation with unsent content that `listed` lacks or has closed. */
export function pruneUnsentContent(listed: ConversationDetail[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const conversationIds = new Set([
      ...(await dispatch(listDraftConversationIds())),
      ...getState().unsentMessages.map(({ conversationId }) => conversationId),
    ]);
    for (const { id, closedReason } of listed) {
      if (closedReason !== 'unavailable') conversationIds.delete(id);
    }
    for (const id of conversationIds) {
      const result = await dispatch(refetchHistory(id));
      if (isBlockedOrErased(result)) await dispatch(deleteUnsentContent(id));
    }
  };
}
