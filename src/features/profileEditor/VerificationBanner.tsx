import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OwnProfile } from '@/api';
import { Button } from '@/components';

import { NextSectionButton } from './NextSectionButton';
import { listMissingSections } from './sections';
import { VerificationCard } from './VerificationCard';

/** For screens other than the profile editor. Renders nothing once `profile` is verified. */
export function VerificationBanner({ profile }: { profile: OwnProfile }): ReactElement {
  const { t } = useTranslation('profileEditor');
  const [nextSection] = listMissingSections(profile);
  return (
    <VerificationCard profile={profile}>
      {nextSection ? (
        <NextSectionButton section={nextSection} />
      ) : (
        <Button
          variant={profile.canSubmit ? 'primary' : 'secondary'}
          label={profile.canSubmit ? t('verification.review') : t('verification.openProfile')}
          onPress={() => router.navigate('/profile')}
        />
      )}
    </VerificationCard>
  );
}
