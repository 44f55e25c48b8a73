import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';

import { api, type InboxItem } from '@/api';
import { useIsOnline } from '@/store';

/** Marks `items` read on the server, and returns them as unread for the rest of this visit. */
export function useReadTracking(items: InboxItem[]): InboxItem[] {
  const [markRead] = api.useMarkNotificationsReadMutation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [unreadIds, setUnreadIds] = useState<ReadonlySet<string>>(new Set());

  const addedIds = items
    .filter(({ id, isRead }) => !isRead && !unreadIds.has(id))
    .map(({ id }) => id);
  if (addedIds.length > 0) setUnreadIds(new Set([...unreadIds, ...addedIds]));

  // The server marks this notification and every older one.
  const notificationId = items.find((item) => !item.isRead)?.id;
  useEffect(() => {
    if (notificationId && isFocused && isOnline) {
      void markRead({ markReadInput: { notificationId } });
    }
  }, [isFocused, isOnline, markRead, notificationId]);

  return useMemo(
    () =>
      items.map((item) =>
        item.isRead && unreadIds.has(item.id) ? { ...item, isRead: false } : item,
      ),
    [items, unreadIds],
  );
}
