import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { api, getErrorCode, usePagedItems } from '@/api';
import { Header, QueryContent, Screen, useBottomPadding, useRefreshControl } from '@/components';
import { OfferFooter } from '@/features/bookings/OfferFooter';
import { PortfolioViewer } from '@/features/portfolio/PortfolioViewer';
import { useAccount } from '@/store';

import { BookingFooter } from './BookingFooter';
import { PortfolioSection } from './PortfolioSection';
import { getCoverHeight, ProfileCover } from './ProfileCover';
import { ProfileHeader } from './ProfileHeader';
import { ProfileOverview } from './ProfileOverview';
import { ProfileSkeleton } from './ProfileSkeleton';
import { ReviewsSection } from './ReviewsSection';

// The height of the header, plus the content's overlap with the cover.
const COVER_SCROLL_MARGIN = 82;

type RouteParams = { professionalId: string; requestId?: string };

export function ProfessionalProfileScreen(): ReactElement {
  const { t } = useTranslation('professionals');
  const { professionalId, requestId } = useLocalSearchParams<RouteParams>();
  const account = useAccount();
  const query = api.useGetProfessionalQuery({ professionalId });
  const reviewsQuery = api.useListReviewPagesInfiniteQuery({ professionalId });
  const reviews = usePagedItems(reviewsQuery);
  const [isCoverVisible, setIsCoverVisible] = useState(true);
  const [openPhotoIndex, setOpenPhotoIndex] = useState<number | null>(null);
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
          <ProfileHeader profile={loadedProfile} isCoverVisible={isCoverVisible} />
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
              className="bg-surface"
              refreshControl={refreshControl}
              scrollEventThrottle={32}
              onScroll={({ nativeEvent }) =>
                setIsCoverVisible(
                  nativeEvent.contentOffset.y <
                    getCoverHeight(profile.portfolio) - COVER_SCROLL_MARGIN,
                )
              }
            >
              <ProfileCover portfolio={profile.portfolio} onOpenPhoto={setOpenPhotoIndex} />
              <View
                className="-mt-5 gap-5 rounded-t-[20px] bg-surface px-4 pt-4"
                style={{ paddingBottom }}
              >
                <ProfileOverview profile={profile} />
                <PortfolioSection portfolio={profile.portfolio} onOpenPhoto={setOpenPhotoIndex} />
                <ReviewsSection profile={profile} reviews={reviews} query={reviewsQuery} />
              </View>
            </ScrollView>
            {requestId && <OfferFooter requestId={requestId} professionalId={professionalId} />}
            {!requestId && account.role === 'client' && profile.blockId === null && (
              <BookingFooter profile={profile} />
            )}
            {openPhotoIndex !== null && (
              <PortfolioViewer
                photos={profile.portfolio}
                initialIndex={openPhotoIndex}
                canReport={canReport}
                onClose={() => setOpenPhotoIndex(null)}
              />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
