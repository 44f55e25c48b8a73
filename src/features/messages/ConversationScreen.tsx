import { useLocalSearchParams } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorCode } from '@/api';
import type { MessageHistory } from '@/api/messageHistory';
import { Header, QueryContent, Screen, Skeleton, SkeletonBlock } from '@/components';
import { useLanguage } from '@/i18n';

import { ConversationBar } from './ConversationBar';
import { ConversationFooter } from './ConversationFooter';
import { ConversationImage } from './ConversationImage';
import { ConversationMenu } from './ConversationMenu';
import { describeRequest, getPartyName } from './conversationText';
import { MessageList } from './MessageList';
import { useCachedConversations } from './useConversations';
import { useMessageHistory } from './useMessageHistory';
import { useReadReceipt } from './useReadReceipt';
import { useUnsentMessages } from './useUnsentMessages';

export function ConversationSkeleton(): ReactElement {
  return (
    <View className="grow justify-end">
      <Skeleton>
        <SkeletonBlock className="h-14 w-3/5" />
        <SkeletonBlock className="h-10 w-2/5 self-end" />
        <SkeletonBlock className="h-14 w-2/3" />
        <SkeletonBlock className="mt-4 h-11" />
      </Skeleton>
    </View>
  );
}

const ConversationBody = memo(function ConversationBody({
  history,
}: {
  history: MessageHistory;
}): ReactElement {
  const unsentMessages = useUnsentMessages(history);
  useReadReceipt(history);
  return (
    <>
      <ConversationBar conversation={history.conversation} />
      <MessageList history={history} unsentMessages={unsentMessages} />
      <ConversationFooter history={history} unsentMessages={unsentMessages} />
    </>
  );
});

export function ConversationView({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation('messages');
  const language = useLanguage();
  const listItem = useCachedConversations().find(({ id }) => id === conversationId);
  const query = useMessageHistory(conversationId, listItem);
  const isUnavailable = getErrorCode(query.error) === 'not_found';
  const history = isUnavailable ? undefined : query.currentData;
  const conversation = isUnavailable ? undefined : (history?.conversation ?? listItem);

  return (
    <Screen
      updatedAt={query.fulfilledTimeStamp}
      header={
        <Header
          title={conversation ? getPartyName(conversation, language) : t('title')}
          subtitle={conversation && describeRequest(conversation, language)}
          leading={conversation && <ConversationImage conversation={conversation} size={40} />}
          action={history && <ConversationMenu history={history} />}
        />
      }
    >
      <QueryContent query={query} skeleton={<ConversationSkeleton />}>
        {(data) => <ConversationBody key={conversationId} history={data} />}
      </QueryContent>
    </Screen>
  );
}

export function ConversationScreen(): ReactElement {
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  return <ConversationView conversationId={conversationId} />;
}
