import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, LIVE_LIST_OPTIONS, usePagedItems, type OfferStatus } from '@/api';
import {
  CardsSkeleton,
  EmptyState,
  FilterChips,
  PagedList,
  ProfileButton,
  Screen,
  SectionHeader,
  TabHeader,
} from '@/components';
import { InboxButton } from '@/features/notifications/InboxButton';

import { insertSectionHeaders } from './offerSections';
import { OFFER_STATUSES } from './offerStatus';
import { SentOfferCard } from './SentOfferCard';

export function MyOffersScreen(): ReactElement {
  const { t } = useTranslation('offers');
  const [status, setStatus] = useState<OfferStatus>();
  const query = api.useListSentOfferPagesInfiniteQuery({ status }, status ? {} : LIVE_LIST_OPTIONS);
  const offers = usePagedItems(query);
  const rows = useMemo(() => (status ? offers : insertSectionHeaders(offers)), [offers, status]);
  const filterOptions = [
    { value: undefined, label: t('list.all') },
    ...OFFER_STATUSES.map((value) => ({ value, label: t(`sections.${value}`) })),
  ];
  return (
    <Screen
      skeleton={<CardsSkeleton />}
      header={
        <TabHeader leading={<ProfileButton />} title={t('list.title')} action={<InboxButton />} />
      }
      updatedAt={query.fulfilledTimeStamp}
    >
      <PagedList
        query={query}
        items={rows}
        skeleton={<CardsSkeleton count={5} />}
        header={
          <FilterChips
            accessibilityLabel={t('list.filter')}
            options={filterOptions}
            value={status}
            onChange={setStatus}
          />
        }
        renderItem={(row) =>
          'sectionStatus' in row ? (
            <SectionHeader title={t(`sections.${row.sectionStatus}`)} />
          ) : (
            <SentOfferCard offer={row} />
          )
        }
        emptyState={
          <EmptyState
            illustration="tag"
            title={t(`list.emptyTitles.${status ?? 'all'}`)}
            message={t('list.emptyMessage')}
            action={{
              label: t('list.browse'),
              onPress: () => router.navigate('/professional/nearby'),
            }}
          />
        }
      />
    </Screen>
  );
}
