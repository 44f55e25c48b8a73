import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, getErrorCode, usePagedItems } from '@/api';
import {
  Avatar,
  CardsSkeleton,
  EmptyState,
  ErrorState,
  Header,
  PagedList,
  Screen,
  ScreenScrollView,
  Text,
} from '@/components';
import { goBack } from '@/utils/navigation';

import { RatingSummary } from './RatingSummary';
import { ReviewCard } from './ReviewCard';

export function ReviewsScreen(): ReactElement {
  const { t } = useTranslation(['reviews', 'common']);
  const { professionalId } = useLocalSearchParams<{ professionalId: string }>();
  const profileQuery = api.useGetProfessionalQuery({ professionalId });
  const query = api.useListReviewPagesInfiniteQuery({ professionalId });
  const reviews = usePagedItems(query);
  const profile = profileQuery.currentData;

  const header = profile && (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={profile.displayName} image={profile.avatar} size={44} />
        <Text variant="heading" className="flex-1">
          {profile.displayName}
        </Text>
      </View>
      <RatingSummary profile={profile} />
    </View>
  );

  return (
    <Screen header={<Header title={t('title')} />} updatedAt={query.fulfilledTimeStamp}>
      {getErrorCode(query.error) === 'not_found' ? (
        <ScreenScrollView>
          <ErrorState error={query.error} onRetry={query.refetch} />
        </ScreenScrollView>
      ) : (
        <PagedList
          query={query}
          items={reviews}
          renderItem={(review) => <ReviewCard review={review} />}
          header={header}
          skeleton={<CardsSkeleton count={4} hasTiles={false} />}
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
