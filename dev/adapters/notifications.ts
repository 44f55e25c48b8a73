import { randomUUID } from 'expo-crypto';
import { useSyncExternalStore } from 'react';

import type { LocalNotification, NotificationAdapter } from '@/adapters';

/** Set this localStorage key to `denied` to preview a denied permission. */
const PERMISSION_KEY = 'preview:notification-permission';
const PUSH_TOKEN_KEY = 'preview:push-token';

const tapListeners = new Set<(data: Record<string, unknown>) => void>();
const bannerListeners = new Set<() => void>();
let visibleNotification: LocalNotification | null = null;

export function setVisibleNotification(notification: LocalNotification | null): void {
  visibleNotification = notification;
  bannerListeners.forEach((listener) => listener());
}

function subscribeToBanner(listener: () => void): () => void {
  bannerListeners.add(listener);
  return () => bannerListeners.delete(listener);
}

export function useVisibleNotification(): LocalNotification | null {
  return useSyncExternalStore(subscribeToBanner, () => visibleNotification);
}

export function openNotification(notification: LocalNotification): void {
  setVisibleNotification(null);
  tapListeners.forEach((listener) => listener(notification.data));
}

export const notifications: NotificationAdapter = {
  async getPermissionStatus() {
    const status = localStorage.getItem(PERMISSION_KEY);
    return status === 'granted' || status === 'denied' ? status : 'undetermined';
  },
  async requestPermission() {
    const status = localStorage.getItem(PERMISSION_KEY) === 'denied' ? 'denied' : 'granted';
    localStorage.setItem(PERMISSION_KEY, status);
    return status;
  },
  async getPushToken() {
    const token = localStorage.getItem(PUSH_TOKEN_KEY) ?? randomUUID();
    localStorage.setItem(PUSH_TOKEN_KEY, token);
    return { token, platform: 'android' };
  },
  showNotification: async (notification) => setVisibleNotification(notification),
  deletePushToken: async () => {},
  dismissAllNotifications: async () => setVisibleNotification(null),
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
