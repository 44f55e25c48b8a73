import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { api } from '@/api';
import { getContiguousSequence, type MessageHistory } from '@/api/messageHistory';
import { useIsInForeground, useIsOnline } from '@/store';

/** Marks the loaded messages read while the conversation is on screen, which also cancels its push. */
export function useReadReceipt({ conversation, messages }: MessageHistory): void {
  const [markRead] = api.useMarkConversationReadMutation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const { id: conversationId, unreadCount } = conversation;
  const shouldMark = isFocused && isInForeground && isOnline && unreadCount > 0;
  const sequence = getContiguousSequence(messages);
  useEffect(() => {
    if (shouldMark) void markRead({ conversationId, body: { sequence } });
  }, [conversationId, markRead, sequence, shouldMark]);
}
