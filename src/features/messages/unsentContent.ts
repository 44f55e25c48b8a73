/** Deletes the unsent messages and the draft of a conversation that is blocked or erased. */
import { getErrorCode, type ConversationDetail } from '@/api';
import type { AppThunk } from '@/store';

import { deleteMessageDraft, listDraftConversationIds } from './draftStorage';
import { refetchHistory, type HistoryResult } from './historyCache';
import { removeUnsentMessage } from './sending';

/** A block hides an unbooked conversation, so there `unavailable` has another, reversible cause. */
function isClosedByBlock({ appointment, closedReason }: ConversationDetail): boolean {
  return appointment !== null && closedReason === 'unavailable';
}

export function isBlockedOrErased({ data, error }: HistoryResult): boolean {
  if (error) return getErrorCode(error) === 'not_found';
  return data !== undefined && isClosedByBlock(data.conversation);
}

function deleteUnsentContent(conversationId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const message of getState().unsentMessages) {
      if (message.conversationId === conversationId) await dispatch(removeUnsentMessage(message));
    }
    await dispatch(deleteMessageDraft(conversationId));
  };
}

/**
 * Checks with the server each conversation with unsent content that `listed` lacks or has closed.
 * `listed` must not be the offline copy: a server without these routes also returns `not_found`.
 */
export function pruneUnsentContent(listed: ConversationDetail[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const conversationIds = new Set([
      ...(await dispatch(listDraftConversationIds())),
      ...getState().unsentMessages.map(({ conversationId }) => conversationId),
    ]);
    for (const conversation of listed) {
      if (!isClosedByBlock(conversation)) conversationIds.delete(conversation.id);
    }
    for (const id of conversationIds) {
      const result = await dispatch(refetchHistory(id));
      if (isBlockedOrErased(result)) await dispatch(deleteUnsentContent(id));
    }
  };
}
