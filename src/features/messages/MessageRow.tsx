import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Country } from '@/api';
import { Text } from '@/components';
import { LinePill } from '@/features/messageContent/LinePill';
import { MessageBubble } from '@/features/messageContent/MessageBubble';
import { useLanguage } from '@/i18n';

import { formatDayHeading } from './conversationText';
import type { MessageRowModel } from './messageRows';

type MessageRowProps = MessageRowModel & { country: Country; today: string };

export const MessageRow = memo(function MessageRow({
  message,
  isOwn,
  dayHeading,
  continuesGroup,
  footer,
  time,
  country,
  today,
}: MessageRowProps): ReactElement {
  const { t } = useTranslation('messages');
  const language = useLanguage();
  return (
    <View className={continuesGroup ? 'pt-0.5' : 'pt-2'}>
      {dayHeading && (
        <Text variant="captionBold" color="textSecondary" className="pb-2 pt-1 text-center">
          {formatDayHeading(dayHeading, today, language)}
        </Text>
      )}
      {message.line ? (
        <LinePill
          line={message.line}
          isOwn={isOwn}
          country={country}
          className="items-center py-1"
        />
      ) : (
        <MessageBubble message={message} isOwn={isOwn} continuesGroup={continuesGroup} />
      )}
      {!message.line && footer !== 'none' && (
        <Text
          variant="caption"
          color="textSecondary"
          className={`px-1 pt-0.5 ${isOwn ? 'self-end' : 'self-start'}`}
        >
          {footer === 'time' ? time : t(`status.${footer}`, { time }).trim()}
        </Text>
      )}
    </View>
  );
});
