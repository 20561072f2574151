import { createStoredState } from '../shared/storedState';
import {
  DEVICE_SETTINGS_KEY,
  NOTIFICATIONS_KEY,
  type DeviceSettings,
  type NotificationState,
} from './deviceState';

export const deviceSettingsStore = createStoredState<DeviceSettings>(
  DEVICE_SETTINGS_KEY,
  {
    isOnline: true,
    fontScale: 1,
    camera: 'granted',
    microphone: 'granted',
    notifications: 'granted',
    detectorReadingMgL: 0,
  },
);

export const notificationStore = createStoredState<NotificationState>(
  NOTIFICATIONS_KEY,
  {
    scheduledNotifications: [],
    pressedNotificationId: null,
  },
);
