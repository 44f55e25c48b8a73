import { api, type ConversationDetail } from '@/api';
import type { MessageHistory } from '@/api/messageHistory';
import type { ScreenQuery } from '@/components';

import { isHistoryCurrent } from './historyCache';

/** `listItem` is the conversation in the cached list, if that has it. */
export function useMessageHistory(
  conversationId: string,
  listItem: ConversationDetail | undefined,
): ScreenQuery<MessageHistory> {
  const { currentData: cached } = api.endpoints.getMessageHistory.useQueryState(conversationId);
  // Opening sends a read receipt, which refetches the history in place of the call on mount.
  const isReceiptDue =
    Boolean(cached?.conversation.unreadCount) && listItem && isHistoryCurrent(cached, listItem);
  return api.useGetMessageHistoryQuery(conversationId, {
    refetchOnMountOrArgChange: !isReceiptDue,
  });
}
