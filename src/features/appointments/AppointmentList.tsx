import { router } from 'expo-router';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, LIVE_LIST_OPTIONS, usePagedItems, type AppointmentPeriod } from '@/api';
import { EmptyState, FilterChips, PagedList, Screen, TabHeader } from '@/components';
import { useAccount } from '@/store';
import { HOME_PATHS } from '@/utils/navigation';
import { TIME_ZONES, toWallClock } from '@/utils/time';
import { useNow } from '@/utils/useNow';

import { getSchedule } from './appointmentText';
import { buildPastSections, buildUpcomingSections, isAwaitingAction } from './calendarSections';
import { CalendarSectionView } from './CalendarSectionView';
import { CalendarSkeleton } from './CalendarSkeleton';
import { DayStrip } from './DayStrip';
import { PendingActionsButton } from './PendingActionsButton';
import { usePartyRole } from './usePartyRole';

const PERIODS: AppointmentPeriod[] = ['upcoming', 'past'];

function CalendarEmptyState({ period }: { period: AppointmentPeriod }): ReactElement {
  const { t } = useTranslation('appointments');
  const role = usePartyRole();
  const isPast = period === 'past';
  return (
    <EmptyState
      illustration="calendar"
      title={t(isPast ? 'calendar.emptyPast' : 'calendar.emptyUpcoming')}
      message={t(isPast ? 'calendar.emptyPastMessage' : `calendar.${role}.emptyMessage`)}
      action={{
        label: t(`calendar.${role}.emptyAction`),
        onPress: () => router.navigate(HOME_PATHS[role]),
      }}
    />
  );
}

type AppointmentListProps = { initialPeriod: AppointmentPeriod; headerAction: ReactNode };

/** The Calendar tab as a list of upcoming or past appointments, by day. */
export function AppointmentList({
  initialPeriod,
  headerAction,
}: AppointmentListProps): ReactElement {
  const { t } = useTranslation(['appointments', 'common']);
  const today = toWallClock(useNow(), TIME_ZONES[useAccount().country]).date;
  const [period, setPeriod] = useState(initialPeriod);
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  // `useOfflineLists` loads the remaining pages.
  const upcomingQuery = api.useListAppointmentPagesInfiniteQuery(
    { period: 'upcoming' },
    LIVE_LIST_OPTIONS,
  );
  const pastQuery = api.useListAppointmentPagesInfiniteQuery({ period: 'past' }, LIVE_LIST_OPTIONS);
  const upcoming = usePagedItems(upcomingQuery);
  const past = usePagedItems(pastQuery);

  const bookedDates = useMemo(() => upcoming.map((item) => getSchedule(item).date), [upcoming]);
  const selectedDate = chosenDate && chosenDate >= today ? chosenDate : bookedDates.at(0);
  const isUpcoming = period === 'upcoming';
  const hasStrip = isUpcoming && selectedDate !== undefined && upcoming.length > 0;
  const query = isUpcoming ? upcomingQuery : pastQuery;
  const firstPartialDate = isUpcoming && query.hasNextPage ? bookedDates.at(-1) : undefined;
  const pending = past.filter(isAwaitingAction);
  const sections = useMemo(() => {
    if (hasStrip) return buildUpcomingSections(upcoming, selectedDate);
    return isUpcoming ? [] : buildPastSections(past, today);
  }, [hasStrip, isUpcoming, past, selectedDate, today, upcoming]);

  return (
    <Screen
      skeleton={<CalendarSkeleton />}
      header={<TabHeader title={t('common:tabs.calendar')} action={headerAction} />}
      updatedAt={query.fulfilledTimeStamp}
    >
      <View className="px-4 pt-2.5">
        <FilterChips
          accessibilityLabel={t('calendar.period')}
          options={PERIODS.map((value) => ({ value, label: t(`calendar.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      </View>
      {hasStrip && (
        <DayStrip
          today={today}
          bookedDates={bookedDates}
          selectedDate={selectedDate}
          onSelect={setChosenDate}
        />
      )}
      <PagedList
        // Remounting scrolls to the top, where the selected day is.
        key={`${period} ${chosenDate}`}
        query={query}
        items={sections}
        renderItem={(section) => (
          <CalendarSectionView section={section} firstPartialDate={firstPartialDate} />
        )}
        header={
          isUpcoming && pending.length > 0 ? (
            <PendingActionsButton appointments={pending} onShowAll={() => setPeriod('past')} />
          ) : undefined
        }
        skeleton={<CalendarSkeleton />}
        emptyState={<CalendarEmptyState period={period} />}
        onRefresh={() => Promise.all([upcomingQuery.refetch(), pastQuery.refetch()])}
      />
    </Screen>
  );
}
