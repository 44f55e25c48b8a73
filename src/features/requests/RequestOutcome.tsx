import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClientRequest } from '@/api';
import { Button, Card, Text } from '@/components';
import { useNow } from '@/utils/useNow';

import { getDisplayStatus } from './requestStatus';
import { useOpenRequestForm } from './useOpenRequestForm';

/** The final status of a closed request, with buttons for its appointment and for duplicating it. */
export function RequestOutcome({ request }: { request: ClientRequest }): ReactElement | null {
  const { t } = useTranslation(['requests', 'common']);
  const openRequestForm = useOpenRequestForm();
  const status = getDisplayStatus(request, useNow());
  const { booking } = request;
  if (status === 'open') return null;
  return (
    <Card>
      <Text variant="bodyLarge">
        {t(`outcomes.${status}`, { name: booking?.professional.displayName })}
      </Text>
      {status !== 'booked' && request.actions.includes('duplicate') && (
        <Button
          icon="refresh"
          label={t('common:postAgain')}
          onPress={() => openRequestForm(request.id)}
        />
      )}
      {booking && (
        <Button
          variant={status === 'booked' ? 'primary' : 'secondary'}
          icon="calendar-check"
          label={t('common:viewAppointment')}
          onPress={() => router.push(`/appointments/${booking.appointmentId}`)}
        />
      )}
    </Card>
  );
}
