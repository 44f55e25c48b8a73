import { useEffect, useState } from 'react';

import { api, useRemainingPages } from '@/api';
import { useRecentConversations } from '@/features/messages/useConversations';
import { useOfflineSchedule } from '@/features/schedule/useOfflineSchedule';
import { useAccount } from '@/store';

// The first screen's own requests are sent before these.
const SUBSCRIPTION_DELAY_MS = 1000;

/** Subscribes to the lists of the offline copy, so that events refetch them on any screen. */
export function useOfflineLists(): void {
  const { role } = useAccount();
  const [hasStarted, setHasStarted] = useState(false);
  const skip = !hasStarted || role === 'moderator';

  useRemainingPages(api.useListAppointmentPagesInfiniteQuery({ period: 'upcoming' }, { skip }));
  api.useListAppointmentPagesInfiniteQuery({ period: 'past' }, { skip });
  api.useListNotificationPagesInfiniteQuery(undefined, { skip });
  useRecentConversations({ skip });
  api.useListRequestPagesInfiniteQuery({}, { skip: skip || role !== 'client' });
  api.useListSentOfferPagesInfiniteQuery({}, { skip: skip || role !== 'professional' });
  useOfflineSchedule({ skip: skip || role !== 'professional' });

  useEffect(() => {
    const timer = setTimeout(() => setHasStarted(true), SUBSCRIPTION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
