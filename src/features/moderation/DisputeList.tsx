import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, usePagedItems } from '@/api';
import { CardsSkeleton, EmptyState, PagedList } from '@/components';

import { DisputeCard } from './DisputeCard';

export function DisputeList({ onRefresh }: { onRefresh: () => unknown }): ReactElement {
  const { t } = useTranslation('moderation');
  const query = api.useListOpenDisputePagesInfiniteQuery();
  return (
    <PagedList
      query={query}
      items={usePagedItems(query)}
      renderItem={(dispute) => <DisputeCard dispute={dispute} />}
      onRefresh={() => Promise.all([query.refetch(), onRefresh()])}
      skeleton={<CardsSkeleton hasBody />}
      emptyState={
        <EmptyState
          illustration="check"
          title={t('lists.disputes.emptyTitle')}
          message={t('lists.disputes.emptyMessage')}
        />
      }
    />
  );
}
