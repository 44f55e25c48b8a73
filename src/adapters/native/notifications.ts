import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationAdapter, PermissionStatus } from '../types';

/** Must equal `defaultChannel` in app.config.ts, the channel on which remote pushes arrive. */
const CHANNEL_ID = 'default';

/** Without a handler, the system shows nothing while the app is in the foreground. */
export function showForegroundNotifications(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Koupé',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

// Android 13 reports `denied` before the first prompt, so the status is derived from `canAskAgain`.
function toPermissionStatus({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** `content.data` holds only Expo's own push format; plain APNs and FCM data is in the trigger. */
function getTapData(response: Notifications.NotificationResponse): Record<string, unknown> {
  const { content, trigger } = response.notification.request;
  if (trigger === null || !('type' in trigger) || trigger.type !== 'push') {
    return { ...content.data };
  }
  return { ...trigger.payload, ...trigger.remoteMessage?.data, ...content.data };
}

export const notifications: NotificationAdapter = {
  getPermissionStatus: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await createAndroidChannel();
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },
  async getPushToken() {
    await createAndroidChannel();
    try {
      const { type, data } = await Notifications.getDevicePushTokenAsync();
      return { token: data, platform: type === 'ios' ? 'ios' : 'android' };
    } catch {
      // Thrown in Expo Go on Android, and in a build without push credentials.
      return null;
    }
  },
  // Rejects on Android while offline or without push credentials. Revoking the session then stops them.
  deletePushToken: () => Notifications.unregisterForNotificationsAsync().catch(() => {}),
  async showNotification({ id, ...content }) {
    await createAndroidChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content,
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  },
  dismissAllNotifications: Notifications.dismissAllNotificationsAsync,
  subscribeToTaps(listener) {
    function reportTap(response: Notifications.NotificationResponse): void {
      // Otherwise the next subscriber would receive this tap again.
      Notifications.clearLastNotificationResponse();
      listener(getTapData(response));
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
