import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, HeroSkeleton, QueryContent, Screen } from '@/components';

import { AppointmentBody } from './AppointmentBody';
import { AppointmentMenu } from './AppointmentMenu';
import { useAppointment } from './useAppointment';

export function AppointmentScreen(): ReactElement {
  const { t } = useTranslation('appointments');
  const { appointmentId } = useLocalSearchParams<{ appointmentId: string }>();
  const query = useAppointment(appointmentId);
  const menu = query.currentData && <AppointmentMenu appointment={query.currentData} />;
  return (
    <Screen
      header={<Header title={t('title')} action={menu} />}
      updatedAt={query.fulfilledTimeStamp}
    >
      <QueryContent query={query} skeleton={<HeroSkeleton />}>
        {(appointment) => (
          <AppointmentBody
            key={appointment.id}
            appointment={appointment}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
