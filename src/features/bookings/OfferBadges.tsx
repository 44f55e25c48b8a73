import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReceivedOffer } from '@/api';
import { Badge } from '@/components';

export function hasMismatch(offer: ReceivedOffer): boolean {
  return offer.isDifferentTime || offer.isDifferentPlace || offer.exceedsTravelRadius;
}

/** A badge for each way in which the offer differs from the request, for a wrapping row. */
export function MismatchBadges({ offer }: { offer: ReceivedOffer }): ReactElement {
  const { t } = useTranslation(['requests', 'common']);
  return (
    <>
      {offer.isDifferentTime && <Badge tone="warning" label={t('common:differentTime')} />}
      {offer.isDifferentPlace && <Badge tone="warning" label={t('offer.differentPlace')} />}
      {offer.exceedsTravelRadius && <Badge tone="warning" label={t('offer.beyondRadius')} />}
    </>
  );
}

export type OfferStatusProps = {
  offer: ReceivedOffer;
  /** An offer keeps the status `accepted` after its appointment is cancelled. */
  isBookingCancelled?: boolean;
};

/** Replaces the Accept button of an offer that cannot be accepted. */
export function OfferStatusBadge({ offer, isBookingCancelled }: OfferStatusProps): ReactElement {
  const { t } = useTranslation('requests');
  if (offer.status === 'accepted') {
    return isBookingCancelled ? (
      <Badge label={t('statuses.appointmentCancelled')} />
    ) : (
      <Badge tone="success" icon="check" label={t('offer.accepted')} />
    );
  }
  return <Badge label={t(offer.status === 'pending' ? 'offer.startPassed' : 'offer.declined')} />;
}
