import { useSegments } from 'expo-router';
import { useEffect } from 'react';

import { useAdapters } from '@/adapters';
import { useAccount, useAppDispatch, useIsInForeground, useIsOnline } from '@/store';

import { markRead } from './markRead';
import { getNotificationTarget, openNotificationTarget } from './notificationTargets';
import { registerPushToken, registerTimeZone } from './pushRegistration';

/** Repeats on each return to the foreground, since permission, token and zone change outside the app. */
export function usePushRegistration(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  useEffect(() => {
    if (!isOnline || !isInForeground) return;
    void dispatch(registerPushToken());
    void dispatch(registerTimeZone());
  }, [dispatch, isInForeground, isOnline]);
}

export function useNotificationTaps(): void {
  const dispatch = useAppDispatch();
  const { notifications } = useAdapters();
  const { role } = useAccount();
  // At a cold start, the redirect to the home tab would replace a screen opened before it.
  const routeGroup = useSegments().at(0);
  const hasRedirected = routeGroup !== undefined && routeGroup !== '(auth)';
  useEffect(() => {
    if (!hasRedirected) return;
    return notifications.subscribeToTaps((data) => {
      const { notificationId } = data;
      if (typeof notificationId === 'string') {
        void dispatch(markRead({ notificationId, includesOlder: false }));
      }
      openNotificationTarget(getNotificationTarget(data, role) ?? { path: '/inbox' });
    });
  }, [dispatch, hasRedirected, notifications, role]);
}
