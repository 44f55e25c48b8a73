import { openSettings } from 'expo-linking';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters, type PermissionStatus } from '@/adapters';
import { Button, Notice } from '@/components';
import { useAppSelector } from '@/store';

/** Warns that the toggles have no effect while the system blocks the app's notifications. */
export function NotificationPermissionNotice(): ReactElement | null {
  const { t } = useTranslation(['settings', 'common']);
  const { notifications } = useAdapters();
  const isInForeground = useAppSelector((state) => state.api.config.focused);
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    if (isInForeground) void notifications.getPermissionStatus().then(setStatus);
  }, [isInForeground, notifications]);

  if (status !== 'denied') return null;
  return (
    <Notice tone="warning" icon="bell-off-outline" message={t('notifications.denied')}>
      <Button
        variant="secondary"
        size="small"
        label={t('common:openSettings')}
        onPress={openSettings}
      />
    </Notice>
  );
}
