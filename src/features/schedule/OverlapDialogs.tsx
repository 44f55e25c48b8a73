import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  api,
  type AppointmentDetail,
  type OverlappingOffer,
  type ScheduledAppointment,
} from '@/api';
import { Badge, Button, ConfirmDialog, Dialog, RowBody, Text } from '@/components';
import { useOpenRescheduleSheet } from '@/features/appointments/reschedule/useOpenRescheduleSheet';
import { useFormatters } from '@/i18n';

import { useSpanFormatter } from './useSpanFormatter';

type OverlapRowProps = { title: string; start: string; children: ReactNode };

function OverlapRow({ title, start, children }: OverlapRowProps): ReactElement {
  const { formatInstant } = useSpanFormatter();
  return (
    <View className="flex-row flex-wrap items-center gap-2 border-t border-outline pt-3">
      <RowBody>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {formatInstant(start)}
        </Text>
      </RowBody>
      {children}
    </View>
  );
}

type WithdrawalDialogProps = {
  offers: OverlappingOffer[];
  isLoading: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
};

/** Names the pending offers that saving a busy period withdraws. */
export function WithdrawalDialog({ offers, ...props }: WithdrawalDialogProps): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const { formatPrice } = useFormatters();
  const count = offers.length;
  return (
    <ConfirmDialog
      {...props}
      title={t('withdrawal.title', { count })}
      message={t('withdrawal.message', { count })}
      confirmLabel={t('withdrawal.confirm')}
      dismissLabel={t('common:unsavedChanges.keepEditing')}
    >
      {offers.map(({ id, serviceType, locality, start, priceCents }) => (
        <OverlapRow
          key={id}
          title={`${t(`common:services.${serviceType}`)} · ${locality}`}
          start={start}
        >
          <Text variant="label">{formatPrice(priceCents)}</Text>
        </OverlapRow>
      ))}
    </ConfirmDialog>
  );
}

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
