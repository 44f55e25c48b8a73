import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { useErrorToast, type ApiError, type ReceivedOffer } from '@/api';
import { AcceptOfferDialog } from '@/features/bookings/AcceptOfferDialog';
import { useReceivedOffers } from '@/features/bookings/useReceivedOffers';
import { useClientRequest } from '@/features/requestDetails/useClientRequest';

const OFFER_UNAVAILABLE: ApiError = { code: 'offer_unavailable', fields: {}, reason: null };

type OfferReviewProps = {
  requestId: string;
  offerId: string;
  onLoadingChange: (isLoading: boolean) => void;
  onClose: () => void;
};

/** Loads the offer's current terms, then shows the usual confirmation. Open while mounted. */
export function OfferReview({
  requestId,
  offerId,
  onLoadingChange,
  onClose,
}: OfferReviewProps): ReactElement | null {
  const showErrorToast = useErrorToast();
  const requestQuery = useClientRequest(requestId);
  const { query, offers } = useReceivedOffers(requestId);
  const [offer, setOffer] = useState<ReceivedOffer>();

  const request = requestQuery.currentData;
  const currentOffer = offers.find(({ id }) => id === offerId);
  const hasLoaded = !query.isFetching && !requestQuery.isFetching;
  if (!offer && hasLoaded && !query.isError && currentOffer) setOffer(currentOffer);

  const hasFailed = hasLoaded && (!request || (!offer && (query.isError || !query.hasNextPage)));
  const reportFailure = useEffectEvent(() => {
    showErrorToast(query.error ?? requestQuery.error ?? OFFER_UNAVAILABLE);
    onClose();
  });
  useEffect(() => {
    if (hasFailed) reportFailure();
  }, [hasFailed]);

  useEffect(() => {
    onLoadingChange(!offer);
    return () => onLoadingChange(false);
  }, [offer, onLoadingChange]);

  if (!offer || !request) return null;
  return <AcceptOfferDialog initialOffer={offer} request={request} onClose={onClose} />;
}
