import { useState } from 'react';

import { api, useAction, type NotificationSettings } from '@/api';
import { useAccount } from '@/store';

export type PreferencesProps = {
  preferences: NotificationSettings;
  onChange: (changes: Partial<NotificationSettings>) => void;
};

/** Shows a change at once, and goes back to the saved value if the server refuses it. */
export function useNotificationPreferences(): PreferencesProps {
  const { notificationPreferences } = useAccount();
  const [unsavedPreferences, setUnsavedPreferences] = useState<NotificationSettings | null>(null);
  const [updateAccount] = api.useUpdateAccountMutation();
  const preferences = unsavedPreferences ?? notificationPreferences;

  const [onChange] = useAction(async (changes: Partial<NotificationSettings>) => {
    const next = { ...preferences, ...changes };
    setUnsavedPreferences(next);
    await updateAccount({ accountUpdate: { notificationPreferences: next } })
      .unwrap()
      .finally(() => setUnsavedPreferences((current) => (current === next ? null : current)));
  });

  return { preferences, onChange };
}
