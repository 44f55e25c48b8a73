import { getCalendars } from 'expo-localization';

import { api } from '@/api';
import type { AppThunk } from '@/store';

/** Sends the device's push token to the server, if notifications are allowed and it has one. */
export function registerPushToken(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters: { notifications } }) => {
    if ((await notifications.getPermissionStatus()) !== 'granted') return;
    const pushTokenInput = await notifications.getPushToken();
    if (!pushTokenInput) return;
    await dispatch(api.endpoints.registerPushToken.initiate({ pushTokenInput }, { track: false }));
  };
}

/** Sends the device's time zone, so that pushes and emails name a zone only where it differs. */
export function registerTimeZone(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const timeZoneInput = { timeZone: getCalendars()[0].timeZone };
    await dispatch(api.endpoints.registerTimeZone.initiate({ timeZoneInput }, { track: false }));
  };
}

/** Shows the system's prompt, unless the person has already answered it. */
export function requestPushPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters: { notifications } }) => {
    if ((await notifications.getPermissionStatus()) !== 'undetermined') return;
    await notifications.requestPermission();
    await dispatch(registerPushToken());
  };
}
