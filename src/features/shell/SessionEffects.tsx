import { api } from '@/api';
import {
  useNotificationTaps,
  usePushRegistration,
} from '@/features/notifications/usePushNotifications';
import { useRealtime } from '@/features/notifications/useRealtime';
import { useAccount } from '@/store';

import { useTabPrefetch } from './useTabPrefetch';

/** Runs for as long as one account is signed in. */
export function SessionEffects(): null {
  api.useGetAccountQuery();
  api.useGetUnreadCountQuery(undefined, { skip: useAccount().role === 'moderator' });
  useTabPrefetch();
  useRealtime();
  usePushRegistration();
  useNotificationTaps();
  return null;
}
