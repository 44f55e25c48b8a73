import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Notice, ScreenScrollView, Skeleton, SkeletonBlock } from '@/components';
import { AppointmentRow } from '@/features/appointments/AppointmentRow';
import { getSchedule } from '@/features/appointments/appointmentText';

import { NextAppointment } from './NextAppointment';
import { useUpcomingAppointments } from './useUpcomingAppointments';

export function DaySkeleton(): ReactElement {
  return (
    <Skeleton>
      {['h-16', 'h-28', 'h-16', 'h-24'].map((height, index) => (
        <View key={index} className="flex-row gap-[18px]">
          <SkeletonBlock className="h-3 w-9" />
          <SkeletonBlock className={`flex-1 ${height}`} />
        </View>
      ))}
    </Skeleton>
  );
}

type StoredDayProps = { date: string; hasFailed: boolean; onRetry: () => void };

/** Replaces the timeline of a week that is not loaded. The offline copy has every appointment. */
export function StoredDay({ date, hasFailed, onRetry }: StoredDayProps): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const appointments = useUpcomingAppointments().filter((item) => getSchedule(item).date === date);
  return (
    <ScreenScrollView>
      {hasFailed && (
        <Notice tone="neutral" icon="cloud-off-outline" message={t('day.notStored')}>
          <Button
            variant="secondary"
            size="small"
            icon="refresh"
            label={t('common:retry')}
            onPress={onRetry}
          />
        </Notice>
      )}
      {appointments.map((appointment) => (
        <AppointmentRow key={appointment.id} appointment={appointment} />
      ))}
      {appointments.length === 0 && <NextAppointment afterDate={date} />}
      {!hasFailed && <DaySkeleton />}
    </ScreenScrollView>
  );
}
