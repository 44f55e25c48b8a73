import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClientRequest, ReceivedOffer } from '@/api';
import { ConfirmDialog } from '@/components';
import { OverlapNotice } from '@/features/appointments/OverlapNotice';
import { useFormatters } from '@/i18n';

import { OfferChanges } from './OfferChanges';
import { getOfferEnd, OfferTerms } from './OfferTerms';
import { useOfferAcceptance } from './useOfferAcceptance';

type AcceptOfferDialogProps = {
  initialOffer: ReceivedOffer;
  request: ClientRequest;
  onClose: () => void;
};

/** Mount it outside the list of offers, so that it stays mounted when its offer is removed. */
export function AcceptOfferDialog({
  initialOffer,
  request,
  onClose,
}: AcceptOfferDialogProps): ReactElement {
  const { t } = useTranslation(['requests', 'errors']);
  const { formatPrice } = useFormatters();
  const { offer, step, reviewOffer, acceptOffer, isAccepting, openBooking } = useOfferAcceptance(
    initialOffer,
    request,
    onClose,
  );
  const name = offer.professional.displayName;

  switch (step.name) {
    case 'unavailable':
      return (
        <ConfirmDialog
          title={t('accept.unavailableTitle')}
          message={t(
            step.reason ? `errors:reasons.${step.reason}` : `errors:codes.${step.errorCode}`,
          )}
          confirmLabel={t('accept.close')}
          hasDismissButton={false}
          onConfirm={onClose}
          onDismiss={onClose}
        />
      );
    case 'booked':
      return (
        <ConfirmDialog
          title={t('accept.bookedTitle')}
          message={t('accept.bookedMessage', { name })}
          confirmLabel={t('accept.viewBooking')}
          hasDismissButton={false}
          onConfirm={() => openBooking(step.appointmentId)}
          onDismiss={onClose}
        />
      );
    case 'changed':
      return (
        <ConfirmDialog
          key={step.currentOffer.version}
          title={t('accept.changedTitle')}
          message={t('accept.changedMessage', { name })}
          confirmLabel={t('accept.review')}
          onConfirm={() => reviewOffer(step.currentOffer)}
          onDismiss={onClose}
        >
          <OfferChanges oldOffer={offer} newOffer={step.currentOffer} country={request.country} />
        </ConfirmDialog>
      );
    case 'confirm':
      return (
        <ConfirmDialog
          title={t('accept.title')}
          confirmLabel={t('accept.confirm', { price: formatPrice(offer.priceCents) })}
          isLoading={isAccepting}
          onConfirm={acceptOffer}
          onDismiss={onClose}
        >
          <OverlapNotice start={new Date(offer.proposedStart)} end={getOfferEnd(offer)} />
          <OfferTerms offer={offer} request={request} />
        </ConfirmDialog>
      );
  }
}
