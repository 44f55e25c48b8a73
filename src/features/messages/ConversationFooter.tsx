import { randomUUID } from 'expo-crypto';
import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MessageHistory } from '@/api/messageHistory';
import { Icon, ScreenFooter, Text } from '@/components';
import { usePartyRole } from '@/features/appointments/usePartyRole';
import { useLanguage } from '@/i18n';
import { useAppDispatch } from '@/store';
import type { MessageContent, UnsentMessage } from '@/store/unsentMessages';

import { Composer } from './Composer';
import { describeClosure } from './conversationText';
import { sendMessage } from './sending';

// A quick reply among this many latest messages is not offered again.
const RECENT_MESSAGE_COUNT = 5;

type ConversationFooterProps = { history: MessageHistory; unsentMessages: UnsentMessage[] };

/** The composer, or why the caller cannot write. */
export function ConversationFooter({
  history: { conversation, messages },
  unsentMessages,
}: ConversationFooterProps): ReactElement {
  const { t } = useTranslation('errors');
  const dispatch = useAppDispatch();
  const pathname = usePathname();
  const role = usePartyRole();
  const closure = describeClosure(conversation, role, useLanguage());

  function sendContent(content: MessageContent): void {
    const message = { ...content, conversationId: conversation.id, idempotencyKey: randomUUID() };
    dispatch(sendMessage(message, pathname));
  }

  const recentOwnMessages = messages
    .slice(0, RECENT_MESSAGE_COUNT)
    .filter(({ senderRole }) => senderRole === role);
  const usedReplies = [...recentOwnMessages, ...unsentMessages].map(({ quickReply }) => quickReply);
  return (
    <ScreenFooter>
      {conversation.actions.includes('send') ? (
        <Composer
          conversation={conversation}
          quickReplies={conversation.quickReplies.filter((reply) => !usedReplies.includes(reply))}
          onSend={sendContent}
        />
      ) : (
        <View className="min-h-11 flex-1 flex-row items-center justify-center gap-2">
          <Icon name={closure ? 'lock-outline' : 'timer-sand'} color="textSecondary" />
          <Text color="textSecondary" className="shrink">
            {closure ?? t('codes.unanswered_message_limit')}
          </Text>
        </View>
      )}
    </ScreenFooter>
  );
}
