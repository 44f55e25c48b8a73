/** Builds conversations through the HTTP API. Shared by Jest and Playwright. */
import type * as Api from '../api/generated';

import type { TestApi } from './TestApi';

export function openConversation(testApi: TestApi, actor: Api.SignedIn, requestId: string) {
  return testApi.send<Api.ConversationDetail>(actor, 'POST', '/v1/conversations', { requestId });
}

/** An open request, and the empty conversation that a professional has opened on it. */
export async function createPair(testApi: TestApi, overrides: Partial<Api.RequestInput> = {}) {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional();
  const request = await testApi.createRequest(client, overrides);
  const { id } = await openConversation(testApi, professional, request.id);
  const messagesPath = `/v1/conversations/${id}/messages`;
  return {
    client,
    professional,
    request,
    path: `/conversations/${id}`,
    send: (actor: Api.SignedIn, content: string | Api.MessageInput) =>
      testApi.send<Api.MessageDetail>(
        actor,
        'POST',
        messagesPath,
        typeof content === 'string' ? { text: content } : content,
      ),
    /** Returns the stored messages, newest first. */
    listMessages: () => testApi.listItems<Api.MessageDetail>(client, messagesPath),
  };
}
