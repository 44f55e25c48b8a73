import { router } from 'expo-router';

import type { Role } from '@/api';

export const HOME_PATHS: Record<Role, string> = {
  client: '/client/requests',
  professional: '/professional/nearby',
  moderator: '/moderator/queue',
};

/** Goes home when there is no screen to return to, as after opening a link or a notification. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
