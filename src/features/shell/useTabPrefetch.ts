import { useEffect, useState } from 'react';

import { api } from '@/api';
import { useAccount, useAppDispatch } from '@/store';

// Lets the first screen's own requests go first.
const PREFETCH_DELAY_MS = 1000;
const FETCH_ONCE = { subscribe: false, forceRefetch: true };

const { listAppointmentPages, listNotificationPages, listSentOfferPages } = api.endpoints;

/** Loads the lists of tabs that were not opened yet, so that they draw at once and open offline. */
export function useTabPrefetch(): void {
  const dispatch = useAppDispatch();
  const { role } = useAccount();
  const [hasStarted, setHasStarted] = useState(false);

  // Stays subscribed, because a new booking's address must be on the phone before it goes offline.
  listAppointmentPages.useInfiniteQuerySubscription({ period: 'upcoming' }, { skip: !hasStarted });

  useEffect(() => {
    if (role === 'moderator') return;
    const timer = setTimeout(() => {
      setHasStarted(true);
      void dispatch(listAppointmentPages.initiate({ period: 'past' }, FETCH_ONCE));
      void dispatch(listNotificationPages.initiate(undefined, FETCH_ONCE));
      if (role === 'professional') void dispatch(listSentOfferPages.initiate({}, FETCH_ONCE));
    }, PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, role]);
}
