import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ClientRequest, ReceivedOffer } from '@/api';
import { ConfirmDialog, Notice } from '@/components';
import { useFormatters } from '@/i18n';
import { MS_PER_MINUTE } from '@/utils/time';

import { BookingTerms } from './BookingTerms';
import { MismatchBadges } from './OfferBadges';
import { useOfferAcceptance } from './useOfferAcceptance';

type OfferTermsProps = { offer: ReceivedOffer; request: ClientRequest };

function OfferTerms({ offer, request }: OfferTermsProps): ReactElement {
  const { t } = useTranslation('requests');
  const { formatDistance } = useFormatters();
  const { placeType, premisesDistanceKm: distanceKm } = offer;
  const address = placeType === 'client' ? request.addressText : offer.premisesLocality;
  return (
    <View>
      <View className="mb-2 flex-row flex-wrap gap-1.5">
        <MismatchBadges offer={offer} />
      </View>
      <BookingTerms
        serviceType={request.serviceType}
        country={request.country}
        priceCents={offer.priceCents}
        start={offer.proposedStart}
        end={new Date(Date.parse(offer.proposedStart) + offer.durationMin * MS_PER_MINUTE)}
        placeType={placeType}
        address={address ?? request.locality}
        addressDetails={
          distanceKm === null
            ? null
            : t('accept.salonDistance', { distance: formatDistance(distanceKm) })
        }
      />
    </View>
  );
}

type AcceptOfferDialogProps = {
  initialOffer: ReceivedOffer;
  request: ClientRequest;
  onClose: () => void;
};

/** Mount it outside the list of offers, so that it outlives an offer that leaves the list. */
export function AcceptOfferDialog({
  initialOffer,
  request,
  onClose,
}: AcceptOfferDialogProps): ReactElement {
  const { t } = useTranslation(['requests', 'common', 'errors']);
  const { formatPrice } = useFormatters();
  const { offer, outdatedOffer, refusalCode, acceptOffer, isAccepting } = useOfferAcceptance(
    initialOffer,
    onClose,
  );

  if (refusalCode) {
    return (
      <ConfirmDialog
        title={t('accept.refusedTitle')}
        message={t(`errors:codes.${refusalCode}`)}
        confirmLabel={t('common:close')}
        hasDismissButton={false}
        onConfirm={onClose}
        onDismiss={onClose}
      />
    );
  }

  const price = formatPrice(offer.priceCents);
  const oldPrice = formatPrice((outdatedOffer ?? offer).priceCents);
  return (
    <ConfirmDialog
      title={t('accept.title')}
      message={t(`accept.sharing.${offer.placeType}`, { name: offer.professional.displayName })}
      confirmLabel={t('accept.confirm', { price })}
      isLoading={isAccepting}
      onConfirm={acceptOffer}
      onDismiss={onClose}
    >
      {outdatedOffer && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          title={price === oldPrice ? undefined : t('accept.priceChanged', { oldPrice, price })}
          message={t('errors:codes.offer_changed')}
        />
      )}
      <OfferTerms offer={offer} request={request} />
    </ConfirmDialog>
  );
}
