import { useEffect, useState } from 'react';

import { api, useRemainingPages } from '@/api';
import { useRecentConversations } from '@/features/messages/useConversations';
import { useOfflineSchedule } from '@/features/schedule/useOfflineSchedule';
import { useAccount, useAppSelector } from '@/store';

// Counted from the socket's refetch, which reads the first screen's queries and would repeat these.
const SUBSCRIPTION_DELAY_MS = 1000;

/** A list that the first screen has read during the delay is not read again. */
function getOptions(skip: boolean): { skip: boolean; refetchOnMountOrArgChange: number } {
  return { skip, refetchOnMountOrArgChange: SUBSCRIPTION_DELAY_MS / 1000 };
}

/** Subscribes to the lists of the offline copy, so that events refetch them on any screen. */
export function useOfflineLists(): void {
  const { role } = useAccount();
  const hasSocketSettled = useAppSelector((state) => state.session.hasSocketSettled);
  const [hasStarted, setHasStarted] = useState(false);
  const skip = !hasStarted || role === 'moderator';

  useRemainingPages(
    api.useListAppointmentPagesInfiniteQuery({ period: 'upcoming' }, getOptions(skip)),
  );
  api.useListAppointmentPagesInfiniteQuery({ period: 'past' }, { skip });
  api.useListNotificationPagesInfiniteQuery(undefined, { skip });
  useRecentConversations({ skip });
  api.useListRequestPagesInfiniteQuery({}, getOptions(skip || role !== 'client'));
  api.useListSentOfferPagesInfiniteQuery({}, { skip: skip || role !== 'professional' });
  useOfflineSchedule({ skip: skip || role !== 'professional' });

  useEffect(() => {
    if (!hasSocketSettled) return;
    const timer = setTimeout(() => setHasStarted(true), SUBSCRIPTION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasSocketSettled]);
}
