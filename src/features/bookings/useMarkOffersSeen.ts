import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { api, LIMITS, type ReceivedOffer } from '@/api';

/** Reports the displayed `offers` as seen. A failed report is repeated at the next visit. */
export function useMarkOffersSeen(requestId: string, offers: ReceivedOffer[]): void {
  const [markOffersSeen] = api.useMarkOffersSeenMutation();
  const isFocused = useIsFocused();
  useEffect(() => {
    const unseenOffers = offers
      .filter(({ status, isSeen }) => status === 'pending' && !isSeen)
      .map(({ id, version }) => ({ id, version }))
      .slice(0, LIMITS.SeenOffersInput.offers.maxItems);
    if (!isFocused || unseenOffers.length === 0) return;
    void markOffersSeen({ requestId, seenOffersInput: { offers: unseenOffers } });
  }, [isFocused, markOffersSeen, offers, requestId]);
}
