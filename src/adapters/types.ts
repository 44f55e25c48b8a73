import type { ComponentType } from 'react';
import type { HostInstance } from 'react-native';

export type Coordinates = { lat: number; lng: number };

export type MapProps = {
  /** The map fills its parent and moves to keep `position`, and the circle if any, in view. */
  position: Coordinates;
  /** Radius of a circle drawn around `position`. */
  radiusKm?: number;
  /** False for an approximate area, where a pin would suggest an exact address. */
  showsPin: boolean;
  /** Fades the pin and draws a ring around it, since it is not at the door. */
  isApproximate?: boolean;
  /** When set, dragging the pin or tapping the map reports a new position. Otherwise the map is static. */
  onPositionChange?: (position: Coordinates) => void;
  accessibilityLabel: string;
};

/** Mounting the picker opens it. Values are wall-clock strings: `YYYY-MM-DD` or `HH:mm`. */
export type DateTimePickerProps = {
  mode: 'date' | 'time';
  title: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (value: string) => void;
  onDismiss: () => void;
};

export type SecureStoreAdapter = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
};

export type FileAdapter = {
  /** Copies `uri` to storage that survives a restart, and returns a name that stays valid after an app update. */
  saveDraftFile: (uri: string) => Promise<string>;
  getDraftFileUri: (name: string) => string;
  deleteDraftFile: (name: string) => Promise<void>;
  deleteAllDraftFiles: () => Promise<void>;
  /** Returns the local file at `uri` as a value that `FormData.append` accepts. */
  createUploadPart: (uri: string) => Promise<Blob>;
  /** Downloads `url` and passes the file to the system's viewer or share sheet. */
  shareRemoteFile: (options: {
    url: string;
    headers: Record<string, string>;
    fileName: string;
    mimeType: string;
  }) => Promise<void>;
  /** Deletes the local copy that `shareRemoteFile` left. */
  deleteSharedFile: () => Promise<void>;
};

export type CalendarEvent = {
  title: string;
  start: Date;
  end: Date;
  timeZone: string;
  location: string;
  notes: string;
};

export type CalendarAdapter = {
  /** Opens the system's event editor. Android does not report the outcome, hence `unknown`. */
  addEvent: (event: CalendarEvent) => Promise<'saved' | 'cancelled' | 'denied' | 'unknown'>;
};

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  data: Record<string, string>;
};

export type NotificationAdapter = {
  getPermissionStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Resolves to null in a build without push credentials. */
  getPushToken: () => Promise<{ token: string; platform: 'ios' | 'android' } | null>;
  /** Stops remote pushes until the next `getPushToken`, without a call to our server. */
  deletePushToken: () => Promise<void>;
  showNotification: (notification: LocalNotification) => Promise<void>;
  dismissAllNotifications: () => Promise<void>;
  /** Reports the data of each tapped notification, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps: (listener: (data: Record<string, unknown>) => void) => () => void;
};

/** The device capabilities that a browser lacks. Each entry point passes its own set to `Root`. */
export type DeviceAdapters = {
  Map: ComponentType<MapProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  secureStore: SecureStoreAdapter;
  files: FileAdapter;
  calendar: CalendarAdapter;
  notifications: NotificationAdapter;
  moveScreenReaderFocus: (view: HostInstance) => void;
};
