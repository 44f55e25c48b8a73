import type { Tag } from '../tags';

import type { CacheRules } from './types';

function listConversationTags({ conversationId }: { conversationId: string }): Tag[] {
  return [{ type: 'Conversation', id: conversationId }, 'ConversationList'];
}

export const conversationRules: CacheRules = {
  queries: {
    getMessageHistory: (conversationId, history) => [
      { type: 'Conversation', id: conversationId },
      // Whether it is writable, and its bar, follow the request and the appointment.
      { type: 'Request', id: history?.conversation.requestId },
      { type: 'Appointment', id: history?.conversation.appointment?.id },
    ],
    listConversationPages: (_arg, data) => [
      'ConversationList',
      ...(data?.pages ?? [])
        .flatMap(({ items }) => items)
        .map(({ requestId }): Tag => ({ type: 'Request', id: requestId })),
    ],
  },
  mutations: {
    createBlock: ['Conversation', 'ConversationList'],
    deleteBlock: ['Conversation', 'ConversationList'],
    markConversationRead: listConversationTags,
    sendMessage: listConversationTags,
  },
  events: {
    'conversation:changed': listConversationTags,
    'message:new': listConversationTags,
  },
};
