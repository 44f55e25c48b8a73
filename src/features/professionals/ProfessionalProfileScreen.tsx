import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { api, getErrorCode, usePagedItems } from '@/api';
import {
  Header,
  QueryContent,
  Screen,
  Skeleton,
  SkeletonBlock,
  useBottomPadding,
  useRefreshControl,
} from '@/components';
import { OfferFooter } from '@/features/bookings/OfferFooter';
import { useAccount } from '@/store';

import { PortfolioSection } from './PortfolioSection';
import { ProfileHeader } from './ProfileHeader';
import { ProfileHero } from './ProfileHero';
import { ProfileOverview } from './ProfileOverview';
import { ReviewsSection } from './ReviewsSection';

// The scroll offset at which the bottom of the hero reaches the header.
const HERO_SCROLL_THRESHOLD = 96;

type RouteParams = { professionalId: string; requestId?: string };

function ProfileSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-24" />
      <View className="flex-row items-center gap-3">
        <SkeletonBlock className="h-16 w-16" />
        <SkeletonBlock className="h-6 w-1/2" />
      </View>
      <SkeletonBlock className="h-32" />
      <SkeletonBlock className="h-56" />
    </Skeleton>
  );
}

export function ProfessionalProfileScreen(): ReactElement {
  const { t } = useTranslation('professionals');
  const { professionalId, requestId } = useLocalSearchParams<RouteParams>();
  const account = useAccount();
  const query = api.useGetProfessionalQuery({ professionalId });
  const reviewsQuery = api.useListReviewPagesInfiniteQuery({ professionalId });
  const reviews = usePagedItems(reviewsQuery);
  const [isHeroVisible, setIsHeroVisible] = useState(true);
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(() =>
    Promise.all([query.refetch(), reviewsQuery.refetch()]),
  );
  const loadedProfile = getErrorCode(query.error) === 'not_found' ? undefined : query.currentData;
  const canReport = account.id !== professionalId && account.role !== 'moderator';

  return (
    <Screen
      updatedAt={query.fulfilledTimeStamp}
      header={
        loadedProfile ? (
          <ProfileHeader profile={loadedProfile} isHeroVisible={isHeroVisible} />
        ) : (
          <Header title={t('title')} />
        )
      }
    >
      <QueryContent query={query} skeleton={<ProfileSkeleton />}>
        {(profile) => (
          <>
            <ScrollView
              tabIndex={0}
              refreshControl={refreshControl}
              scrollEventThrottle={32}
              onScroll={({ nativeEvent }) =>
                setIsHeroVisible(nativeEvent.contentOffset.y < HERO_SCROLL_THRESHOLD)
              }
            >
              <ProfileHero portfolio={profile.portfolio} />
              <View
                className="-mt-4 gap-4 rounded-t-[20px] bg-background px-4 pt-4"
                style={{ paddingBottom }}
              >
                <ProfileOverview profile={profile} />
                <PortfolioSection portfolio={profile.portfolio} canReport={canReport} />
                <ReviewsSection profile={profile} reviews={reviews} query={reviewsQuery} />
              </View>
            </ScrollView>
            {requestId && <OfferFooter requestId={requestId} professionalId={professionalId} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
