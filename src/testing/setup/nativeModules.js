// Each of these libraries publishes a mock of its native module.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// expo-router/testing-library installs Reanimated's mock, under which the bottom sheet throws.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// jest-expo's stub returns undefined.
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

// The preset's ScrollView has no native view, and the bottom sheet registers it by the view's tag.
require('react-native').ScrollView.prototype._nativeTag = 1;
