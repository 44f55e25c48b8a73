import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { LIMITS, type OwnProfile } from '@/api';
import { FormTextField } from '@/components';
import { createRequiredTextSchema } from '@/utils/validation';

import { AvatarField } from './AvatarField';
import { CallQuestion } from './CallQuestion';
import { ProfileSectionForm } from './ProfileSectionForm';
import { ProfileSectionScreen } from './ProfileSectionScreen';

const schema = z.object({ bio: createRequiredTextSchema(LIMITS.ProfileUpdate.bio) });

function AboutForm({ profile }: { profile: OwnProfile }): ReactElement {
  const { t } = useTranslation('profileEditor');
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { bio: profile.bio } });
  return (
    <ProfileSectionForm
      section="about"
      profile={profile}
      form={form}
      buildUpdate={(values) => values}
    >
      <AvatarField profile={profile} />
      <FormTextField
        multiline
        control={form.control}
        name="bio"
        label={t('about.bio')}
        hint={t('about.bioHint')}
        characterLimit={LIMITS.ProfileUpdate.bio.maxLength}
        contentStyle={{ minHeight: 168 }}
      />
      {!profile.isVerified && <CallQuestion profile={profile} />}
    </ProfileSectionForm>
  );
}

export function AboutScreen(): ReactElement {
  return (
    <ProfileSectionScreen section="about">
      {(profile) => <AboutForm profile={profile} />}
    </ProfileSectionScreen>
  );
}
