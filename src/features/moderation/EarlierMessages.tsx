import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MessageDetail } from '@/api';
import { Text } from '@/components';
import { MessageTranscript } from '@/features/messageContent/MessageTranscript';
import { useAccount } from '@/store';

/** What preceded a reported message. Renders nothing for an empty list. */
export function EarlierMessages({ messages }: { messages: MessageDetail[] }): ReactElement | null {
  const { t } = useTranslation('messages');
  const { country } = useAccount();
  if (messages.length === 0) return null;
  return (
    <View className="gap-2">
      <Text variant="captionBold" color="textSecondary">
        {t('earlierMessages')}
      </Text>
      <MessageTranscript messages={messages} country={country} />
    </View>
  );
}
