import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';

import { api, type InboxItem } from '@/api';
import { useAppDispatch, useIsOnline, type AppThunk } from '@/store';

/** Marks `notificationId` and every older notification read, and updates the cache without a refetch. */
function markReadFrom(notificationId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { data: count } = await dispatch(
      api.endpoints.markNotificationsRead.initiate({ markReadInput: { notificationId } }),
    );
    if (!count) return;
    dispatch(api.util.updateQueryData('getUnreadCount', undefined, () => count));
    dispatch(
      api.util.updateQueryData('listNotificationPages', undefined, ({ pages }) => {
        const items = pages.flatMap((page) => page.items);
        const index = items.findIndex(({ id }) => id === notificationId);
        for (const item of items.slice(index)) item.isRead = true;
      }),
    );
  };
}

/**
 * Marks `items` read on the server once they are fresh, and returns them as unread for the rest of
 * this visit. `fetchTime` is the `fulfilledTimeStamp` of their query.
 */
export function useReadTracking(items: InboxItem[], fetchTime = 0): InboxItem[] {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [mountTime] = useState(Date.now);
  const [unreadIds, setUnreadIds] = useState<ReadonlySet<string>>(new Set());

  const addedIds = items
    .filter(({ id, isRead }) => !isRead && !unreadIds.has(id))
    .map(({ id }) => id);
  if (addedIds.length > 0) setUnreadIds(new Set([...unreadIds, ...addedIds]));

  const notificationId =
    fetchTime >= mountTime ? items.find((item) => !item.isRead)?.id : undefined;
  useEffect(() => {
    if (notificationId && isFocused && isOnline) void dispatch(markReadFrom(notificationId));
  }, [dispatch, isFocused, isOnline, notificationId]);

  return useMemo(
    () =>
      items.map((item) =>
        item.isRead && unreadIds.has(item.id) ? { ...item, isRead: false } : item,
      ),
    [items, unreadIds],
  );
}
