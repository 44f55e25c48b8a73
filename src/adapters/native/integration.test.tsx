/** The whole app on its native adapters, with only the libraries below them mocked. */
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { AccessibilityInfo, Platform } from 'react-native';

import { delayRoute, pressTwice } from '@/testing/faults';
import { createFakeAdapters } from '@/testing/fakeAdapters';
import { pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';

import { nativeAdapters } from '.';

jest.mock('react-native-maps', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-calendar/legacy', () => ({
  ...jest.requireActual('expo-calendar/legacy'),
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'saved' })),
  requestCalendarPermissionsAsync: async () => ({ granted: true }),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: () => {} })),
  clearLastNotificationResponse: () => {},
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ type: 'ios', data: 'device-token' }),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: async () => {},
  unregisterForNotificationsAsync: jest.fn(async () => {}),
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

const adapters = { ...nativeAdapters, Map: createFakeAdapters().Map };

/** A tap on a remote push, in the format of APNs or of FCM. */
function createTap(data: object) {
  const content = Platform.OS === 'ios' ? { payload: data } : { remoteMessage: { data } };
  return { notification: { request: { content: {}, trigger: { type: 'push', ...content } } } };
}

async function createBooking() {
  const actor = await testApi.createClient();
  const { id } = await testApi.createAppointment(actor, await testApi.createProfessional());
  return { actor, appointmentId: id };
}

test('a cold start from a push opens its screen above the tabs', async () => {
  const { actor, appointmentId } = await createBooking();
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValueOnce(createTap({ appointmentId }));

  await renderApp({ actor, adapters });
  await screen.findByRole('button', { name: 'Cancel appointment' });
  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Settings' })).toBeVisible();
});

test('a dialog takes the screen reader’s focus', async () => {
  await renderApp({ path: '/client/settings', actor: await testApi.createClient(), adapters });

  await pressButton('Sign out');

  await waitFor(() => expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalled());
  const [view, event] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall;
  expect([view.props.children, event]).toEqual(['Sign out?', 'focus']);
});

describe('signing out', () => {
  async function signOut(actor) {
    await renderApp({ path: '/client/settings', actor, adapters });
    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    await pressButton('Sign out');
    await screen.findByText('Sign in or sign up');
  }

  test('leaves no token in the keychain', async () => {
    const actor = await testApi.createClient();

    await signOut(actor);

    await waitFor(() =>
      expect([...SecureStore.keychain.values()].join()).not.toContain(actor.token),
    );
  });

  test('erases cached images and the shared file', async () => {
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
    const sharedDirectory = new Directory(Paths.cache, 'shared');
    sharedDirectory.create({ intermediates: true });

    await signOut(await testApi.createClient());

    expect([clearDiskCache.mock.calls.length, sharedDirectory.exists]).toEqual([1, false]);
  });

  test('unregisters the phone from remote pushes', async () => {
    const actor = await testApi.createClient();

    await signOut(actor);

    expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  test('stops pushes over the socket, even before the server has ended the session', async () => {
    const actor = await testApi.createClient();
    const request = await testApi.createRequest(actor);
    const revocation = delayRoute('DELETE /v1/auth/sessions/current', 'request');
    await signOut(actor);

    await testApi.createOffer(await testApi.createProfessional(), request);

    await waitFor(async () => expect(await testApi.listPushes(actor)).toHaveLength(1));
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
    revocation.release();
  });
});

describe('adding a calendar event twice', () => {
  async function openAppointment() {
    const { actor, appointmentId } = await createBooking();
    await renderApp({ path: `/appointments/${appointmentId}`, actor, adapters });
  }

  test('opens one editor for a double press', async () => {
    await openAppointment();

    await pressTwice('Add to device calendar');

    await screen.findByText('Added to your calendar');
    expect(createEventInCalendarAsync).toHaveBeenCalledTimes(1);
  });

  test('opens a second editor only after a confirmation', async () => {
    await openAppointment();
    await pressButton('Add to device calendar');
    await screen.findByText('Added to your calendar');

    await pressButton('Add to device calendar');
    await screen.findByText('Add it again?');
    expect(createEventInCalendarAsync).toHaveBeenCalledTimes(1);
    await pressButton('Add again');

    await waitFor(() => expect(createEventInCalendarAsync).toHaveBeenCalledTimes(2));
  });
});

describe('the time picker, on a phone in New York', () => {
  async function openPicker() {
    const actor = await testApi.createProfessional();
    await testApi.send(actor, 'PATCH', '/v1/me', {
      notificationPreferences: { quietFrom: '22:00', quietTo: '08:00' },
    });
    await renderApp({ path: '/account/alerts', actor, adapters });
    await pressButton(/^From/);
    return actor;
  }

  async function selectTime(date: Date) {
    if (Platform.OS === 'android') {
      await waitFor(() => expect(DateTimePickerAndroid.open).toHaveBeenCalled());
      act(() => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onValueChange({}, date));
    } else {
      fireEvent(await screen.findByTestId('date-time-picker'), 'valueChange', {}, date);
      await pressButton('Done');
    }
  }

  test('saves the wall-clock time that it shows', async () => {
    const actor = await openPicker();

    await selectTime(new Date(2027, 0, 16, 23, 30));

    await waitFor(async () =>
      expect((await testApi.send(actor, 'GET', '/v1/me')).notificationPreferences.quietFrom).toBe(
        '23:30',
      ),
    );
  });

  test('closes when a notification opens another screen', async () => {
    await openPicker();
    const listPickers = () => screen.UNSAFE_queryAllByType(adapters.DateTimePicker);
    await waitFor(() => expect(listPickers()).toHaveLength(1));

    const [reportTap] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock
      .lastCall;
    act(() => reportTap(createTap({ kind: 'report_resolved' })));

    await waitFor(() => expect(listPickers()).toHaveLength(0));
  });
});
