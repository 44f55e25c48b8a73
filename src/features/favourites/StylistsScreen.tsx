import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, usePagedItems } from '@/api';
import { CardsSkeleton, EmptyState, Header, PagedList, Screen } from '@/components';

import { StylistCard } from './StylistCard';

export function StylistsScreen(): ReactElement {
  const { t } = useTranslation('rebooking');
  const query = api.useListStylistPagesInfiniteQuery();
  const items = usePagedItems(query).map((stylist) => ({ id: stylist.professional.id, stylist }));
  return (
    <Screen header={<Header title={t('stylists.title')} />} updatedAt={query.fulfilledTimeStamp}>
      <PagedList
        query={query}
        items={items}
        renderItem={({ stylist }) => <StylistCard stylist={stylist} />}
        skeleton={<CardsSkeleton />}
        emptyState={
          <EmptyState
            illustration="barberPole"
            title={t('stylists.emptyTitle')}
            message={t('stylists.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
