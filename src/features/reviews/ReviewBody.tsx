import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PublicReview } from '@/api';
import { Button, OverflowMenu, Text, useOpenSheet } from '@/components';
import { useOpenReportSheet } from '@/features/moderation/useOpenReportSheet';
import { useFormatters } from '@/i18n';
import { useAccount } from '@/store';
import { TIME_ZONES, toWallClock } from '@/utils/time';

import { ReplySheet } from './ReplySheet';
import { ReplyTile } from './ReplyTile';
import { Stars } from './Stars';

export const ReviewBody = memo(function ReviewBody({
  review,
}: {
  review: PublicReview;
}): ReactElement {
  const { t } = useTranslation(['reviews', 'common']);
  const { formatMonthYear } = useFormatters();
  const account = useAccount();
  const openSheet = useOpenSheet();
  const openReportSheet = useOpenReportSheet();
  const { actions, reply } = review;
  const { date } = toWallClock(review.createdAt, TIME_ZONES[account.country]);
  return (
    <View className="gap-1.5">
      <View className="-mr-2 flex-row items-center gap-1">
        <View className="flex-1 gap-0.5">
          <Text variant="subheading">{review.authorName}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Stars value={review.stars} />
            <Text variant="caption" color="textSecondary" className="shrink">
              {t(`common:services.${review.serviceType}`)} · {formatMonthYear(date)}
            </Text>
          </View>
        </View>
        <OverflowMenu
          variant="plain"
          items={[
            actions.includes('report') && {
              icon: 'flag-outline',
              label: t('reportReview'),
              onPress: () => openReportSheet('review', review.id),
            },
            actions.includes('report_reply') && {
              icon: 'flag-outline',
              label: t('reportReply'),
              onPress: () => openReportSheet('reply', review.id),
            },
          ]}
        />
      </View>
      {review.text && <Text>{review.text}</Text>}
      {reply && <ReplyTile reply={reply} isOwn={account.id === review.professionalId} />}
      {actions.includes('reply') && (
        <Button
          variant="text"
          size="small"
          icon="reply-outline"
          label={t('reply.open')}
          accessibilityLabel={t('reply.title', { name: review.authorName })}
          className="-my-1.5 -ml-2 self-start"
          onPress={() => openSheet((onClose) => <ReplySheet review={review} onClose={onClose} />)}
        />
      )}
    </View>
  );
});
