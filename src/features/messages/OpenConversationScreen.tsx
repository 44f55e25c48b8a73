import { useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, getErrorCode, getErrorMessage } from '@/api';
import { EmptyState, ErrorState, Header, Screen, ScreenScrollView } from '@/components';
import { useIsOnline } from '@/store';
import { goBack } from '@/utils/navigation';

import { ConversationSkeleton, ConversationView } from './ConversationScreen';
import { useCachedConversations } from './useConversations';

type Pair = { requestId: string; professionalId?: string };

function PairConversation({ requestId, professionalId }: Pair): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const isOnline = useIsOnline();
  const listedId = useCachedConversations().find(
    (conversation) =>
      conversation.requestId === requestId &&
      conversation.professionalId === (professionalId ?? conversation.professionalId),
  )?.id;
  // A conversation that leaves the list, as after a block, must not be requested again.
  const [cachedId] = useState(listedId);
  // The call returns the same conversation each time, so it is a load rather than a write.
  const [sendOpening, { data, error }] = api.useOpenConversationMutation();
  const conversationId = cachedId ?? data?.id;
  const openConversation = useCallback(
    () => void sendOpening({ conversationInput: { requestId, professionalId } }),
    [professionalId, requestId, sendOpening],
  );
  // Runs again when the connection returns.
  useEffect(() => {
    if (!conversationId) openConversation();
  }, [conversationId, isOnline, openConversation]);

  if (conversationId) return <ConversationView conversationId={conversationId} />;

  function renderStatus(): ReactElement {
    if (!error) return <ConversationSkeleton />;
    if (getErrorCode(error) !== 'conversation_closed') {
      return <ErrorState error={error} onRetry={openConversation} />;
    }
    return (
      <EmptyState
        illustration="hourglass"
        title={t('notStarted.title')}
        message={getErrorMessage(error)}
        action={{ label: t('common:goBack'), onPress: goBack }}
      />
    );
  }

  return (
    <Screen header={<Header title={t('title')} />}>
      <ScreenScrollView>{renderStatus()}</ScreenScrollView>
    </Screen>
  );
}

/** Shows the conversation of a request and a professional, and starts it if needed. */
export function OpenConversationScreen(): ReactElement {
  const { requestId, professionalId } = useLocalSearchParams<Pair>();
  return (
    <PairConversation
      key={`${requestId} ${professionalId}`}
      requestId={requestId}
      professionalId={professionalId}
    />
  );
}
