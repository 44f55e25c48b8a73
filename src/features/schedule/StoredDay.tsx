import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, ScreenScrollView } from '@/components';
import { AppointmentRow } from '@/features/appointments/AppointmentRow';
import { getSchedule } from '@/features/appointments/appointmentText';

import { NextAppointment, useUpcomingAppointments } from './NextAppointment';

/** Replaces the timeline of a week that is not in the offline copy, which has every appointment. */
export function StoredDay({ date }: { date: string }): ReactElement {
  const { t } = useTranslation('schedule');
  const appointments = useUpcomingAppointments().filter((item) => getSchedule(item).date === date);
  return (
    <ScreenScrollView>
      <Notice tone="neutral" icon="cloud-off-outline" message={t('day.notStored')} />
      {appointments.map((appointment) => (
        <AppointmentRow key={appointment.id} appointment={appointment} />
      ))}
      {appointments.length === 0 && <NextAppointment afterDate={date} />}
    </ScreenScrollView>
  );
}
