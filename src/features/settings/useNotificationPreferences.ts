import { useTranslation } from 'react-i18next';

import { api, useSettingsWrite, type NotificationSettings } from '@/api';
import { useAccount } from '@/store';

export type PreferencesProps = {
  preferences: NotificationSettings;
  onChange: (changes: Partial<NotificationSettings>) => void;
};

/** Sends only the changed preferences, so that changes from another device are kept. */
export function useNotificationPreferences(): PreferencesProps {
  const { t } = useTranslation('settings');
  const [updateAccount] = api.useUpdateAccountMutation();
  const [preferences, onChange] = useSettingsWrite({
    label: t('notifications.title'),
    queueName: 'account',
    savedValues: useAccount().notificationPreferences,
    send: (notificationPreferences) =>
      updateAccount({ accountUpdate: { notificationPreferences } }).unwrap(),
  });

  return { preferences, onChange };
}
