import { TextInput, View } from 'react-native';

import type { DeviceAdapters } from '@/adapters';
import { files } from '@/adapters/native/files';

/** Fakes of the native adapters, which have their own tests. `files` is the real adapter. */
export function createFakeAdapters(): DeviceAdapters {
  const secureValues = new Map<string, string>();
  return {
    // Move the pin with `fireEvent(screen.getByTestId('map'), 'positionChange', position)`.
    Map: (props) => <View testID="map" {...props} />,
    DateTimePicker: ({ value, onConfirm }) => (
      <TextInput testID="date-time-input" value={value} onChangeText={onConfirm} />
    ),
    files,
    secureStore: {
      getItem: async (key) => secureValues.get(key) ?? null,
      setItem: async (key, value) => void secureValues.set(key, value),
      deleteItem: async (key) => void secureValues.delete(key),
    },
    moveScreenReaderFocus: jest.fn(),
    calendar: { addEvent: jest.fn(async () => 'saved') },
    notifications: {
      getPermissionStatus: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      getPushToken: jest.fn(async () => null),
      deletePushToken: jest.fn(async () => {}),
      showNotification: jest.fn(async () => {}),
      dismissAllNotifications: jest.fn(async () => {}),
      subscribeToTaps: jest.fn(() => () => {}),
    },
  };
}
