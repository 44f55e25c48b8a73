import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, type OwnProfile } from '@/api';
import {
  Header,
  ListGroup,
  ListRow,
  QueryContent,
  Screen,
  ScreenScrollView,
  SectionHeader,
  Skeleton,
  SkeletonBlock,
} from '@/components';

import { CallQuestion } from './CallQuestion';
import { NextSectionButton } from './NextSectionButton';
import { PhoneSharingRow } from './PhoneSharingRow';
import { ProfileHeaderCard } from './ProfileHeaderCard';
import { ProfileSectionList } from './ProfileSectionList';
import { listMissingSections, OPTIONAL_SECTIONS, REQUIRED_SECTIONS } from './sections';
import { SubmitButton } from './SubmitButton';
import { VerificationCard } from './VerificationCard';

function Checklist({ profile }: { profile: OwnProfile }): ReactElement {
  const { t } = useTranslation('profileEditor');
  const [nextSection] = listMissingSections(profile);
  return (
    <>
      <VerificationCard profile={profile}>
        {nextSection && <NextSectionButton section={nextSection} />}
        {profile.canSubmit && <SubmitButton profile={profile} />}
      </VerificationCard>
      <SectionHeader size="small" title={t('sections.required')} />
      <ProfileSectionList
        profile={profile}
        sections={REQUIRED_SECTIONS}
        isChecklist={profile.verification !== 'rejected'}
      />
      <CallQuestion profile={profile} />
      <SectionHeader size="small" title={t('sections.optional')} />
      <ProfileSectionList profile={profile} sections={OPTIONAL_SECTIONS} />
    </>
  );
}

function Editor({ profile }: { profile: OwnProfile }): ReactElement {
  const { t } = useTranslation(['profileEditor', 'results', 'schedule', 'calendarFeed']);
  return (
    <>
      <ListGroup>
        <ListRow
          icon="chart-bar"
          label={t('results:title')}
          description={t('results:summary')}
          onPress={() => router.push('/results')}
        />
        <ListRow
          icon="clock-outline"
          label={t('schedule:hours.title')}
          description={t('schedule:hours.summary')}
          onPress={() => router.push('/working-hours')}
        />
        <ListRow
          icon="calendar-sync-outline"
          label={t('calendarFeed:title')}
          description={t('calendarFeed:summary')}
          onPress={() => router.push('/account/calendar-feed')}
        />
      </ListGroup>
      <SectionHeader size="small" title={t('sections.work')} />
      <ProfileSectionList profile={profile} sections={['about', 'services', 'portfolio']} />
      <SectionHeader size="small" title={t('sections.location')} />
      <ProfileSectionList profile={profile} sections={['area', 'premises']} />
      <SectionHeader size="small" title={t('sections.privacy')} />
      <ProfileSectionList profile={profile} sections={['documents']}>
        <PhoneSharingRow isOn={profile.sharesPhone} />
      </ProfileSectionList>
    </>
  );
}

function ProfileSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-36" />
      <ListGroup>
        {Array.from({ length: 5 }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 py-3">
            <SkeletonBlock className="h-8 w-8" />
            <SkeletonBlock className="h-4 w-1/2" />
          </View>
        ))}
      </ListGroup>
    </Skeleton>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation('profileEditor');
  const query = api.useGetOwnProfileQuery();
  return (
    <Screen header={<Header title={t('title')} />} updatedAt={query.fulfilledTimeStamp}>
      <QueryContent query={query} skeleton={<ProfileSkeleton />}>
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
