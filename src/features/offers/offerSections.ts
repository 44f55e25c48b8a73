import type { OfferStatus, SentOffer } from '@/api';

export type OfferRow = SentOffer | { id: string; sectionStatus: OfferStatus };

/** `offers` must be sorted by status. */
export function insertSectionHeaders(offers: SentOffer[]): OfferRow[] {
  return offers.flatMap((offer, index) =>
    offer.status === offers[index - 1]?.status
      ? [offer]
      : [{ id: `section-${offer.id}`, sectionStatus: offer.status }, offer],
  );
}
