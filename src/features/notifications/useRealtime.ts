import { useEffect, useState } from 'react';

import { useAdapters, useApiUrl, type LocalNotification } from '@/adapters';
import { tagsOutdated } from '@/api/invalidation';
import { openSocket } from '@/api/socket';
import { useAppDispatch, useAppSelector, useIsOnline } from '@/store';
import { socketSettled } from '@/store/session';

/** Invalidates cache tags on socket events, and shows the pushes that arrive over the socket. */
export function useRealtime(): void {
  const dispatch = useAppDispatch();
  const apiUrl = useApiUrl();
  const { notifications } = useAdapters();
  const token = useAppSelector((state) => state.session.token);
  const isOnline = useIsOnline();
  // The server's outbox delivers at least once, with the same id in every attempt.
  const [receivedPushIds] = useState(() => new Set<string>());

  useEffect(() => {
    if (!token || !isOnline) return;

    async function showPush(push: LocalNotification): Promise<void> {
      if (receivedPushIds.has(push.id)) return;
      receivedPushIds.add(push.id);
      if ((await notifications.getPermissionStatus()) !== 'granted') return;
      await notifications.showNotification(push);
    }

    return openSocket({
      apiUrl,
      token,
      onStale: (tags) => dispatch(tagsOutdated(tags)),
      onSettled: () => dispatch(socketSettled()),
      onPush: showPush,
    });
  }, [apiUrl, dispatch, isOnline, notifications, receivedPushIds, token]);
}
