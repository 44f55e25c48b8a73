import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';

import type { InboxItem } from '@/api';
import { useAppDispatch, useIsOnline } from '@/store';

import { markRead } from './markRead';

type ReadTracking = { items: InboxItem[]; markOpened: (notificationId: string) => void };

/**
 * Marks `items` read on the server once they are fresh, and returns each as unread until it is
 * opened or the screen unmounts. `fetchTime` is the `fulfilledTimeStamp` of their query.
 */
export function useReadTracking(items: InboxItem[], fetchTime = 0): ReadTracking {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [mountTime] = useState(Date.now);
  // Overrides `isRead` for the items that were unread at some time since the screen mounted.
  const [readStates, setReadStates] = useState<Record<string, boolean>>({});

  const addedItems = items.filter(({ id, isRead }) => !isRead && !(id in readStates));
  if (addedItems.length > 0) {
    setReadStates({
      ...readStates,
      ...Object.fromEntries(addedItems.map(({ id }) => [id, false])),
    });
  }

  const newestUnreadId =
    fetchTime >= mountTime ? items.find((item) => !item.isRead)?.id : undefined;
  useEffect(() => {
    if (newestUnreadId && isFocused && isOnline) {
      void dispatch(markRead({ notificationId: newestUnreadId, includesOlder: true }));
    }
  }, [dispatch, isFocused, isOnline, newestUnreadId]);

  const markOpened = useCallback(
    (notificationId: string) => {
      setReadStates((current) => ({ ...current, [notificationId]: true }));
      void dispatch(markRead({ notificationId, includesOlder: false }));
    },
    [dispatch],
  );

  const trackedItems = useMemo(
    () =>
      items.map((item) => {
        const isRead = readStates[item.id] ?? item.isRead;
        return isRead === item.isRead ? item : { ...item, isRead };
      }),
    [items, readStates],
  );
  return { items: trackedItems, markOpened };
}
