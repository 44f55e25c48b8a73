import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProfessionalRequest } from '@/api';
import { Button, IconButton, ScreenFooter } from '@/components';
import { hasStartPassed } from '@/features/offers/offerStatus';
import { useOpenOfferForm } from '@/features/offers/useOpenOfferForm';
import { WithdrawButton } from '@/features/offers/WithdrawButton';
import { openConversation } from '@/utils/navigation';
import { useNow } from '@/utils/useNow';

import { DeclineButton } from './DeclineButton';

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
  const canEdit = ownOffer?.actions.includes('edit');
  const openMessages = (): void => openConversation({ requestId: request.id });
  if (request.actions.includes('offer')) {
    return (
      <ScreenFooter>
        <View className="-mb-2 flex-1">
          <View className="flex-row gap-3">
            {request.actions.includes('decline') && <DeclineButton requestId={request.id} />}
            <Button label={t('make')} onPress={openOfferForm} className="shrink grow" />
          </View>
          <Button
            variant="text"
            size="small"
            icon="message-question-outline"
            label={t('messages:actions.askFirst')}
            onPress={openMessages}
          />
        </View>
      </ScreenFooter>
    );
  }
  if (!canEdit) return null;
  const editLabel = t(ownOffer && hasStartPassed(ownOffer, now) ? 'pickNewTime' : 'editAction');
  return (
    <ScreenFooter>
      <IconButton
        icon="message-text-outline"
        accessibilityLabel={t('messages:actions.message')}
        onPress={openMessages}
      />
      {ownOffer?.actions.includes('withdraw') && <WithdrawButton offerId={ownOffer.id} />}
      <Button label={editLabel} onPress={openOfferForm} className="shrink grow" />
    </ScreenFooter>
  );
}
