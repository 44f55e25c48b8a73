// The package root's `createEventInCalendarAsync` only throws a deprecation error.
import {
  CalendarDialogResultActions,
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarAdapter } from '../types';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

async function ensureEditorAccess(): Promise<boolean> {
  const needsPermission =
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION;
  return !needsPermission || (await requestCalendarPermissionsAsync()).granted;
}

export const calendar: CalendarAdapter = {
  async addEvent({ start, end, ...details }) {
    if (!(await ensureEditorAccess())) return 'denied';
    const { action } = await createEventInCalendarAsync({
      ...details,
      startDate: start,
      endDate: end,
    });
    if (action === CalendarDialogResultActions.done) return 'unknown';
    return action === CalendarDialogResultActions.saved ? 'saved' : 'cancelled';
  },
};
