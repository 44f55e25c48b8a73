import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS, type OwnProfile } from '@/api';
import { Notice } from '@/components';
import { CAPITALS, LocationPicker } from '@/features/places/LocationPicker';
import { RadiusField } from '@/features/places/RadiusField';

import { ProfileSectionForm } from './ProfileSectionForm';
import { ProfileSectionScreen } from './ProfileSectionScreen';

const DEFAULT_RADIUS_KM = 10;
const RADIUS_LIMITS = LIMITS.ProfileUpdate.areaRadiusKm;

function AreaForm({ profile }: { profile: OwnProfile }): ReactElement {
  const { t } = useTranslation('profileEditor');
  const capital = CAPITALS[profile.country];
  const form = useForm({
    defaultValues: {
      center: {
        lat: profile.areaLat ?? capital.lat,
        lng: profile.areaLng ?? capital.lng,
        addressText: '',
      },
      radiusKm: profile.areaRadiusKm ?? DEFAULT_RADIUS_KM,
    },
  });
  const center = useController({ control: form.control, name: 'center' });
  const radius = useController({ control: form.control, name: 'radiusKm' });
  return (
    <ProfileSectionForm
      section="area"
      profile={profile}
      form={form}
      fieldAliases={{ areaLat: 'center' }}
      buildUpdate={(values) => ({
        areaLat: values.center.lat,
        areaLng: values.center.lng,
        areaRadiusKm: values.radiusKm,
      })}
    >
      <LocationPicker
        country={profile.country}
        hasAddress={false}
        value={center.field.value}
        onChange={center.field.onChange}
        radiusKm={radius.field.value}
        error={center.fieldState.error?.message}
      />
      <RadiusField
        label={t('area.radius')}
        value={radius.field.value}
        min={RADIUS_LIMITS.minimum}
        max={RADIUS_LIMITS.maximum}
        onChange={radius.field.onChange}
      />
      {profile.isVerified && (
        <Notice tone="info" icon="information-outline" message={t('area.changeLimit')} />
      )}
    </ProfileSectionForm>
  );
}

export function AreaScreen(): ReactElement {
  return (
    <ProfileSectionScreen section="area">
      {(profile) => <AreaForm profile={profile} />}
    </ProfileSectionScreen>
  );
}
