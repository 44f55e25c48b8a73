import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { ConversationDetail } from '@/api';
import { CountBadge, Text, useHasLargeText } from '@/components';
import { usePartyRole } from '@/features/appointments/usePartyRole';
import { LinePill } from '@/features/messageContent/LinePill';
import { summarizeMessage } from '@/features/messageContent/messageText';
import { useLanguage } from '@/i18n';
import { useAppSelector } from '@/store';
import { TIME_ZONES, toWallClock } from '@/utils/time';
import { useNow } from '@/utils/useNow';

import { ConversationImage } from './ConversationImage';
import {
  describeClosure,
  describeSubject,
  formatActivityTime,
  getPartyName,
} from './conversationText';
import { selectFailureStatus } from './sending';

type PreviewProps = { conversation: ConversationDetail; showsLines: boolean };

function Preview({ conversation, showsLines }: PreviewProps): ReactElement | null {
  const { t } = useTranslation('messages');
  const language = useLanguage();
  const role = usePartyRole();
  const failureStatus = useAppSelector((state) => selectFailureStatus(state, conversation.id));
  const { unreadCount, country } = conversation;
  const lastMessage = showsLines ? conversation.lastMessage : conversation.lastWrittenMessage;
  const closure = unreadCount === 0 && describeClosure(conversation, role, language);
  const statusText = closure || (failureStatus && t(`status.${failureStatus}`));
  if (statusText) {
    return (
      <Text color={closure ? 'textSecondary' : 'error'} numberOfLines={1} className="flex-1">
        {statusText}
      </Text>
    );
  }
  if (!lastMessage) return null;
  const isOwn = lastMessage.senderRole === role;
  if (lastMessage.line) {
    const { line } = lastMessage;
    return <LinePill line={line} isOwn={isOwn} country={country} className="flex-1 items-start" />;
  }
  const text = summarizeMessage(lastMessage, language);
  return (
    <Text variant={unreadCount > 0 ? 'label' : 'body'} numberOfLines={1} className="flex-1">
      {isOwn ? t('ownPreview', { text }) : text}
    </Text>
  );
}

type ConversationRowProps = {
  conversation: ConversationDetail;
  /** Omits what that screen already shows: the request and the offer. */
  isOnRequestScreen?: boolean;
};

export const ConversationRow = memo(function ConversationRow({
  conversation,
  isOnRequestScreen = false,
}: ConversationRowProps): ReactElement {
  const { t } = useTranslation('messages');
  const language = useLanguage();
  const role = usePartyRole();
  const { id, lastMessage, unreadCount, country } = conversation;
  const timeZone = TIME_ZONES[country];
  const today = toWallClock(useNow(), timeZone).date;
  const isUnread = unreadCount > 0;
  const hasLargeText = useHasLargeText();
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(`/conversations/${id}`)}
      className="flex-row gap-3 py-1.5 active:opacity-60"
    >
      <ConversationImage conversation={conversation} size={48} />
      <View className="flex-1 gap-0.5">
        <View className={hasLargeText ? '' : 'flex-row items-center justify-between gap-2'}>
          <Text variant="subheading" numberOfLines={hasLargeText ? 2 : 1} className="shrink">
            {getPartyName(conversation, language)}
          </Text>
          {lastMessage && (
            <Text
              variant={isUnread ? 'captionBold' : 'caption'}
              color={isUnread ? 'text' : 'textSecondary'}
            >
              {formatActivityTime(toWallClock(lastMessage.createdAt, timeZone), today, language)}
            </Text>
          )}
        </View>
        {!isOnRequestScreen && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {describeSubject(conversation, role, language)}
          </Text>
        )}
        <View className="flex-row items-center gap-2">
          <Preview conversation={conversation} showsLines={!isUnread && !isOnRequestScreen} />
          {isUnread && (
            <View role="img" aria-label={t('unreadCount', { count: unreadCount })}>
              <CountBadge variant="primary" count={unreadCount} />
            </View>
          )}
        </View>
      </View>
    </Pressable>
  );
});
