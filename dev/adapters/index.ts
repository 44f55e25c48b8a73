import type { DeviceAdapters } from '@/adapters';

import { PreviewMap } from '../map/PreviewMap';
import { calendar } from './calendar';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { notifications } from './notifications';
import { secureStore } from './secureStore';

export const previewAdapters: DeviceAdapters = {
  Map: PreviewMap,
  DateTimePicker,
  secureStore,
  files,
  calendar,
  notifications,
  // A browser's screen reader follows `aria-modal` by itself.
  moveScreenReaderFocus: () => {},
};
