import { api } from '@/api';
import { MESSAGE_PAGE_SIZE, type MessageHistory } from '@/api/messageHistory';
import { useAppDispatch } from '@/store';

import { addToHistory } from './historyCache';

export type OlderMessages = {
  status: 'complete' | 'available' | 'loading' | 'failed';
  loadOlder: () => Promise<void>;
};

export function useOlderMessages({ conversation, messages }: MessageHistory): OlderMessages {
  const dispatch = useAppDispatch();
  const [fetchPage, { isFetching, isError }] = api.useLazyListMessagesQuery();
  const oldestSequence = messages.at(-1)?.sequence ?? 1;

  function getStatus(): OlderMessages['status'] {
    if (oldestSequence === 1) return 'complete';
    if (isFetching) return 'loading';
    return isError ? 'failed' : 'available';
  }

  async function loadOlder(): Promise<void> {
    const conversationId = conversation.id;
    const page = { conversationId, before: oldestSequence, limit: MESSAGE_PAGE_SIZE };
    const { data, error } = await fetchPage(page);
    if (data && !error) dispatch(addToHistory(conversationId, data.items));
  }

  return { status: getStatus(), loadOlder };
}
