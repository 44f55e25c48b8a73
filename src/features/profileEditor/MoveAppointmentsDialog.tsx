import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, useWrite, type OwnProfile } from '@/api';
import { ConfirmDialog } from '@/components';

type MoveAppointmentsDialogProps = {
  profile: OwnProfile;
  onClose: () => void;
};

/** Asks whether the appointments at a previous address move to the current premises. */
export function MoveAppointmentsDialog({
  profile,
  onClose,
}: MoveAppointmentsDialogProps): ReactElement {
  const { t } = useTranslation('profileEditor');
  const [updateProfile] = api.useUpdateProfileMutation();
  const count = profile.movableAppointmentCount;
  const move = useWrite({
    id: 'profile:appointments',
    label: t('premises.move.confirm'),
    successMessage: t('premises.move.done', { count }),
    send: () => updateProfile({ profileUpdate: { movesAppointments: true } }).unwrap(),
    onSuccess: onClose,
  });
  return (
    <ConfirmDialog
      title={t('premises.move.title', { count })}
      message={t('premises.move.message', { count, address: profile.premisesAddress })}
      confirmLabel={t('premises.move.confirm')}
      dismissLabel={t('premises.move.keep')}
      isLoading={move.isRunning}
      onConfirm={move.run}
      onDismiss={onClose}
    />
  );
}
