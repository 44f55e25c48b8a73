import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PublicProfile, PublicReview } from '@/api';
import {
  Button,
  CardsSkeleton,
  Divider,
  Notice,
  SectionHeader,
  type ScreenQuery,
} from '@/components';
import { ReviewBody } from '@/features/reviews/ReviewBody';

const PREVIEW_REVIEW_COUNT = 3;

type ReviewsSectionProps = {
  profile: PublicProfile;
  reviews: PublicReview[];
  query: ScreenQuery<unknown>;
};

export function ReviewsSection({
  profile,
  reviews,
  query,
}: ReviewsSectionProps): ReactElement | null {
  const { t } = useTranslation(['professionals', 'common']);
  const isMissing = query.currentData === undefined;
  const hasFailed = query.error !== undefined && !query.isFetching;
  if (profile.ratingCount === 0) return null;
  return (
    <View className="gap-3">
      <SectionHeader
        title={t('reviews')}
        action={
          <Button
            variant="text"
            size="small"
            label={t('allReviews')}
            onPress={() => router.push(`/professionals/${profile.id}/reviews`)}
            className="-my-2 -mr-2"
          />
        }
      />
      {isMissing && !hasFailed && <CardsSkeleton count={1} />}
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
      {reviews.slice(0, PREVIEW_REVIEW_COUNT).map((review, index) => (
        <Fragment key={review.id}>
          {index > 0 && <Divider />}
          <ReviewBody review={review} />
        </Fragment>
      ))}
    </View>
  );
}
