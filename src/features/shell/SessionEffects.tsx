import { api } from '@/api';
import {
  useNotificationTaps,
  usePushRegistration,
} from '@/features/notifications/usePushNotifications';
import { useRealtime } from '@/features/notifications/useRealtime';

/** Runs for as long as one account is signed in. */
export function SessionEffects(): null {
  api.useGetAccountQuery();
  useRealtime();
  usePushRegistration();
  useNotificationTaps();
  return null;
}
