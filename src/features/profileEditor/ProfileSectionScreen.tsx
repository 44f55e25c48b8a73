import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type OwnProfile } from '@/api';
import { Header, QueryContent, Screen, Skeleton, SkeletonBlock, Text } from '@/components';

import { REQUIRED_SECTIONS, type ProfileSection } from './sections';

type FormSection = Exclude<ProfileSection, 'portfolio'>;

const SKELETON_BLOCK_CLASSES: Record<FormSection, string[]> = {
  about: ['h-11', 'h-28', 'h-32', 'h-14'],
  services: ['h-11', 'h-16', 'h-16', 'h-16', 'h-16', 'h-16'],
  area: ['h-14', 'h-10 w-1/2', 'h-64', 'h-24'],
  documents: ['h-5 w-3/4', 'h-32', 'h-32'],
  premises: ['h-14', 'h-10 w-1/2', 'h-64', 'h-14'],
};

type ProfileSectionScreenProps = {
  section: FormSection;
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
      {SKELETON_BLOCK_CLASSES[section].map((className, index) => (
        <SkeletonBlock key={index} className={className} />
      ))}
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
