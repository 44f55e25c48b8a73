import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { LIMITS, type OwnProfile, type SpokenLanguage } from '@/api';
import { FormTextField } from '@/components';
import { createRequiredTextSchema, createTextSchema } from '@/utils/validation';

import { AvatarField } from './AvatarField';
import { CallQuestion } from './CallQuestion';
import { ProfileSectionForm } from './ProfileSectionForm';
import { ProfileSectionScreen } from './ProfileSectionScreen';
import { SpokenLanguagesField } from './SpokenLanguagesField';

const schema = z.object({
  bio: createRequiredTextSchema(LIMITS.ProfileUpdate.bio),
  salonName: createTextSchema(LIMITS.ProfileUpdate.salonName),
  spokenLanguages: z.array(z.custom<SpokenLanguage>()),
});

function AboutForm({ profile }: { profile: OwnProfile }): ReactElement {
  const { t } = useTranslation('profileEditor');
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      bio: profile.bio,
      salonName: profile.salonName ?? '',
      spokenLanguages: profile.spokenLanguages,
    },
  });
  const languages = useController({ control: form.control, name: 'spokenLanguages' }).field;
  return (
    <ProfileSectionForm
      section="about"
      introduction={t('about.introduction')}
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
        contentStyle={{ minHeight: 120 }}
      />
      <FormTextField
        control={form.control}
        name="salonName"
        label={t('about.salonName')}
        hint={t('about.salonNameHint')}
        autoCapitalize="words"
      />
      <SpokenLanguagesField value={languages.value} onChange={languages.onChange} />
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
