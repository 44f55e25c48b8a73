import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import type { Coordinates } from '@/adapters';
import { api, LIMITS, useErrorToast, useWrite, type OwnProfile } from '@/api';
import { Button, ConfirmDialog } from '@/components';
import { LocationPicker } from '@/features/places/LocationPicker';
import { i18n } from '@/i18n';
import { goBack } from '@/utils/navigation';
import { createRequiredTextSchema } from '@/utils/validation';

import { ProfileSectionForm } from './ProfileSectionForm';
import { ProfileSectionScreen } from './ProfileSectionScreen';

const NO_PREMISES = { premisesAddress: null, premisesLat: null, premisesLng: null };

const schema = z.object({
  position: z.custom<Coordinates | null>(Boolean, {
    error: () => i18n.t('profileEditor:premises.required'),
  }),
  premisesAddress: createRequiredTextSchema(LIMITS.ProfileUpdate.premisesAddress),
});

function PremisesForm({ profile }: { profile: OwnProfile }): ReactElement {
  const { t } = useTranslation('profileEditor');
  const { premisesLat: lat, premisesLng: lng } = profile;
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      position: lat === null || lng === null ? null : { lat, lng },
      premisesAddress: profile.premisesAddress ?? '',
    },
  });
  const { field: position, fieldState: positionState } = useController({
    control: form.control,
    name: 'position',
  });
  const {
    field: { ref: addressInputRef, value: addressText, onChange: setAddressText },
    fieldState: addressState,
  } = useController({ control: form.control, name: 'premisesAddress' });
  const showErrorToast = useErrorToast();
  const [updateProfile] = api.useUpdateProfileMutation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const removal = useWrite({
    id: 'profile:premises',
    label: t('premises.remove'),
    send: () => updateProfile({ profileUpdate: NO_PREMISES }).unwrap(),
    onSuccess: goBack,
    onError: (error) => {
      setIsConfirmingRemoval(false);
      showErrorToast(error);
    },
  });

  return (
    <ProfileSectionForm
      section="premises"
      profile={profile}
      form={form}
      isLeaving={removal.isRunning || removal.hasSucceeded}
      fieldAliases={{ premisesLat: 'position' }}
      buildUpdate={(values) => ({
        premisesAddress: values.premisesAddress,
        premisesLat: values.position?.lat,
        premisesLng: values.position?.lng,
      })}
    >
      <LocationPicker
        hasAddress
        country={profile.country}
        value={position.value && { ...position.value, addressText }}
        onChange={(location) => {
          position.onChange({ lat: location.lat, lng: location.lng });
          setAddressText(location.addressText);
        }}
        error={positionState.error?.message}
        addressError={addressState.error?.message}
        addressInputRef={addressInputRef}
      />
      {profile.premisesAddress && (
        <Button
          variant="danger"
          label={t('premises.remove')}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      {isConfirmingRemoval && (
        <ConfirmDialog
          isDestructive
          title={t('premises.removalTitle')}
          message={t('premises.removalMessage')}
          confirmLabel={t('premises.confirmRemoval')}
          isLoading={removal.isRunning}
          onConfirm={removal.run}
          onDismiss={() => setIsConfirmingRemoval(false)}
        />
      )}
    </ProfileSectionForm>
  );
}

export function PremisesScreen(): ReactElement {
  return (
    <ProfileSectionScreen section="premises">
      {(profile) => <PremisesForm profile={profile} />}
    </ProfileSectionScreen>
  );
}
