import { openSettings } from 'expo-linking';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters, type PermissionStatus } from '@/adapters';
import { Button, Card, Icon, Text } from '@/components';
import {
  getAccountStorageKey,
  readStoredJson,
  useAccount,
  useIsInForeground,
  writeStoredJson,
} from '@/store';

import { useNotificationPrompt } from './useNotificationPrompt';

type NoticeState = { status: PermissionStatus; isDismissed: boolean };

/**
 * Shown while the push permission is not granted. Each `placement` stores its own dismissal,
 * except `settings`, whose toggles have no effect without the permission.
 */
export function PermissionNotice({
  placement,
}: {
  placement: 'nearby' | 'inbox' | 'settings';
}): ReactElement | null {
  const { t } = useTranslation(['notifications', 'common']);
  const { notifications } = useAdapters();
  const { id, role } = useAccount();
  const requestPermission = useNotificationPrompt();
  const isInForeground = useIsInForeground();
  const [state, setState] = useState<NoticeState | null>(null);
  const storageKey = getAccountStorageKey(id, `permissionNoticeDismissed:${placement}`);

  const readState = useCallback(async () => {
    const status = await notifications.getPermissionStatus();
    setState({ status, isDismissed: (await readStoredJson<boolean>(storageKey)) === true });
  }, [notifications, storageKey]);

  useFocusEffect(
    useCallback(() => {
      if (isInForeground) void readState();
    }, [isInForeground, readState]),
  );

  if (!state || state.status === 'granted' || state.isDismissed || role === 'moderator') {
    return null;
  }
  const isDenied = state.status === 'denied';
  return (
    <Card className="gap-2 p-3">
      <View className="flex-row gap-3">
        <Icon name={isDenied ? 'bell-off-outline' : 'bell-ring-outline'} size={24} />
        <View className="flex-1">
          <Text variant="subheading">
            {t(isDenied ? 'permission.deniedTitle' : `permission.${role}.title`)}
          </Text>
          <Text color="textSecondary">{t(`permission.${role}.message`)}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-end gap-x-2">
        {placement !== 'settings' && (
          <Button
            variant="text"
            size="small"
            label={t('common:notNow')}
            onPress={() => writeStoredJson(storageKey, true).then(readState)}
          />
        )}
        <Button
          variant="tonal"
          size="small"
          label={t(isDenied ? 'common:openSettings' : 'permission.allow')}
          onPress={isDenied ? openSettings : () => requestPermission().then(readState)}
        />
      </View>
    </Card>
  );
}
