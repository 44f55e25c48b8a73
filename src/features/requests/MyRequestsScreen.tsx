import { useNavigation } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { api, LIMITS, usePagedItems, useRemainingPages, type ClientRequest } from '@/api';
import {
  CardsSkeleton,
  CompactText,
  ErrorState,
  Icon,
  Logo,
  Screen,
  ScreenScrollView,
  TabHeader,
  Text,
  type ScreenQuery,
} from '@/components';
import { useStylists } from '@/features/favourites/useStylists';
import { InboxButton } from '@/features/notifications/InboxButton';
import { useAccount, useStartupQueryOptions } from '@/store';
import { applyOpacity, useColors } from '@/theme';
import { getFirstName } from '@/utils/text';
import { addDays, getToday } from '@/utils/time';
import { useNow } from '@/utils/useNow';

import { getDayPeriod } from './dayPeriod';
import { HomeSections } from './HomeSections';
import { useOpenRequestForm } from './useOpenRequestForm';

const FLOATING_BUTTON_MARGIN = 24;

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

function FloatingButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="absolute right-4 min-h-[50px] max-w-[90%] flex-row items-center gap-2 rounded-full bg-primary px-5 py-2 active:opacity-80"
      style={{
        bottom: FLOATING_BUTTON_MARGIN,
        boxShadow: `0 3px 10px ${applyOpacity(colors.scrim, 0.2)}`,
      }}
    >
      <Icon name="plus" color="onPrimary" />
      <CompactText>
        <Text variant="button" color="onPrimary" className="shrink">
          {label}
        </Text>
      </CompactText>
    </Pressable>
  );
}

/** Loads further pages while they may hold a request that is still open. */
function useRecentRequests(): ScreenQuery<ClientRequest[]> {
  const query = api.useListRequestPagesInfiniteQuery({}, useStartupQueryOptions());
  const requests = usePagedItems(query);
  const earliestDate = addDays(getToday('UTC'), -LIMITS.createRequest.maxLeadDays - 1);
  const isLastRecent = (requests.at(-1)?.createdAt ?? '') >= earliestDate;
  useRemainingPages({ ...query, hasNextPage: query.hasNextPage && isLastRecent });

  // Marking offers as seen sends no event, and a running refetch can undo its cache update.
  const navigation = useNavigation();
  const { refetch } = query;
  const hasNewOffers = requests.some(({ newOfferCount }) => newOfferCount > 0);
  useEffect(() => {
    if (hasNewOffers) return navigation.addListener('focus', () => void refetch());
  }, [hasNewOffers, navigation, refetch]);

  return { ...query, currentData: query.currentData && requests };
}

export function MyRequestsScreen(): ReactElement {
  const { t } = useTranslation('requests');
  const now = useNow();
  const openRequestForm = useOpenRequestForm();
  const query = useRecentRequests();
  const options = useStartupQueryOptions();
  const appointmentsQuery = api.useListAppointmentPagesInfiniteQuery(
    { period: 'upcoming' },
    options,
  );
  const stylistsQuery = useStylists(options);
  const nextAppointment = usePagedItems(appointmentsQuery).find(({ end }) => new Date(end) > now);
  const hasRequests = query.currentData?.length !== 0;
  const hasFailed = query.error !== undefined && !query.isFetching;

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
            hasFailed ? <ErrorState error={query.error} onRetry={refresh} /> : <CardsSkeleton />
          }
        />
        {/* Keeps the last row clear of the floating button. */}
        {hasRequests && <View className="h-11" />}
      </ScreenScrollView>
      {hasRequests && <FloatingButton label={t('post')} onPress={() => openRequestForm()} />}
    </Screen>
  );
}
