import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OwnOffer, ProfessionalRequest } from '@/api';
import { EmptyState } from '@/components';
import { useFormatters } from '@/i18n';
import { goBack } from '@/utils/navigation';

import { useOfferLabels } from './useOfferLabels';

type RequestProps = { request: ProfessionalRequest };

function OfferAcceptedState({ offer, request }: RequestProps & { offer: OwnOffer }): ReactElement {
  const { t } = useTranslation(['offers', 'common']);
  const { formatPrice } = useFormatters();
  const { scheduleLabel, status, statusMessage } = useOfferLabels(offer, request);
  const terms = { price: formatPrice(offer.priceCents), schedule: scheduleLabel };
  return (
    <EmptyState
      illustration={status === 'accepted' ? 'partyPopper' : 'calendar'}
      title={statusMessage}
      message={t('form.accepted', terms)}
      action={{
        label: t('common:viewAppointment'),
        onPress: () => router.replace(`/appointments/${offer.appointmentId}`),
      }}
    />
  );
}

/** Replaces the offer form once the request is closed to new offers and edits. */
export function RequestClosedState({ request }: RequestProps): ReactElement {
  const { t } = useTranslation(['offers', 'common']);
  const { ownOffer, status } = request;
  if (ownOffer?.appointmentId) return <OfferAcceptedState offer={ownOffer} request={request} />;
  return (
    <EmptyState
      illustration="hourglass"
      title={t('form.closed.title')}
      message={t(`form.closed.${status === 'open' ? 'unavailable' : status}`)}
      action={{ label: t('common:goBack'), onPress: goBack }}
    />
  );
}
