import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, useWrite, useOnlineGuard, type AppointmentDetail } from '@/api';
import { Button, ScreenFooter, ScreenScrollView } from '@/components';
import { RatingSheet } from '@/features/reviews/RatingSheet';
import { useNow } from '@/utils/useNow';

import { AddToCalendarButton } from './AddToCalendarButton';
import { AppointmentCard } from './AppointmentCard';
import { CancelSheet } from './CancelSheet';
import { GivenReview } from './GivenReview';
import { getPhase } from './phases';

function CompleteButton({ appointmentId }: { appointmentId: string }): ReactElement {
  const { t } = useTranslation('appointments');
  const [completeAppointment] = api.useCompleteAppointmentMutation();
  const completion = useWrite({
    id: `completion:${appointmentId}`,
    label: t('complete'),
    successMessage: t('completed'),
    send: () => completeAppointment({ appointmentId }).unwrap(),
  });
  return (
    <Button
      className="flex-1"
      icon="check"
      label={t('complete')}
      isLoading={completion.isRunning}
      onPress={completion.run}
    />
  );
}

type AppointmentBodyProps = { appointment: AppointmentDetail; onRefresh: () => unknown };

export function AppointmentBody({ appointment, onRefresh }: AppointmentBodyProps): ReactElement {
  const { t } = useTranslation(['appointments', 'common', 'errors']);
  const guardOnline = useOnlineGuard();
  const [openSheet, setOpenSheet] = useState<'cancel' | 'review' | null>(null);
  const { actions, review } = appointment;
  const phase = getPhase(appointment, useNow());

  function runOnline(action: () => void): void {
    guardOnline(t('errors:codes.offline'), action);
  }

  return (
    <>
      <ScreenScrollView onRefresh={onRefresh}>
        {/* First, so that a reply's notification opens with the reply in view. */}
        {review && <GivenReview review={review} professional={appointment.professional} />}
        <AppointmentCard appointment={appointment} />
        {phase === 'scheduled' && <AddToCalendarButton appointment={appointment} />}
        {actions.includes('duplicate') && (
          <Button
            variant={actions.includes('review') ? 'secondary' : 'primary'}
            icon="refresh"
            label={t('common:postAgain')}
            onPress={() =>
              runOnline(() => router.push(`/new-request?duplicateOf=${appointment.requestId}`))
            }
          />
        )}
        {actions.includes('cancel') && (
          <Button
            variant={phase === 'ended' ? 'secondary' : 'danger'}
            label={t(phase === 'ended' ? 'cancel.afterEnd' : 'cancel.action')}
            onPress={() => runOnline(() => setOpenSheet('cancel'))}
          />
        )}
      </ScreenScrollView>
      {actions.includes('complete') && (
        <ScreenFooter>
          <CompleteButton appointmentId={appointment.id} />
        </ScreenFooter>
      )}
      {actions.includes('review') && (
        <ScreenFooter>
          <Button
            className="flex-1"
            icon="star-outline"
            label={t('rate')}
            onPress={() => runOnline(() => setOpenSheet('review'))}
          />
        </ScreenFooter>
      )}
      {openSheet === 'cancel' && (
        <CancelSheet appointment={appointment} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'review' && (
        <RatingSheet appointment={appointment} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
