import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type AppointmentDetail, type ScheduledAppointment } from '@/api';
import { Badge, Button, Dialog, Text } from '@/components';
import { useOpenRescheduleSheet } from '@/features/appointments/reschedule/useOpenRescheduleSheet';

import { OverlapRow } from './OverlapRow';

type MovableRowProps = {
  appointment: ScheduledAppointment;
  onMove: (appointment: AppointmentDetail) => void;
};

function MovableRow({ appointment, onMove }: MovableRowProps): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const { id, serviceType, clientName, start } = appointment;
  const { data: details, isLoading } = api.useGetAppointmentQuery({ appointmentId: id });
  const title = `${t(`common:services.${serviceType}`)} · ${clientName}`;

  function openMoveSheet(): void {
    if (details?.actions.includes('reschedule')) onMove(details);
    else router.push(`/appointments/${id}`);
  }

  return (
    <OverlapRow title={title} start={details?.start ?? start}>
      {details?.rescheduleProposal?.proposedBy === 'professional' ? (
        <Badge tone="info" label={t('move.proposed')} />
      ) : (
        <Button
          variant="tonal"
          size="small"
          label={t('move.action')}
          accessibilityLabel={`${t('move.action')}: ${title}`}
          isLoading={isLoading}
          onPress={openMoveSheet}
        />
      )}
    </OverlapRow>
  );
}

type MoveDialogProps = { appointments: ScheduledAppointment[]; onClose: () => void };

/** Offers to move each appointment that a saved busy period overlaps. */
export function MoveDialog({ appointments, onClose }: MoveDialogProps): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const openRescheduleSheet = useOpenRescheduleSheet();
  const count = appointments.length;
  return (
    <Dialog
      title={t('move.title', { count })}
      onDismiss={onClose}
      footer={<Button variant="text" label={t('common:close')} onPress={onClose} />}
    >
      <Text variant="bodyLarge" color="textSecondary">
        {t('move.message', { count })}
      </Text>
      {appointments.map((appointment) => (
        <MovableRow key={appointment.id} appointment={appointment} onMove={openRescheduleSheet} />
      ))}
    </Dialog>
  );
}
