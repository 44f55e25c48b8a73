import type { ReactElement } from 'react';

import { api } from '@/api';
import {
  useNotificationTaps,
  usePushRegistration,
} from '@/features/notifications/usePushNotifications';
import { useRealtime } from '@/features/notifications/useRealtime';
import { useAccount, useStartupQueryOptions } from '@/store';

import { useOfflineLists } from './useOfflineLists';

/** A component of its own, because its hook renders again on every navigation. */
function NotificationTaps(): null {
  useNotificationTaps();
  return null;
}

/** Runs for as long as one account is signed in. */
export function SessionEffects(): ReactElement {
  const options = useStartupQueryOptions();
  api.useGetAccountQuery(undefined, options);
  api.useGetUnreadCountQuery(undefined, { ...options, skip: useAccount().role === 'moderator' });
  useOfflineLists();
  useRealtime();
  usePushRegistration();
  return <NotificationTaps />;
}
