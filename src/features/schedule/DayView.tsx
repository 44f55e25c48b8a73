import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, usePagedItems, type GapEntry, type ScheduleDay } from '@/api';
import { ActionRow, EmptyState, ScreenScrollView, Skeleton, SkeletonBlock } from '@/components';
import { isAwaitingAction } from '@/features/appointments/calendarSections';
import { PendingActionsButton } from '@/features/appointments/PendingActionsButton';

import { GapSheet } from './GapSheet';
import { openBusyPeriodForm } from './navigation';
import { NextAppointment } from './NextAppointment';
import { Timeline } from './Timeline';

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

type DayViewProps = {
  day: ScheduleDay;
  isPast: boolean;
  onRefresh: () => unknown;
  onShowPast: () => void;
};

export function DayView({ day, isPast, onRefresh, onShowPast }: DayViewProps): ReactElement {
  const { t } = useTranslation('schedule');
  const [openGap, setOpenGap] = useState<GapEntry | null>(null);
  // `useOfflineLists` loads this list.
  const pastQuery = api.endpoints.listAppointmentPages.useInfiniteQueryState({ period: 'past' });
  const pending = usePagedItems(pastQuery).filter(isAwaitingAction);

  function blockGap({ start, end }: GapEntry): void {
    setOpenGap(null);
    openBusyPeriodForm({ gapStart: start, gapEnd: end });
  }

  return (
    <ScreenScrollView onRefresh={onRefresh}>
      {pending.length > 0 && <PendingActionsButton appointments={pending} onShowAll={onShowPast} />}
      {day.appointmentCount === 0 && !isPast && <NextAppointment afterDate={day.date} />}
      {day.entries.length > 0 ? (
        <Timeline
          day={day}
          onGapPress={(gap) => (gap.requests.length > 0 ? setOpenGap(gap) : blockGap(gap))}
        />
      ) : (
        <EmptyState
          illustration="calendar"
          title={t(day.isOff ? 'day.off' : 'day.empty')}
          message={t(day.isOff ? 'day.offMessage' : 'day.emptyMessage')}
        />
      )}
      <ActionRow
        icon="clock-outline"
        label={t('hours.title')}
        onPress={() => router.push('/working-hours')}
      />
      {openGap && (
        <GapSheet
          gap={openGap}
          onBlock={() => blockGap(openGap)}
          onClose={() => setOpenGap(null)}
        />
      )}
    </ScreenScrollView>
  );
}
