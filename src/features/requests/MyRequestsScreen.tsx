import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, usePagedItems } from '@/api';
import { ErrorState, Logo, Screen, ScreenScrollView, TabHeader } from '@/components';
import { useStylists } from '@/features/favourites/useStylists';
import { InboxButton } from '@/features/notifications/InboxButton';
import { useAccount, useStartupQueryOptions } from '@/store';
import { getFirstName } from '@/utils/text';
import { useNow } from '@/utils/useNow';

import { getDayPeriod } from './dayPeriod';
import { HomeSections } from './HomeSections';
import { PostRequestButton } from './PostRequestButton';
import { HomeSkeleton } from './skeletons';
import { useRecentRequests } from './useRecentRequests';

function GreetingHeader(): ReactElement {
  const { t } = useTranslation('requests');
  const name = getFirstName(useAccount().displayName);
  const period = getDayPeriod(useNow().getHours());
  return (
    <TabHeader
      leading={<Logo />}
      title={t('title')}
      subtitle={t(`greetings.${period}`, { name })}
      action={<InboxButton />}
    />
  );
}

export function MyRequestsScreen(): ReactElement {
  const now = useNow();
  const query = useRecentRequests();
  const options = useStartupQueryOptions();
  const appointmentsQuery = api.useListAppointmentPagesInfiniteQuery(
    { period: 'upcoming' },
    options,
  );
  const stylistsQuery = useStylists(options);
  const nextAppointment = usePagedItems(appointmentsQuery).find(({ end }) => new Date(end) > now);
  const hasFailed = query.error !== undefined && !query.isFetching;
  // The first-time state and the error state have a primary button of their own.
  const showsPostButton = query.currentData ? query.currentData.length > 0 : !hasFailed;

  function refresh(): Promise<unknown> {
    return Promise.all([query.refetch(), appointmentsQuery.refetch(), stylistsQuery.refetch()]);
  }

  return (
    <Screen header={<GreetingHeader />} updatedAt={query.fulfilledTimeStamp}>
      <ScreenScrollView onRefresh={refresh}>
        <HomeSections
          requests={query.currentData}
          nextAppointment={nextAppointment}
          stylists={stylistsQuery.currentData ?? []}
          placeholder={
            hasFailed ? <ErrorState error={query.error} onRetry={refresh} /> : <HomeSkeleton />
          }
        />
        {/* Keeps the last row clear of the floating button. */}
        {showsPostButton && <View className="h-11" />}
      </ScreenScrollView>
      {showsPostButton && <PostRequestButton />}
    </Screen>
  );
}
