import { router } from 'expo-router';

import type { ConversationInput, Role } from '@/api';

export const HOME_PATHS: Record<Role, string> = {
  client: '/client/requests',
  professional: '/professional/nearby',
  moderator: '/moderator/queue',
};

/** Navigates to the home route when the stack has no previous screen, as after a deep link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens the conversation about a request, and starts it if needed. A client names the professional. */
export function openConversation(params: ConversationInput): void {
  router.navigate({ pathname: '/conversations/open', params });
}
