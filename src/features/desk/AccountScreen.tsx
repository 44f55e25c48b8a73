import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, usePagedItems, type HistoryKind } from '@/api';
import {
  CardsSkeleton,
  FilterChips,
  Header,
  PagedList,
  QueryContent,
  Screen,
  Skeleton,
  SkeletonBlock,
  Text,
} from '@/components';

import { AccountSummary } from './AccountSummary';
import { HistoryCard } from './HistoryCard';

const HISTORY_KINDS: HistoryKind[] = [
  'appointments',
  'reports',
  'no_shows',
  'decisions',
  'lookups',
];

function AccountSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-44" />
      <SkeletonBlock className="h-24" />
      <SkeletonBlock className="h-11" />
    </Skeleton>
  );
}

export function AccountScreen(): ReactElement {
  const { t } = useTranslation('desk');
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const [kind, setKind] = useState<HistoryKind>('appointments');
  const accountQuery = api.useViewAccountQuery({ userId });
  const historyQuery = api.useListAccountHistoryPagesInfiniteQuery({ userId, kind });
  const entries = usePagedItems(historyQuery);

  return (
    <Screen
      header={<Header title={t('account.title')} />}
      updatedAt={accountQuery.fulfilledTimeStamp}
    >
      <QueryContent query={accountQuery} skeleton={<AccountSkeleton />}>
        {(account) => (
          <PagedList
            query={historyQuery}
            items={entries}
            renderItem={(entry) => <HistoryCard entry={entry} />}
            onRefresh={() => Promise.all([accountQuery.refetch(), historyQuery.refetch()])}
            header={
              <View className="gap-3">
                <AccountSummary account={account} />
                <FilterChips
                  accessibilityLabel={t('history.label')}
                  options={HISTORY_KINDS.map((value) => ({
                    value,
                    label: t(`history.${value}.label`),
                  }))}
                  value={kind}
                  onChange={setKind}
                />
              </View>
            }
            skeleton={<CardsSkeleton count={2} />}
            emptyState={
              <Text color="textSecondary" className="py-8 text-center">
                {t(`history.${kind}.empty`)}
              </Text>
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
