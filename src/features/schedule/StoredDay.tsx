import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, ScreenScrollView } from '@/components';
import { AppointmentRow } from '@/features/appointments/AppointmentRow';
import { getSchedule } from '@/features/appointments/appointmentText';

import { NextAppointment, useUpcomingAppointments } from './NextAppointment';

type StoredDayProps = { date: string; onRetry: () => void };

/** Replaces the timeline of a week that cannot be loaded. The offline copy has every appointment. */
export function StoredDay({ date, onRetry }: StoredDayProps): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const appointments = useUpcomingAppointments().filter((item) => getSchedule(item).date === date);
  return (
    <ScreenScrollView>
      <Notice tone="neutral" icon="cloud-off-outline" message={t('day.notStored')}>
        <Button
          variant="secondary"
          size="small"
          icon="refresh"
          label={t('common:retry')}
          onPress={onRetry}
        />
      </Notice>
      {appointments.map((appointment) => (
        <AppointmentRow key={appointment.id} appointment={appointment} />
      ))}
      {appointments.length === 0 && <NextAppointment afterDate={date} />}
    </ScreenScrollView>
  );
}
