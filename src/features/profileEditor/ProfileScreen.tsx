import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type OwnProfile } from '@/api';
import {
  CardsSkeleton,
  QueryContent,
  Screen,
  ScreenScrollView,
  SectionHeader,
  TabHeader,
} from '@/components';
import { InboxButton } from '@/features/notifications/InboxButton';

import { NextPartButton } from './NextPartButton';
import { PartList } from './PartList';
import { listMissingParts, OPTIONAL_PARTS, REQUIRED_PARTS } from './parts';
import { PhoneSharingRow } from './PhoneSharingRow';
import { ProfileHeaderCard } from './ProfileHeaderCard';
import { SubmitButton } from './SubmitButton';
import { VerificationCard } from './VerificationCard';

function Checklist({ profile }: { profile: OwnProfile }): ReactElement {
  const { t } = useTranslation('profileEditor');
  const [nextPart] = listMissingParts(profile);
  return (
    <>
      <VerificationCard profile={profile}>
        {nextPart && <NextPartButton part={nextPart} />}
        {profile.canSubmit && <SubmitButton profile={profile} />}
      </VerificationCard>
      <SectionHeader size="small" title={t('sections.required')} />
      <PartList
        profile={profile}
        parts={REQUIRED_PARTS}
        isChecklist={profile.verification !== 'rejected'}
      />
      <SectionHeader size="small" title={t('sections.optional')} />
      <PartList profile={profile} parts={OPTIONAL_PARTS} />
    </>
  );
}

function Editor({ profile }: { profile: OwnProfile }): ReactElement {
  const { t } = useTranslation('profileEditor');
  return (
    <>
      <SectionHeader size="small" title={t('sections.work')} />
      <PartList profile={profile} parts={['about', 'services', 'portfolio']} />
      <SectionHeader size="small" title={t('sections.location')} />
      <PartList profile={profile} parts={['area', 'premises']} />
      <SectionHeader size="small" title={t('sections.privacy')} />
      <PartList profile={profile} parts={['documents']}>
        <PhoneSharingRow isOn={profile.sharesPhone} />
      </PartList>
    </>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const query = api.useGetOwnProfileQuery();
  return (
    <Screen
      header={<TabHeader title={t('tabs.profile')} action={<InboxButton />} />}
      updatedAt={query.fulfilledTimeStamp}
    >
      <QueryContent query={query} skeleton={<CardsSkeleton count={5} hasTiles={false} />}>
        {(profile) => (
          <ScreenScrollView onRefresh={query.refetch}>
            <ProfileHeaderCard profile={profile} />
            {profile.isVerified ? <Editor profile={profile} /> : <Checklist profile={profile} />}
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
