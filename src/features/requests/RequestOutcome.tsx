import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClientRequest } from '@/api';
import { Button, HeroCard, Text } from '@/components';
import { RepostButton } from '@/features/requestDetails/RepostButton';
import { useNow } from '@/utils/useNow';

import { getDisplayStatus } from './requestStatus';
import { useOpenDuplicateForm } from './formNavigation';

/** The final status of a closed request, with buttons for its appointment and for posting again. */
export function RequestOutcome({ request }: { request: ClientRequest }): ReactElement | null {
  const { t } = useTranslation(['requests', 'common', 'rebooking']);
  const openDuplicateForm = useOpenDuplicateForm(request);
  const status = getDisplayStatus(request, useNow());
  const { booking, actions } = request;
  const canRepost = actions.includes('repost');
  if (status === 'open') return null;
  return (
    <HeroCard>
      <Text variant="heading" color="onSecondary">
        {canRepost
          ? t('rebooking:repost.message')
          : t(`outcomes.${status}`, { name: booking?.professional.displayName })}
      </Text>
      {canRepost && <RepostButton requestId={request.id} />}
      {!canRepost && status !== 'booked' && actions.includes('duplicate') && (
        <Button icon="refresh" label={t('common:postAgain')} onPress={openDuplicateForm} />
      )}
      {booking && (
        <Button
          variant={status === 'booked' ? 'primary' : 'onHero'}
          icon="calendar-check"
          label={t('common:viewAppointment')}
          onPress={() => router.push(`/appointments/${booking.appointmentId}`)}
        />
      )}
    </HeroCard>
  );
}
