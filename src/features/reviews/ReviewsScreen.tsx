import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, getErrorCode, usePagedItems } from '@/api';
import {
  Card,
  EmptyState,
  ErrorState,
  Header,
  PagedList,
  Screen,
  ScreenScrollView,
  Skeleton,
  SkeletonBlock,
} from '@/components';
import { goBack } from '@/utils/navigation';

import { RatingSummary } from './RatingSummary';
import { ReviewBody } from './ReviewBody';

const SKELETON_REVIEW_COUNT = 3;

function ReviewsSkeleton({ hasSummary }: { hasSummary: boolean }): ReactElement {
  return (
    <Skeleton>
      {hasSummary && <SkeletonBlock className="h-[120px]" />}
      {Array.from({ length: SKELETON_REVIEW_COUNT }, (_, index) => (
        <Card key={index}>
          <SkeletonBlock className="h-4 w-1/3" />
          <SkeletonBlock className="h-3 w-1/2" />
          <SkeletonBlock className="mt-1 h-3" />
          <SkeletonBlock className="h-3 w-2/3" />
        </Card>
      ))}
    </Skeleton>
  );
}

export function ReviewsScreen(): ReactElement {
  const { t } = useTranslation(['reviews', 'common']);
  const { professionalId } = useLocalSearchParams<{ professionalId: string }>();
  const profileQuery = api.useGetProfessionalQuery({ professionalId });
  const query = api.useListReviewPagesInfiniteQuery({ professionalId });
  const reviews = usePagedItems(query);
  const profile = profileQuery.currentData;

  return (
    <Screen
      header={<Header title={t('title')} subtitle={profile?.displayName} />}
      updatedAt={query.fulfilledTimeStamp}
    >
      {getErrorCode(query.error) === 'not_found' ? (
        <ScreenScrollView>
          <ErrorState error={query.error} onRetry={query.refetch} />
        </ScreenScrollView>
      ) : (
        <PagedList
          query={query}
          items={reviews}
          renderItem={(review) => (
            <Card>
              <ReviewBody review={review} />
            </Card>
          )}
          header={profile && <RatingSummary profile={profile} />}
          skeleton={<ReviewsSkeleton hasSummary={!profile} />}
          onRefresh={() => Promise.all([query.refetch(), profileQuery.refetch()])}
          emptyState={
            <EmptyState
              illustration="star"
              title={t('empty.title')}
              message={t('empty.message')}
              action={{ label: t('common:goBack'), variant: 'secondary', onPress: goBack }}
            />
          }
        />
      )}
    </Screen>
  );
}
