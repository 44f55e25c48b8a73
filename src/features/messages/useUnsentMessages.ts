import { useEffect, useMemo } from 'react';

import type { MessageHistory } from '@/api/messageHistory';
import { useAppDispatch, useAppSelector } from '@/store';
import type { UnsentMessage } from '@/store/unsentMessages';

import { removeUnsentMessage } from './sending';

/** Returns the unsent messages, oldest first, and removes those that the history already contains. */
export function useUnsentMessages({ conversation, messages }: MessageHistory): UnsentMessage[] {
  const dispatch = useAppDispatch();
  const allUnsent = useAppSelector((state) => state.unsentMessages);
  const { stored, unsent } = useMemo(() => {
    const storedKeys = new Set(messages.map(({ idempotencyKey }) => idempotencyKey));
    const candidates = allUnsent.filter(({ conversationId }) => conversationId === conversation.id);
    return {
      stored: candidates.filter(({ idempotencyKey }) => storedKeys.has(idempotencyKey)),
      unsent: candidates.filter(({ idempotencyKey }) => !storedKeys.has(idempotencyKey)),
    };
  }, [allUnsent, conversation.id, messages]);

  useEffect(() => {
    for (const message of stored) void dispatch(removeUnsentMessage(message));
  }, [dispatch, stored]);

  return unsent;
}
