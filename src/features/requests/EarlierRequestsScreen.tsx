import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, usePagedItems } from '@/api';
import { CardsSkeleton, EmptyState, Header, PagedList, Screen } from '@/components';

import { RequestCard } from './RequestCard';

/** Filters the list of all requests, which is the one that the offline copy keeps current. */
export function EarlierRequestsScreen(): ReactElement {
  const { t } = useTranslation('rebooking');
  const query = api.useListRequestPagesInfiniteQuery({});
  const requests = usePagedItems(query).filter(({ status }) => status !== 'open');
  return (
    <Screen header={<Header title={t('earlier.title')} />} updatedAt={query.fulfilledTimeStamp}>
      <PagedList
        query={query}
        items={requests}
        renderItem={(request) => <RequestCard request={request} />}
        skeleton={<CardsSkeleton count={5} />}
        emptyState={
          <EmptyState
            illustration="barberPole"
            title={t('earlier.emptyTitle')}
            message={t('earlier.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
