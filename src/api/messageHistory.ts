/** The loaded messages of a conversation. A refetch asks only for those that are newer. */
import type { ApiError } from './errors';
import type { ConversationDetail, MessageDetail, MessagePage } from './generated';
import { pagedApi } from './pagedEndpoints';

/** `messages` is newest first. */
export type MessageHistory = { conversation: ConversationDetail; messages: MessageDetail[] };

export const MESSAGE_PAGE_SIZE = 30;

export function mergeMessages(...lists: MessageDetail[][]): MessageDetail[] {
  const messagesBySequence = new Map(lists.flat().map((message) => [message.sequence, message]));
  return [...messagesBySequence.values()].sort((a, b) => b.sequence - a.sequence);
}

/** Returns the sequence before the first gap, which a sent message's response can leave. */
export function getContiguousSequence(messages: MessageDetail[]): number {
  let sequence = messages.at(-1)?.sequence ?? 0;
  for (const message of [...messages].reverse()) {
    if (message.sequence <= sequence + 1) sequence = message.sequence;
  }
  return sequence;
}

function readCachedHistory(state: unknown, conversationId: string): MessageHistory | undefined {
  const select = historyApi.endpoints.getMessageHistory.select(conversationId);
  return select(state as Parameters<typeof select>[0]).data;
}

export const historyApi = pagedApi.injectEndpoints({
  endpoints: (build) => ({
    getMessageHistory: build.query<MessageHistory, string>({
      async queryFn(
        conversationId,
        { getState },
        _options,
        baseQuery,
      ): Promise<{ data: MessageHistory } | { error: ApiError }> {
        const fetchNewerThan = (after: number) =>
          baseQuery({
            url: `/v1/conversations/${encodeURIComponent(conversationId)}/messages`,
            params: { after, limit: MESSAGE_PAGE_SIZE },
          });

        const cached = readCachedHistory(getState(), conversationId);
        let response = await fetchNewerThan(getContiguousSequence(cached?.messages ?? []));
        if (response.error) return { error: response.error };
        const { historyVersion } = (response.data as MessagePage).conversation;
        const isOutdated = cached && cached.conversation.historyVersion !== historyVersion;
        if (isOutdated) response = await fetchNewerThan(0);
        if (response.error) return { error: response.error };

        const { conversation, items, nextCursor } = response.data as MessagePage;
        // With a `nextCursor`, the page does not reach back to the cached messages.
        if (isOutdated || nextCursor) return { data: { conversation, messages: items } };
        // Older and sent messages can be added to the cache during the request.
        const messages = readCachedHistory(getState(), conversationId)?.messages ?? [];
        return { data: { conversation, messages: mergeMessages(messages, items) } };
      },
    }),
  }),
});
