import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PublicProfile, PublicReview } from '@/api';
import {
  Button,
  Card,
  CardsSkeleton,
  Notice,
  SectionHeader,
  Text,
  type ScreenQuery,
} from '@/components';
import { RatingSummary } from '@/features/reviews/RatingSummary';
import { ReviewCard } from '@/features/reviews/ReviewCard';

const PREVIEW_REVIEW_COUNT = 3;

type ReviewsSectionProps = {
  profile: PublicProfile;
  reviews: PublicReview[];
  query: ScreenQuery<unknown>;
};

export function ReviewsSection({ profile, reviews, query }: ReviewsSectionProps): ReactElement {
  const { t } = useTranslation(['professionals', 'common']);
  const isMissing = query.currentData === undefined;
  const hasFailed = query.error !== undefined && !query.isFetching;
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
          {isMissing && !hasFailed && <CardsSkeleton count={1} hasTiles={false} />}
          {isMissing && hasFailed && (
            <Notice tone="warning" icon="alert-circle-outline" message={t('reviewsFailed')} isAlert>
              <Button
                variant="secondary"
                size="small"
                icon="refresh"
                label={t('common:retry')}
                onPress={query.refetch}
              />
            </Notice>
          )}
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
