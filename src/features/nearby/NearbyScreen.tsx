import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, usePagedItems, type OwnProfile, type ServiceType } from '@/api';
import {
  EmptyState,
  FilterChips,
  ProfileButton,
  PagedList,
  QueryContent,
  Screen,
  ScreenScrollView,
  SERVICE_TYPES,
  TabHeader,
} from '@/components';
import { InboxButton } from '@/features/notifications/InboxButton';
import { PermissionNotice } from '@/features/notifications/PermissionNotice';
import { VerificationBanner } from '@/features/profileEditor/VerificationBanner';
import { useFormatters } from '@/i18n';
import { useStartupQueryOptions } from '@/store';

import { NearbyRequestCard } from './NearbyRequestCard';
import { NearbySkeleton } from './NearbySkeleton';

function NearbyHeader({ profile }: { profile: OwnProfile | undefined }): ReactElement {
  const { t } = useTranslation('nearby');
  const { formatDistance } = useFormatters();
  const subtitle =
    profile?.areaRadiusKm && profile.areaLocality
      ? t('area', { radius: formatDistance(profile.areaRadiusKm), locality: profile.areaLocality })
      : t('unknownArea');
  return (
    <TabHeader
      leading={<ProfileButton />}
      title={t('title')}
      subtitle={subtitle}
      action={<InboxButton />}
    />
  );
}

type NearbyEmptyStateProps = { isFiltered: boolean; onClearFilter: () => void };

function NearbyEmptyState({ isFiltered, onClearFilter }: NearbyEmptyStateProps): ReactElement {
  const { t } = useTranslation('nearby');
  const key = isFiltered ? 'emptyFilter' : 'empty';
  return (
    <EmptyState
      illustration={isFiltered ? 'magnifier' : 'map'}
      title={t(`${key}.title`)}
      message={t(`${key}.message`)}
      action={{
        label: t(`${key}.action`),
        onPress: isFiltered ? onClearFilter : () => router.push('/profile/area'),
      }}
    />
  );
}

export function NearbyScreen(): ReactElement {
  const { t } = useTranslation(['nearby', 'common']);
  const [serviceType, setServiceType] = useState<ServiceType>();
  const options = useStartupQueryOptions();
  const profileQuery = api.useGetOwnProfileQuery(undefined, options);
  // Both queries run in parallel; the list query is skipped once `isVerified` is known to be false.
  const listQuery = api.useListNearbyRequestPagesInfiniteQuery(
    { serviceType },
    { ...options, skip: profileQuery.data?.isVerified === false },
  );
  const requests = usePagedItems(listQuery);
  // Invitations come first, then the newest, so the first unanswered request is the likeliest.
  const featuredRequest = requests.find(({ actions }) => actions.includes('offer'));
  const filterOptions = [
    { value: undefined, label: t('common:all') },
    ...SERVICE_TYPES.map((value) => ({ value, label: t(`common:services.${value}`) })),
  ];
  return (
    <Screen
      header={<NearbyHeader profile={profileQuery.data} />}
      updatedAt={listQuery.fulfilledTimeStamp}
    >
      <QueryContent query={profileQuery} skeleton={<NearbySkeleton />}>
        {(profile) =>
          profile.isVerified ? (
            <PagedList
              query={listQuery}
              items={requests}
              skeleton={<NearbySkeleton />}
              header={
                <View className="gap-2">
                  <FilterChips
                    accessibilityLabel={t('filter')}
                    options={filterOptions}
                    value={serviceType}
                    onChange={setServiceType}
                  />
                  <PermissionNotice placement="nearby" />
                </View>
              }
              renderItem={(request) => (
                <NearbyRequestCard request={request} isFeatured={request === featuredRequest} />
              )}
              emptyState={
                <NearbyEmptyState
                  isFiltered={serviceType !== undefined}
                  onClearFilter={() => setServiceType(undefined)}
                />
              }
            />
          ) : (
            <ScreenScrollView onRefresh={profileQuery.refetch}>
              <VerificationBanner profile={profile} />
              <EmptyState
                illustration="shield"
                title={t('unverified.title')}
                message={t('unverified.message')}
              />
            </ScreenScrollView>
          )
        }
      </QueryContent>
    </Screen>
  );
}
