import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { InboxItem, NotificationKind } from '@/api';
import { Card, Icon, RowBody, Text, TONE_STYLES, type IconName, type Tone } from '@/components';
import { useFormatters } from '@/i18n';
import { useAccount } from '@/store';
import { useNow } from '@/utils/useNow';

import { getNotificationTarget, openNotificationTarget } from './notificationTargets';

const KIND_STYLES: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  new_request: { icon: 'map-marker-radius-outline', tone: 'info' },
  invitation: { icon: 'account-heart-outline', tone: 'success' },
  publish_prompt: { icon: 'account-group-outline', tone: 'warning' },
  rebooking_reminder: { icon: 'calendar-heart', tone: 'info' },
  request_amended: { icon: 'pencil-outline', tone: 'info' },
  request_reposted: { icon: 'refresh', tone: 'info' },
  request_expired: { icon: 'timer-sand-complete', tone: 'neutral' },
  new_message: { icon: 'message-text-outline', tone: 'info' },
  new_offer: { icon: 'tag-outline', tone: 'info' },
  offer_changed: { icon: 'tag-edit-outline', tone: 'info' },
  offer_withdrawn: { icon: 'tag-off-outline', tone: 'neutral' },
  offer_declined: { icon: 'tag-remove-outline', tone: 'neutral' },
  offer_start_passed: { icon: 'clock-alert-outline', tone: 'warning' },
  appointment_booked: { icon: 'calendar-check-outline', tone: 'success' },
  appointment_rescheduled: { icon: 'calendar-clock-outline', tone: 'success' },
  reschedule_proposed: { icon: 'calendar-clock-outline', tone: 'warning' },
  reschedule_declined: { icon: 'calendar-clock-outline', tone: 'neutral' },
  reschedule_withdrawn: { icon: 'calendar-clock-outline', tone: 'neutral' },
  reschedule_expired: { icon: 'calendar-clock-outline', tone: 'neutral' },
  dispute_opened: { icon: 'scale-balance', tone: 'warning' },
  dispute_decided: { icon: 'scale-balance', tone: 'neutral' },
  appointment_cancelled: { icon: 'calendar-remove-outline', tone: 'error' },
  appointment_address_changed: { icon: 'map-marker-alert-outline', tone: 'warning' },
  appointment_reminder: { icon: 'alarm', tone: 'info' },
  review_prompt: { icon: 'star-plus-outline', tone: 'warning' },
  new_review: { icon: 'star-outline', tone: 'warning' },
  review_reply: { icon: 'reply-outline', tone: 'info' },
  verification_approved: { icon: 'check-decagram-outline', tone: 'success' },
  verification_rejected: { icon: 'alert-decagram-outline', tone: 'error' },
  item_hidden: { icon: 'eye-off-outline', tone: 'error' },
  item_restored: { icon: 'eye-outline', tone: 'success' },
  report_resolved: { icon: 'flag-outline', tone: 'neutral' },
  account_suspended: { icon: 'account-lock-outline', tone: 'error' },
  suspension_lifted: { icon: 'account-check-outline', tone: 'success' },
  queue_alert: { icon: 'inbox-outline', tone: 'warning' },
  queue_digest: { icon: 'inbox-outline', tone: 'warning' },
};

type InboxCardProps = {
  item: InboxItem;
  /** Called when an unread item is pressed. */
  onOpen: (notificationId: string) => void;
};

export const InboxCard = memo(function InboxCard({ item, onOpen }: InboxCardProps): ReactElement {
  const { t } = useTranslation('notifications');
  const { formatTimeAgo } = useFormatters();
  const now = useNow();
  const target = getNotificationTarget(item, useAccount().role);
  const { icon, tone } = KIND_STYLES[item.kind];
  const { background, color } = TONE_STYLES[tone];
  // Further lines identify a moderated item and give the moderator's reason.
  const [summary, ...detailLines] = item.body.split('\n');

  function openItem(): void {
    if (!item.isRead) onOpen(item.id);
    if (target) openNotificationTarget(target);
  }

  return (
    <Card
      accent={item.isRead ? undefined : 'primary'}
      onPress={target || !item.isRead ? openItem : undefined}
      className="flex-row gap-3 p-3"
    >
      <View className={`h-10 w-10 items-center justify-center rounded-tile ${background}`}>
        <Icon name={icon} size={22} color={color} />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-start gap-x-2">
          <RowBody>
            <Text variant="subheading">{item.title}</Text>
          </RowBody>
          <View className="flex-row items-center gap-1.5 pt-0.5">
            <Text variant="caption" color="textSecondary">
              {formatTimeAgo(item.createdAt, now)}
            </Text>
            {!item.isRead && (
              <View role="img" aria-label={t('unread')} className="h-2 w-2 rounded-full bg-error" />
            )}
          </View>
        </View>
        <Text color="textSecondary">{summary}</Text>
        {detailLines.length > 0 && (
          <View className="mt-1.5 gap-1 rounded-tile bg-surface-variant p-2.5">
            {detailLines.map((line, index) => (
              <Text key={index} variant="caption">
                {line}
              </Text>
            ))}
          </View>
        )}
      </View>
    </Card>
  );
});
