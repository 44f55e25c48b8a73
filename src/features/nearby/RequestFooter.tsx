import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfessionalRequest } from '@/api';
import { Button, IconButton, ScreenFooter } from '@/components';
import { hasStartPassed } from '@/features/offers/offerStatus';
import { useOpenOfferForm } from '@/features/offers/useOpenOfferForm';
import { openConversation } from '@/utils/navigation';
import { useNow } from '@/utils/useNow';

export function RequestFooter({ request }: { request: ProfessionalRequest }): ReactElement | null {
  const { t } = useTranslation(['offers', 'common', 'messages']);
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
  const canOffer = request.actions.includes('offer');
  if (!canOffer && !ownOffer?.actions.includes('edit')) return null;
  const editLabel = t(ownOffer && hasStartPassed(ownOffer, now) ? 'pickNewTime' : 'editAction');
  return (
    <ScreenFooter>
      <IconButton
        icon={canOffer ? 'message-question-outline' : 'message-text-outline'}
        accessibilityLabel={t(canOffer ? 'messages:actions.askFirst' : 'messages:actions.message')}
        onPress={() => openConversation({ requestId: request.id })}
      />
      <Button label={canOffer ? t('make') : editLabel} onPress={openOfferForm} className="flex-1" />
    </ScreenFooter>
  );
}
