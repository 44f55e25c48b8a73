import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfessionalRequest } from '@/api';
import { Button, ScreenFooter } from '@/components';
import { hasStartPassed } from '@/features/offers/offerStatus';
import { useOpenOfferForm } from '@/features/offers/useOpenOfferForm';
import { WithdrawButton } from '@/features/offers/WithdrawButton';
import { useNow } from '@/utils/useNow';

export function RequestFooter({ request }: { request: ProfessionalRequest }): ReactElement | null {
  const { t } = useTranslation(['offers', 'common']);
  const openOfferForm = useOpenOfferForm(request.id);
  const now = useNow();
  const { ownOffer } = request;
  if (ownOffer?.appointmentId) {
    return (
      <ScreenFooter>
        <Button
          icon="calendar-check-outline"
          label={t('common:viewAppointment')}
          onPress={() => router.push(`/appointments/${ownOffer.appointmentId}`)}
          className="flex-1"
        />
      </ScreenFooter>
    );
  }
  const canEdit = ownOffer?.actions.includes('edit');
  if (!canEdit && !request.actions.includes('offer')) return null;
  const editLabel = t(ownOffer && hasStartPassed(ownOffer, now) ? 'pickNewTime' : 'editAction');
  return (
    <ScreenFooter>
      {ownOffer?.actions.includes('withdraw') && <WithdrawButton offerId={ownOffer.id} />}
      <Button
        label={canEdit ? editLabel : t('make')}
        onPress={openOfferForm}
        className="shrink grow"
      />
    </ScreenFooter>
  );
}
