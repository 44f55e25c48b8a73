import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { api, useErrorToast, useWrite, type OwnProfile } from '@/api';
import { ActionRow, Button, ConfirmDialog, Notice } from '@/components';
import { LocationPicker } from '@/features/places/LocationPicker';
import { createLocationSchema } from '@/features/places/locationValidation';
import { fromSavedLocation } from '@/features/places/pickedLocation';
import { goBack } from '@/utils/navigation';

import { MoveAppointmentsDialog } from './MoveAppointmentsDialog';
import { ProfileSectionForm } from './ProfileSectionForm';
import { ProfileSectionScreen } from './ProfileSectionScreen';

const NO_PREMISES = { premisesAddress: null, premisesLat: null, premisesLng: null };

const schema = z.object({ location: createLocationSchema('address') });

function PremisesForm({ profile }: { profile: OwnProfile }): ReactElement {
  const { t } = useTranslation('profileEditor');
  const { premisesLat: lat, premisesLng: lng, premisesAddress: addressText } = profile;
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      location: fromSavedLocation({
        lat,
        lng,
        addressText,
        isPinExact: profile.isPremisesPinExact,
      }),
    },
  });
  const showErrorToast = useErrorToast();
  const [updateProfile] = api.useUpdateProfileMutation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  // A snapshot, because the count in `profile` becomes 0 before the dialog has closed.
  const [movePrompt, setMovePrompt] = useState<{ profile: OwnProfile; onClose: () => void }>();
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

  function handleSaved(savedProfile: OwnProfile): void {
    if (savedProfile.movableAppointmentCount === 0) return goBack();
    setMovePrompt({ profile: savedProfile, onClose: goBack });
  }

  return (
    <ProfileSectionForm
      section="premises"
      introduction={addressText ? undefined : t('premises.introduction')}
      profile={profile}
      form={form}
      isLeaving={removal.isRunning || removal.hasSucceeded}
      onSaved={handleSaved}
      fieldAliases={{ premisesLat: 'location', premisesAddress: 'location' }}
      buildUpdate={({ location }) => ({
        premisesAddress: location.addressText,
        premisesLat: location.pin.lat,
        premisesLng: location.pin.lng,
        isPremisesPinExact: location.pin.isExact,
      })}
    >
      {profile.movableAppointmentCount > 0 && !form.formState.isDirty && (
        <Notice
          tone="warning"
          icon="map-marker-alert-outline"
          message={t('premises.move.notice', { count: profile.movableAppointmentCount })}
        >
          <Button
            variant="secondary"
            size="small"
            label={t('premises.move.action')}
            onPress={() => setMovePrompt({ profile, onClose: () => setMovePrompt(undefined) })}
          />
        </Notice>
      )}
      <LocationPicker form={form} name="location" kind="address" country={profile.country} />
      {profile.premisesAddress && (
        <ActionRow
          isDestructive
          icon="trash-can-outline"
          label={t('premises.remove')}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      {movePrompt && <MoveAppointmentsDialog {...movePrompt} />}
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
