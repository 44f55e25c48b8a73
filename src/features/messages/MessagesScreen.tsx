import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, LIVE_LIST_OPTIONS, usePagedItems } from '@/api';
import { EmptyState, ProfileButton, RowList, Screen, TabHeader } from '@/components';
import { usePartyRole } from '@/features/appointments/usePartyRole';
import { InboxButton } from '@/features/notifications/InboxButton';
import { HOME_PATHS } from '@/utils/navigation';

import { ConversationRow } from './ConversationRow';

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation('messages');
  const role = usePartyRole();
  const query = api.useListConversationPagesInfiniteQuery({}, LIVE_LIST_OPTIONS);
  const conversations = usePagedItems(query);
  return (
    <Screen
      updatedAt={query.fulfilledTimeStamp}
      header={
        <TabHeader
          title={t('title')}
          leading={role === 'professional' && <ProfileButton />}
          action={<InboxButton />}
        />
      }
    >
      <RowList
        query={query}
        items={conversations}
        renderItem={(conversation) => <ConversationRow conversation={conversation} />}
        emptyState={
          <EmptyState
            illustration="speechBubbles"
            title={t('empty.title')}
            message={t(`empty.${role}.message`)}
            action={{
              label: t(`empty.${role}.action`),
              onPress: () => router.navigate(HOME_PATHS[role]),
            }}
          />
        }
      />
    </Screen>
  );
}
