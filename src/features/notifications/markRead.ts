import { api, type MarkReadInput } from '@/api';
import type { AppThunk } from '@/store';

/** Marks notifications read on the server, and updates the cache without a refetch. */
export function markRead(markReadInput: Required<MarkReadInput>): AppThunk<Promise<void>> {
  const { notificationId, includesOlder } = markReadInput;
  return async (dispatch) => {
    const { data: count } = await dispatch(
      api.endpoints.markNotificationsRead.initiate({ markReadInput }),
    );
    if (!count) return;
    // At a cold start, a count that was requested before this write could arrive after it.
    await dispatch(api.util.getRunningQueryThunk('getUnreadCount', undefined));
    dispatch(api.util.updateQueryData('getUnreadCount', undefined, () => count));
    dispatch(
      api.util.updateQueryData('listNotificationPages', undefined, ({ pages }) => {
        const items = pages.flatMap((page) => page.items);
        const index = items.findIndex(({ id }) => id === notificationId);
        if (index === -1) return;
        for (const item of items.slice(index, includesOlder ? undefined : index + 1)) {
          item.isRead = true;
        }
      }),
    );
  };
}
