import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, usePagedItems } from '@/api';
import { CardsSkeleton, EmptyState, Header, PagedList, Screen } from '@/components';
import { goBack } from '@/utils/navigation';

import { InboxCard } from './InboxCard';
import { PermissionNotice } from './PermissionNotice';
import { useReadTracking } from './useReadTracking';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation(['notifications', 'common']);
  const query = api.useListNotificationPagesInfiniteQuery();
  const { items, markOpened } = useReadTracking(usePagedItems(query), query.fulfilledTimeStamp);
  return (
    <Screen header={<Header title={t('inbox')} />} updatedAt={query.fulfilledTimeStamp}>
      <PagedList
        query={query}
        items={items}
        renderItem={(item) => <InboxCard item={item} onOpen={markOpened} />}
        header={<PermissionNotice placement="inbox" />}
        skeleton={<CardsSkeleton count={6} />}
        emptyState={
          <EmptyState
            illustration="bell"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('common:goBack'), variant: 'secondary', onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}
