import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, usePagedItems } from '@/api';
import { CardsSkeleton, EmptyState, Header, PagedList, Screen, Text } from '@/components';
import { goBack } from '@/utils/navigation';

import { BlockedPersonCard } from './BlockedPersonCard';

export function BlocksScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const query = api.useListBlockPagesInfiniteQuery();
  const people = usePagedItems(query);
  return (
    <Screen header={<Header title={t('blockedPeople')} />} updatedAt={query.fulfilledTimeStamp}>
      <PagedList
        query={query}
        items={people}
        renderItem={(person) => (
          <BlockedPersonCard person={person} index={people.indexOf(person)} />
        )}
        header={
          people.length > 0 ? (
            <Text color="textSecondary">{t('blocks.introduction')}</Text>
          ) : undefined
        }
        skeleton={<CardsSkeleton />}
        emptyState={
          <EmptyState
            illustration="shield"
            title={t('blocks.emptyTitle')}
            message={t('blocks.emptyMessage')}
            action={{ label: t('common:goBack'), variant: 'secondary', onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}
