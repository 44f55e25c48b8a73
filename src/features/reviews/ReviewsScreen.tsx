import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, getErrorCode, usePagedItems } from '@/api';
import {
  Card,
  CardsSkeleton,
  EmptyState,
  ErrorState,
  Header,
  PagedList,
  Screen,
  ScreenScrollView,
} from '@/components';
import { goBack } from '@/utils/navigation';

import { RatingSummary } from './RatingSummary';
import { ReviewBody } from './ReviewBody';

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
          skeleton={<CardsSkeleton count={4} />}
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
