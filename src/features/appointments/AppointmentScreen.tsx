import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Header, QueryContent, Screen, Skeleton, SkeletonBlock } from '@/components';

import { AppointmentBody } from './AppointmentBody';
import { AppointmentMenu } from './AppointmentMenu';
import { useAppointment } from './useAppointment';

function AppointmentSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock className="h-9" />
        <View className="flex-row gap-2">
          <SkeletonBlock className="h-[52px] flex-1" />
          <SkeletonBlock className="h-[52px] flex-1" />
        </View>
        <SkeletonBlock className="h-28" />
        <SkeletonBlock className="h-16" />
        <SkeletonBlock className="h-11" />
      </Card>
      <SkeletonBlock className="h-[50px]" />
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
