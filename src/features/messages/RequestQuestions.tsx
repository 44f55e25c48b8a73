import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, usePagedItems, useRemainingPages } from '@/api';
import { ListGroup, SectionHeader } from '@/components';

import { ConversationRow } from './ConversationRow';

/** The open conversations about a client's request. Renders nothing when there is none. */
export const RequestQuestions = memo(function RequestQuestions({
  requestId,
}: {
  requestId: string;
}): ReactElement | null {
  const { t } = useTranslation('messages');
  const allQuery = api.endpoints.listConversationPages.useInfiniteQueryState({});
  // The Messages tab's list is always current, so a call is needed only when it is partial.
  const isPartial = allQuery.hasNextPage;
  const ownQuery = api.useListConversationPagesInfiniteQuery({ requestId }, { skip: !isPartial });
  useRemainingPages(ownQuery);
  const conversations = usePagedItems(ownQuery.currentData ? ownQuery : allQuery).filter(
    (conversation) =>
      conversation.requestId === requestId &&
      !conversation.closedReason &&
      !conversation.appointment,
  );
  if (conversations.length === 0) return null;
  return (
    <View className="gap-2">
      <SectionHeader title={t('questions')} />
      <ListGroup>
        {conversations.map((conversation) => (
          <View key={conversation.id} className="py-1.5">
            <ConversationRow conversation={conversation} isOnRequestScreen />
          </View>
        ))}
      </ListGroup>
    </View>
  );
});
