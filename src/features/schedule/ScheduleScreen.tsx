import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, type AppointmentPeriod, type ScheduleDay } from '@/api';
import { IconButton, Screen, TabHeader } from '@/components';
import { AppointmentList } from '@/features/appointments/AppointmentList';
import { useFormatters } from '@/i18n';
import { useIsOnline } from '@/store';
import { capitalize } from '@/utils/text';
import { toWallClock } from '@/utils/time';
import { useNow } from '@/utils/useNow';

import { DayView } from './DayView';
import { openBusyPeriodForm } from './navigation';
import { DaySkeleton, StoredDay } from './StoredDay';
import { useTimeZone } from './useTimeZone';
import { getWeekArgument } from './weeks';
import { WeekStrip } from './WeekStrip';

/** The professional's Calendar tab: one day as a timeline, or the list of appointments. */
export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const { formatDate, formatPrice } = useFormatters();
  const isOnline = useIsOnline();
  const today = toWallClock(useNow(), useTimeZone()).date;
  // The period that the list opens with, or null for the timeline.
  const [listPeriod, setListPeriod] = useState<AppointmentPeriod | null>(null);
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const date = chosenDate ?? today;
  const query = api.useGetScheduleQuery(getWeekArgument(date));
  const day = query.currentData?.days.find((candidate) => candidate.date === date);
  const { refetch } = query;
  // The gaps depend on the open requests, whose events are too frequent to refetch a week for.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  function describeDay({ appointmentCount: count, totalCents, isOff }: ScheduleDay): string {
    if (count === 0) return t(isOff ? 'day.off' : 'day.noAppointments');
    return `${t('day.appointmentCount', { count })} · ${formatPrice(totalCents)}`;
  }

  const actions = (
    <View className="flex-row gap-3">
      <IconButton
        icon={listPeriod ? 'view-day-outline' : 'format-list-bulleted'}
        accessibilityLabel={t(listPeriod ? 'showTimeline' : 'showList')}
        onPress={() => setListPeriod(listPeriod ? null : 'upcoming')}
      />
      <IconButton
        variant="primary"
        icon="plus"
        accessibilityLabel={t('busyPeriod.add')}
        onPress={() => openBusyPeriodForm({ date })}
      />
    </View>
  );

  if (listPeriod) return <AppointmentList initialPeriod={listPeriod} headerAction={actions} />;
  return (
    <Screen
      skeleton={<DaySkeleton />}
      header={
        <TabHeader
          title={capitalize(formatDate(date))}
          subtitle={day ? describeDay(day) : t('common:tabs.calendar')}
          action={actions}
        />
      }
      updatedAt={query.fulfilledTimeStamp}
    >
      <WeekStrip
        today={today}
        selectedDate={date}
        days={query.currentData?.days}
        onSelect={(newDate) => setChosenDate(newDate === today ? null : newDate)}
      />
      {day ? (
        <DayView
          key={date}
          day={day}
          today={today}
          onRefresh={refetch}
          onShowPast={() => setListPeriod('past')}
        />
      ) : (
        <StoredDay date={date} hasFailed={!isOnline || query.isError} onRetry={refetch} />
      )}
    </Screen>
  );
}
