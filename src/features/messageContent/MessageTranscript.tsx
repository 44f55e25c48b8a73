import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Country, MessageDetail } from '@/api';
import { Text } from '@/components';
import { useFormatters } from '@/i18n';

import { LinePill } from './LinePill';
import { MessageBubble } from './MessageBubble';

type MessageTranscriptProps = {
  /** Newest first, as the API returns them. */
  messages: MessageDetail[];
  country: Country;
};

/** A moderator's read-only view, with the professional's messages on the right. */
export function MessageTranscript({ messages, country }: MessageTranscriptProps): ReactElement {
  const { t } = useTranslation('messages');
  const { formatInstant } = useFormatters();

  function renderMessage(message: MessageDetail): ReactElement {
    const { id, line, senderRole, createdAt } = message;
    if (line) {
      return (
        <LinePill key={id} line={line} isOwn={false} country={country} className="items-center" />
      );
    }
    const isProfessional = senderRole === 'professional';
    return (
      <View key={id} className="gap-0.5">
        <Text variant="caption" color="textSecondary" className={isProfessional ? 'self-end' : ''}>
          {t(isProfessional ? 'senders.professional' : 'senders.client')} ·{' '}
          {formatInstant(createdAt, country)}
        </Text>
        <MessageBubble message={message} isOwn={isProfessional} />
      </View>
    );
  }

  return <View className="gap-2">{[...messages].reverse().map(renderMessage)}</View>;
}
