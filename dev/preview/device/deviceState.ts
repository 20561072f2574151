import type {
  PermissionName,
  PermissionStatus,
} from '../../../src/device/DeviceAdapters';

export interface DeviceSettings extends Record<
  PermissionName,
  PermissionStatus
> {
  isOnline: boolean;
  /** The phone's text size. The app reads it at launch. */
  fontScale: number;
  /** The value on the display of the drawn detector. */
  detectorReadingMgL: number;
}

export interface StoredNotification {
  id: string;
  title: string;
  body: string;
  triggerAt: string;
}

export interface NotificationState {
  scheduledNotifications: StoredNotification[];
  /** A press that the app has not received yet. */
  pressedNotificationId: string | null;
}

export const DEVICE_SETTINGS_KEY = 'dev:deviceSettings';
export const NOTIFICATIONS_KEY = 'dev:notifications';
export const KEYCHAIN_TOKEN_KEY = 'dev:keychainToken';
export const PHOTO_STORE_NAME = 'dev:photoFiles';

export const PERMISSION_LABELS: [PermissionName, string][] = [
  ['camera', 'Camera'],
  ['microphone', 'Microphone'],
  ['notifications', 'Notifications'],
];
