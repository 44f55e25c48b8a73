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

/** Replaces the Accept button of an offer that cannot be accepted. */
export function OfferStatusBadge({ offer }: { offer: ReceivedOffer }): ReactElement {
  const { t } = useTranslation('requests');
  if (offer.status === 'accepted') {
    return <Badge tone="success" icon="check" label={t('offer.accepted')} />;
  }
  return <Badge label={t(offer.status === 'pending' ? 'offer.startPassed' : 'offer.declined')} />;
}
