import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AppointmentDetail, AppointmentReview } from '@/api';
import { Button, Card, Text } from '@/components';
import { ReplyTile } from '@/features/reviews/ReplyTile';
import { Stars } from '@/features/reviews/Stars';

import { usePartyRole } from './usePartyRole';

type GivenReviewProps = Pick<AppointmentDetail, 'professional'> & { review: AppointmentReview };

export function GivenReview({ review, professional }: GivenReviewProps): ReactElement {
  const { t } = useTranslation('appointments');
  const role = usePartyRole();
  return (
    <Card className="gap-2 px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="heading">
          {t(`review.${role}`)}
        </Text>
        <Stars value={review.stars} size={20} />
      </View>
      {review.text && <Text color="textSecondary">{review.text}</Text>}
      {review.reply && <ReplyTile reply={review.reply} isOwn={role === 'professional'} />}
      {professional.isActive && (
        <Button
          variant="text"
          size="small"
          icon="star-outline"
          className="-mb-2 -ml-2 self-start"
          label={t('review.seeAll')}
          onPress={() => router.push(`/professionals/${professional.id}/reviews`)}
        />
      )}
    </Card>
  );
}
