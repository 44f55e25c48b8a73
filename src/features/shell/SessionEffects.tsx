import { api } from '@/api';
import {
  useNotificationTaps,
  usePushRegistration,
} from '@/features/notifications/usePushNotifications';
import { useRealtime } from '@/features/notifications/useRealtime';

import { useTabPrefetch } from './useTabPrefetch';

/** Runs for as long as one account is signed in. */
export function SessionEffects(): null {
  api.useGetAccountQuery();
  useTabPrefetch();
  useRealtime();
  usePushRegistration();
  useNotificationTaps();
  return null;
}
