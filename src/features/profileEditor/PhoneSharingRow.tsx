import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, useErrorToast } from '@/api';
import { SwitchRow } from '@/components';
import { useAppDispatch } from '@/store';

export function PhoneSharingRow({ isOn }: { isOn: boolean }): ReactElement {
  const { t } = useTranslation('profileEditor');
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const [updateProfile] = api.useUpdateProfileMutation();

  async function savePhoneSharing(sharesPhone: boolean): Promise<void> {
    const optimisticUpdate = dispatch(
      api.util.updateQueryData('getOwnProfile', undefined, (profile) => {
        profile.sharesPhone = sharesPhone;
      }),
    );
    const { error } = await updateProfile({ profileUpdate: { sharesPhone } });
    if (!error) return;
    optimisticUpdate.undo();
    showError(error);
  }

  return (
    <SwitchRow
      icon="phone-outline"
      label={t('phoneSharing.label')}
      description={t('phoneSharing.description')}
      isOn={isOn}
      onChange={savePhoneSharing}
    />
  );
}
