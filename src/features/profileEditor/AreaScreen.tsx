import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { LIMITS, type OwnProfile } from '@/api';
import { Hint } from '@/components';
import { CAPITALS, LocationPicker } from '@/features/places/LocationPicker';
import { createLocationSchema } from '@/features/places/locationValidation';
import { fromSavedLocation } from '@/features/places/pickedLocation';
import { RadiusField } from '@/features/places/RadiusField';
import { AreaDemandSummary } from '@/features/results/AreaDemandSummary';

import { ProfileSectionForm } from './ProfileSectionForm';
import { ProfileSectionScreen } from './ProfileSectionScreen';

const DEFAULT_RADIUS_KM = 10;
const RADIUS_LIMITS = LIMITS.ProfileUpdate.areaRadiusKm;

const schema = z.object({ center: createLocationSchema('area'), radiusKm: z.number() });

function AreaForm({ profile }: { profile: OwnProfile }): ReactElement {
  const { t } = useTranslation('profileEditor');
  const capital = CAPITALS[profile.country];
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      center: fromSavedLocation({
        lat: profile.areaLat ?? capital.lat,
        lng: profile.areaLng ?? capital.lng,
      }),
      radiusKm: profile.areaRadiusKm ?? DEFAULT_RADIUS_KM,
    },
  });
  const radius = useController({ control: form.control, name: 'radiusKm' });
  const { pin } = useWatch({ control: form.control, name: 'center' });
  return (
    <ProfileSectionForm
      section="area"
      profile={profile}
      form={form}
      fieldAliases={{ areaLat: 'center' }}
      buildUpdate={(values) => ({
        areaLat: values.center.pin.lat,
        areaLng: values.center.pin.lng,
        areaRadiusKm: values.radiusKm,
      })}
    >
      <LocationPicker
        form={form}
        name="center"
        kind="area"
        country={profile.country}
        radiusKm={radius.field.value}
      />
      <RadiusField
        label={t('area.radius')}
        value={radius.field.value}
        min={RADIUS_LIMITS.minimum}
        max={RADIUS_LIMITS.maximum}
        onChange={radius.field.onChange}
      />
      {pin && <AreaDemandSummary lat={pin.lat} lng={pin.lng} radiusKm={radius.field.value} />}
      {/* Not an introduction, which would push the radius out of view on a small phone. */}
      <Hint icon="map-marker-radius-outline" message={t('area.hint')} />
      {profile.isVerified && <Hint icon="information-outline" message={t('area.changeLimit')} />}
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
