import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type OwnProfile } from '@/api';
import { Header, QueryContent, Screen, Skeleton, SkeletonBlock, Text } from '@/components';

import { REQUIRED_PARTS, type ProfilePart } from './parts';

type PartScreenProps = { part: ProfilePart; children: (profile: OwnProfile) => ReactNode };

/** The frame of the route that edits one part of the profile. */
export function PartScreen({ part, children }: PartScreenProps): ReactElement {
  const { t } = useTranslation('profileEditor');
  const query = api.useGetOwnProfileQuery();
  const position = REQUIRED_PARTS.findIndex((requiredPart) => requiredPart === part) + 1;
  const stepLabel = query.currentData?.verification === 'unsubmitted' && position > 0 && (
    <Text variant="captionBold" color="textSecondary">
      {t('stepPosition', { position, total: REQUIRED_PARTS.length })}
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
      header={<Header title={t(`${part}.title`)} action={stepLabel} />}
      updatedAt={query.fulfilledTimeStamp}
    >
      <QueryContent query={query} skeleton={skeleton}>
        {children}
      </QueryContent>
    </Screen>
  );
}
