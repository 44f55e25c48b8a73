import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PublicProfile, PublicReview } from '@/api';
import { Button, Card, CardsSkeleton, SectionHeader, Text } from '@/components';
import { RatingSummary } from '@/features/reviews/RatingSummary';
import { ReviewCard } from '@/features/reviews/ReviewCard';

const PREVIEW_REVIEW_COUNT = 3;

type ReviewsSectionProps = { profile: PublicProfile; reviews: PublicReview[]; isLoading: boolean };

export function ReviewsSection({ profile, reviews, isLoading }: ReviewsSectionProps): ReactElement {
  const { t } = useTranslation('professionals');
  return (
    <View className="gap-2.5">
      <SectionHeader title={t('reviews')} />
      {profile.ratingCount === 0 ? (
        <Card>
          <Text color="textSecondary">{t('noReviews')}</Text>
        </Card>
      ) : (
        <>
          <RatingSummary profile={profile} />
          {isLoading && <CardsSkeleton count={1} hasTiles={false} />}
          {reviews.slice(0, PREVIEW_REVIEW_COUNT).map((review) => (
            <ReviewCard key={review.id} review={review} />
          ))}
          <Button
            variant="secondary"
            size="small"
            label={t('allReviews')}
            onPress={() => router.push(`/professionals/${profile.id}/reviews`)}
          />
        </>
      )}
    </View>
  );
}
