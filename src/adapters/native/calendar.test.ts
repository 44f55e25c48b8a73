import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { calendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  ...jest.requireActual('expo-calendar/legacy'),
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'saved' })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const event = {
  title: 'Cut with Sofia',
  start: new Date('2027-01-16T17:00:00Z'),
  end: new Date('2027-01-16T18:00:00Z'),
  timeZone: 'Europe/Athens',
  location: 'Ermou 1',
  notes: '',
};

function setSystemVersion(version: string): void {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => setSystemVersion('17.0'));

test('opens the editor with the instants and the zone of the event', async () => {
  await calendar.addEvent(event);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      startDate: event.start,
      endDate: event.end,
      timeZone: 'Europe/Athens',
    }),
  );
});

test.each([
  ['saved', 'saved'],
  ['canceled', 'cancelled'],
  ['done', 'unknown'],
])('reports the editor action %s as %s', async (action, expected) => {
  (createEventInCalendarAsync as jest.Mock).mockResolvedValueOnce({ action });

  expect(await calendar.addEvent(event)).toBe(expected);
});

test('asks for no permission when the editor needs none', async () => {
  await calendar.addEvent(event);

  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

test('a denied permission blocks the editor only on iOS 16', async () => {
  setSystemVersion('16.4');

  expect(await calendar.addEvent(event)).toBe(Platform.OS === 'ios' ? 'denied' : 'saved');
});
