import { AccessibilityInfo, Platform } from 'react-native';

import type { DeviceAdapters } from '../types';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { calendar } from './calendar';
import { files } from './files';
import { IosDateTimePicker } from './IosDateTimePicker';
import { NativeMap } from './NativeMap';
import { notifications } from './notifications';
import { secureStore } from './secureStore';

export { showForegroundNotifications } from './notifications';

export const nativeAdapters: DeviceAdapters = {
  Map: NativeMap,
  DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  secureStore,
  files,
  calendar,
  notifications,
  moveScreenReaderFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
