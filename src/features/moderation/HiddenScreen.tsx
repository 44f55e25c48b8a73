import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, usePagedItems } from '@/api';
import { CardsSkeleton, EmptyState, PagedList } from '@/components';

import { HiddenItemCard, SuspendedAccountCard } from './HiddenCards';
import { ModerationScreen } from './ModerationScreen';

const LIST_NAMES = ['items', 'accounts'] as const;

export function HiddenScreen(): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('items');
  const itemQuery = api.useListHiddenItemPagesInfiniteQuery();
  const accountQuery = api.useListSuspendedAccountPagesInfiniteQuery();
  const items = usePagedItems(itemQuery);
  const accounts = usePagedItems(accountQuery);
  const emptyState = (
    <EmptyState
      illustration={listName === 'items' ? 'magnifier' : 'shield'}
      title={t(`lists.${listName}.emptyTitle`)}
      message={t(`lists.${listName}.emptyMessage`)}
    />
  );

  return (
    <ModerationScreen
      title={t('common:tabs.hidden')}
      options={LIST_NAMES.map((value) => ({ value, label: t(`lists.${value}.label`) }))}
      listName={listName}
      onListChange={setListName}
      updatedAt={itemQuery.fulfilledTimeStamp}
    >
      {listName === 'items' && (
        <PagedList
          query={itemQuery}
          items={items}
          renderItem={(item) => <HiddenItemCard item={item} />}
          skeleton={<CardsSkeleton hasBody />}
          emptyState={emptyState}
        />
      )}
      {listName === 'accounts' && (
        <PagedList
          query={accountQuery}
          items={accounts.map((account) => ({ id: account.user.id, account }))}
          renderItem={({ account }) => <SuspendedAccountCard account={account} />}
          skeleton={<CardsSkeleton hasBody />}
          emptyState={emptyState}
        />
      )}
    </ModerationScreen>
  );
}
