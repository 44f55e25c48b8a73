import { api } from '@/api';
import {
  useNotificationTaps,
  usePushRegistration,
} from '@/features/notifications/usePushNotifications';
import { useRealtime } from '@/features/notifications/useRealtime';
import { useAccount } from '@/store';

import { useOfflineLists } from './useOfflineLists';

/** Runs for as long as one account is signed in. */
export function SessionEffects(): null {
  api.useGetAccountQuery();
  api.useGetUnreadCountQuery(undefined, { skip: useAccount().role === 'moderator' });
  useOfflineLists();
  useRealtime();
  usePushRegistration();
  useNotificationTaps();
  return null;
}
