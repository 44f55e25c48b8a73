import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, useSettingsWrite } from '@/api';
import { SwitchRow } from '@/components';
import { useAppDispatch } from '@/store';

export function PhoneSharingRow({ isOn }: { isOn: boolean }): ReactElement {
  const { t } = useTranslation('profileEditor');
  const dispatch = useAppDispatch();
  const [updateProfile] = api.useUpdateProfileMutation();

  const [values, saveChanges] = useSettingsWrite({
    label: t('phoneSharing.label'),
    queueName: 'phoneSharing',
    savedValues: { sharesPhone: isOn },
    send: async (profileUpdate) => {
      const savedProfile = await updateProfile({ profileUpdate }).unwrap();
      dispatch(api.util.updateQueryData('getOwnProfile', undefined, () => savedProfile));
    },
  });

  return (
    <SwitchRow
      icon="phone-outline"
      label={t('phoneSharing.label')}
      description={t('phoneSharing.description')}
      isOn={values.sharesPhone}
      onChange={(sharesPhone) => saveChanges({ sharesPhone })}
    />
  );
}
