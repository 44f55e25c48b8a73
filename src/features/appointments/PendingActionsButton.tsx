import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppointmentDetail } from '@/api';
import { Card, Icon, Text } from '@/components';

import { usePartyRole } from './usePartyRole';

type PendingActionsButtonProps = { appointments: AppointmentDetail[]; onShowAll: () => void };

/** Opens the only appointment that awaits a rating or completion, or calls `onShowAll` for several. */
export function PendingActionsButton({
  appointments,
  onShowAll,
}: PendingActionsButtonProps): ReactElement {
  const { t } = useTranslation('appointments');
  const role = usePartyRole();
  const count = appointments.length;
  const onlyAppointment = count === 1 ? appointments[0] : undefined;
  return (
    <Card
      accent="primary"
      onPress={() =>
        onlyAppointment ? router.push(`/appointments/${onlyAppointment.id}`) : onShowAll()
      }
      className="min-h-12 flex-row items-center gap-2.5 px-3 py-2"
    >
      <Icon name={role === 'client' ? 'star-outline' : 'check-circle-outline'} />
      <Text variant="label" className="flex-1">
        {t(`calendar.${role}.pendingCount`, { count })}
      </Text>
      <Icon name="chevron-right" color="textSecondary" />
    </Card>
  );
}
