import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, usePagedItems } from '@/api';
import { EmptyState, Header, RowList, Screen } from '@/components';
import { goBack } from '@/utils/navigation';

import { InboxRow } from './InboxRow';
import { PermissionNotice } from './PermissionNotice';
import { useReadTracking } from './useReadTracking';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation(['notifications', 'common']);
  const query = api.useListNotificationPagesInfiniteQuery();
  const { items, markOpened } = useReadTracking(usePagedItems(query), query.fulfilledTimeStamp);
  return (
    <Screen header={<Header title={t('inbox')} />} updatedAt={query.fulfilledTimeStamp}>
      <RowList
        query={query}
        items={items}
        renderItem={(item) => <InboxRow item={item} onOpen={markOpened} />}
        header={<PermissionNotice placement="inbox" />}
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
