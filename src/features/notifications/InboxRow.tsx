import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { InboxItem } from '@/api';
import { Icon, Text, TONE_STYLES } from '@/components';
import { useFormatters } from '@/i18n';
import { useAccount } from '@/store';
import { useNow } from '@/utils/useNow';

import { getKindStyle } from './kindStyles';
import { getNotificationTarget, openNotificationTarget } from './notificationTargets';

type InboxRowProps = {
  item: InboxItem;
  /** Called when an unread item is pressed. */
  onOpen: (notificationId: string) => void;
};

export const InboxRow = memo(function InboxRow({ item, onOpen }: InboxRowProps): ReactElement {
  const { t } = useTranslation('notifications');
  const { formatTimeAgo } = useFormatters();
  const now = useNow();
  const target = getNotificationTarget(item, useAccount().role);
  const isPressable = target !== null || !item.isRead;
  const { icon, tone } = getKindStyle(item.kind);
  const { background, color } = TONE_STYLES[tone];
  // Further lines identify a moderated item and give the moderator's reason.
  const [summary, ...detailLines] = item.body.split('\n');

  function openItem(): void {
    if (!item.isRead) onOpen(item.id);
    if (target) openNotificationTarget(target);
  }

  return (
    <Pressable
      role={isPressable ? 'button' : undefined}
      onPress={isPressable ? openItem : undefined}
      className={`flex-row gap-3 py-1 ${isPressable ? 'active:opacity-60' : ''}`}
    >
      <View className={`h-12 w-12 items-center justify-center rounded-xl ${background}`}>
        <Icon name={icon} size={24} color={color} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant={item.isRead ? 'bodyLarge' : 'subheading'}>{item.title}</Text>
        <Text color={item.isRead ? 'textSecondary' : 'text'}>{summary}</Text>
        {detailLines.length > 0 && (
          <View className="my-1 gap-1 border-l-2 border-outline pl-2.5">
            {detailLines.map((line, index) => (
              <Text key={index} variant="caption">
                {line}
              </Text>
            ))}
          </View>
        )}
        <Text variant="caption" color="textSecondary">
          {formatTimeAgo(item.createdAt, now)}
        </Text>
      </View>
      {!item.isRead && (
        <View
          role="img"
          aria-label={t('unread')}
          className="mt-1.5 h-2.5 w-2.5 rounded-full bg-info"
        />
      )}
    </Pressable>
  );
});
