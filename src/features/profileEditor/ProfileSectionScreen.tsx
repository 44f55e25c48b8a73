import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type OwnProfile } from '@/api';
import { Header, QueryContent, Screen, Skeleton, SkeletonBlock, Text } from '@/components';

import { REQUIRED_SECTIONS, type ProfileSection } from './sections';

type ProfileSectionScreenProps = {
  section: ProfileSection;
  children: (profile: OwnProfile) => ReactNode;
};

/** The header and the profile query of a route that edits one section. */
export function ProfileSectionScreen({
  section,
  children,
}: ProfileSectionScreenProps): ReactElement {
  const { t } = useTranslation('profileEditor');
  const query = api.useGetOwnProfileQuery();
  const position =
    REQUIRED_SECTIONS.findIndex((requiredSection) => requiredSection === section) + 1;
  const stepLabel = query.currentData?.verification === 'unsubmitted' && position > 0 && (
    <Text variant="captionBold" color="textSecondary">
      {t('stepPosition', { position, total: REQUIRED_SECTIONS.length })}
    </Text>
  );
  const skeleton = (
    <Skeleton>
      <SkeletonBlock className="h-4 w-3/4" />
      <SkeletonBlock className="h-14" />
      <SkeletonBlock className="h-48" />
    </Skeleton>
  );
  return (
    <Screen
      header={<Header title={t(`${section}.title`)} action={stepLabel} />}
      updatedAt={query.fulfilledTimeStamp}
    >
      <QueryContent query={query} skeleton={skeleton}>
        {children}
      </QueryContent>
    </Screen>
  );
}
