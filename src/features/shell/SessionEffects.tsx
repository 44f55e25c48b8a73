import { api } from '@/api';
import {
  useNotificationTaps,
  usePushRegistration,
} from '@/features/notifications/usePushNotifications';
import { useRealtime } from '@/features/notifications/useRealtime';
import { useAccount, useStartupQueryOptions } from '@/store';

import { useOfflineLists } from './useOfflineLists';

/** Runs for as long as one account is signed in. */
export function SessionEffects(): null {
  const options = useStartupQueryOptions();
  api.useGetAccountQuery(undefined, options);
  api.useGetUnreadCountQuery(undefined, { ...options, skip: useAccount().role === 'moderator' });
  useOfflineLists();
  useRealtime();
  usePushRegistration();
  useNotificationTaps();
  return null;
}
