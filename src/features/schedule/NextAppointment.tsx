import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeader } from '@/components';
import { AppointmentRow } from '@/features/appointments/AppointmentRow';
import { getSchedule } from '@/features/appointments/appointmentText';

import { useUpcomingAppointments } from './useUpcomingAppointments';

export function NextAppointment({ afterDate }: { afterDate: string }): ReactElement | null {
  const { t } = useTranslation('schedule');
  const appointment = useUpcomingAppointments().find((item) => getSchedule(item).date > afterDate);
  if (!appointment) return null;
  return (
    <View className="gap-2">
      <SectionHeader size="small" title={t('day.nextAppointment')} />
      <AppointmentRow appointment={appointment} showsDate />
    </View>
  );
}
