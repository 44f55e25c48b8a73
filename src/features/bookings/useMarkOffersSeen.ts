import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { api, LIMITS, type ReceivedOffer } from '@/api';
import { useAppDispatch, type AppThunk } from '@/store';

type OfferVersion = Pick<ReceivedOffer, 'id' | 'version'>;

/** Updates the cached lists in place of a refetch, so that the next visit reports nothing again. */
function applySeenOffers(requestId: string, seenOffers: OfferVersion[]): AppThunk<void> {
  const { selectCachedArgsForQuery, updateQueryData } = api.util;
  return (dispatch, getState) => {
    for (const arg of selectCachedArgsForQuery(getState(), 'listReceivedOfferPages')) {
      if (arg.requestId !== requestId) continue;
      dispatch(
        updateQueryData('listReceivedOfferPages', arg, ({ pages }) => {
          for (const offer of pages.flatMap(({ items }) => items)) {
            offer.isSeen ||= seenOffers.some(
              ({ id, version }) => id === offer.id && version === offer.version,
            );
          }
        }),
      );
    }
    dispatch(
      updateQueryData('listRequestPages', {}, ({ pages }) => {
        const request = pages.flatMap(({ items }) => items).find(({ id }) => id === requestId);
        if (request) request.newOfferCount = 0;
      }),
    );
  };
}

/** Reports the displayed `offers` as seen. A failed report is repeated at the next visit. */
export function useMarkOffersSeen(requestId: string, offers: ReceivedOffer[]): void {
  const dispatch = useAppDispatch();
  const [markOffersSeen] = api.useMarkOffersSeenMutation();
  const isFocused = useIsFocused();
  useEffect(() => {
    const unseenOffers = offers
      .filter(({ status, isSeen }) => status === 'pending' && !isSeen)
      .map(({ id, version }) => ({ id, version }))
      .slice(0, LIMITS.SeenOffersInput.offers.maxItems);
    if (!isFocused || unseenOffers.length === 0) return;
    void markOffersSeen({ requestId, seenOffersInput: { offers: unseenOffers } }).then(
      ({ error }) => {
        if (!error) dispatch(applySeenOffers(requestId, unseenOffers));
      },
    );
  }, [dispatch, isFocused, markOffersSeen, offers, requestId]);
}
