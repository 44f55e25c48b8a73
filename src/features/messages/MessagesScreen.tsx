import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, LIVE_LIST_OPTIONS, usePagedItems } from '@/api';
import {
  Divider,
  EmptyState,
  PagedList,
  ProfileButton,
  Screen,
  Skeleton,
  SkeletonBlock,
  TabHeader,
} from '@/components';
import { InboxButton } from '@/features/notifications/InboxButton';
import { useAccount } from '@/store';
import { HOME_PATHS } from '@/utils/navigation';

import { ConversationRow } from './ConversationRow';

const SKELETON_ROW_COUNT = 5;

function RowsSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} className="flex-row gap-3 py-2.5">
          <SkeletonBlock className="h-12 w-12" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-2/5" />
            <SkeletonBlock className="h-3 w-3/5" />
            <SkeletonBlock className="h-3.5 w-4/5" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation('messages');
  const role = useAccount().role === 'client' ? 'client' : 'professional';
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
      <View className="flex-1 bg-surface">
        <PagedList
          query={query}
          items={conversations}
          skeleton={<RowsSkeleton />}
          renderItem={(conversation) => (
            <View className="gap-2.5">
              {conversation !== conversations[0] && <Divider />}
              <ConversationRow conversation={conversation} />
            </View>
          )}
          emptyState={
            <EmptyState
              illustration="bell"
              title={t('empty.title')}
              message={t(`empty.${role}.message`)}
              action={{
                label: t(`empty.${role}.action`),
                onPress: () => router.navigate(HOME_PATHS[role]),
              }}
            />
          }
        />
      </View>
    </Screen>
  );
}
