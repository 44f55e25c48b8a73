import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const library = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const data = { requestId: 'request-1' };

function createResponse(request: object) {
  return { notification: { request: { content: {}, trigger: null, ...request } } };
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reports permission %j as %s', async (permission, expected) => {
  library.getPermissionsAsync.mockResolvedValueOnce(permission);

  expect(await notifications.getPermissionStatus()).toBe(expected);
});

test('returns the device push token with its platform', async () => {
  library.getDevicePushTokenAsync.mockResolvedValueOnce({ type: Platform.OS, data: 'abc' });

  expect(await notifications.getPushToken()).toEqual({ token: 'abc', platform: Platform.OS });
});

test('returns no push token in a build without credentials', async () => {
  library.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('FirebaseApp is missing'));

  expect(await notifications.getPushToken()).toBeNull();
});

test('shows a local notification at once', async () => {
  await notifications.showNotification({ id: '1', title: 'New offer', body: '€48', data });

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: '1',
    content: { title: 'New offer', body: '€48', data },
    trigger: Platform.select({ ios: null, android: { channelId: 'default' } }),
  });
});

test.each([
  ['a local notification', { content: { data } }],
  ['an APNs push', { trigger: { type: 'push', payload: data } }],
  ['an FCM push', { trigger: { type: 'push', remoteMessage: { data } } }],
])('reports the data of a tap on %s', (_name, request) => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);

  library.addNotificationResponseReceivedListener.mock.lastCall[0](createResponse(request));

  expect(listener).toHaveBeenCalledWith(data);
});

test('reports the tap that launched the app', () => {
  const listener = jest.fn();
  library.getLastNotificationResponse.mockReturnValueOnce(createResponse({ content: { data } }));

  notifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(data);
});

test('clears a reported tap, so that the next subscriber does not get it', () => {
  library.getLastNotificationResponse.mockReturnValueOnce(createResponse({ content: { data } }));

  notifications.subscribeToTaps(jest.fn());

  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});
