import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { api, usePagedItems, type GapEntry, type ScheduleDay } from '@/api';
import { ActionRow, EmptyState, ScreenScrollView } from '@/components';
import { isAwaitingAction } from '@/features/appointments/calendarSections';
import { PendingActionsButton } from '@/features/appointments/PendingActionsButton';
import { getNow } from '@/utils/clock';

import { GapSheet } from './GapSheet';
import { openBusyPeriodForm } from './navigation';
import { NextAppointment } from './NextAppointment';
import { getNowOffset, Timeline } from './Timeline';

/** How much of the day above the current time stays in view when it opens. */
const NOW_TOP_MARGIN = 160;

type DayViewProps = {
  day: ScheduleDay;
  today: string;
  onRefresh: () => unknown;
  onShowPast: () => void;
};

export function DayView({ day, today, onRefresh, onShowPast }: DayViewProps): ReactElement {
  const { t } = useTranslation('schedule');
  const [openGap, setOpenGap] = useState<GapEntry | null>(null);
  // `useOfflineLists` loads this list.
  const pastQuery = api.endpoints.listAppointmentPages.useInfiniteQueryState({ period: 'past' });
  const pending = usePagedItems(pastQuery).filter(isAwaitingAction);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const hasScrolled = useRef(false);
  const nextAppointment = day.appointmentCount === 0 && day.date >= today && (
    <NextAppointment afterDate={day.date} />
  );

  function scrollToNow(): void {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    const y = getNowOffset(day, getNow()) - NOW_TOP_MARGIN;
    if (y > 0) scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  function blockGap({ start, end }: GapEntry): void {
    setOpenGap(null);
    openBusyPeriodForm({ gapStart: start, gapEnd: end });
  }

  return (
    <>
      {day.date === today && pending.length > 0 && (
        <View className="px-4 py-1.5">
          <PendingActionsButton appointments={pending} onShowAll={onShowPast} />
        </View>
      )}
      <ScreenScrollView ref={scrollViewRef} onRefresh={onRefresh}>
        {!day.isOff && nextAppointment}
        {day.entries.length > 0 ? (
          <View onLayout={scrollToNow}>
            <Timeline
              day={day}
              onGapPress={(gap) => (gap.requests.length > 0 ? setOpenGap(gap) : blockGap(gap))}
            />
          </View>
        ) : (
          <EmptyState
            illustration="calendar"
            title={t(day.isOff ? 'day.off' : 'day.empty')}
            message={t(day.isOff ? 'day.offMessage' : 'day.emptyMessage')}
          />
        )}
        {day.isOff && nextAppointment}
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
    </>
  );
}
