import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Header, QueryContent, Screen, Skeleton, SkeletonBlock } from '@/components';

import { AppointmentBody } from './AppointmentBody';
import { AppointmentMenu } from './AppointmentMenu';
import { useAppointment } from './useAppointment';

function AppointmentSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-56" />
      <Card className="gap-2 p-4">
        <SkeletonBlock className="h-24" />
        <SkeletonBlock className="h-4 w-2/3" />
        <SkeletonBlock className="h-3 w-1/3" />
      </Card>
      <Card className="gap-2 p-4">
        <SkeletonBlock className="h-5 w-1/2" />
        <SkeletonBlock className="h-3 w-3/4" />
      </Card>
    </Skeleton>
  );
}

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
      <QueryContent query={query} skeleton={<AppointmentSkeleton />}>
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
