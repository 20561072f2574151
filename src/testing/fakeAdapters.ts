import { DeviceEventEmitter } from 'react-native';

import type {
  DateTimePickerAdapter,
  DeviceAdapters,
  NotificationsAdapter,
  PermissionsAdapter,
  PhotoFilesAdapter,
  Unsubscribe,
} from '../device/DeviceAdapters';
import { API_URL } from './factories';
import { phone } from './fakePhone';
import { server } from './fakeServer';
import { FakeCameraView, FakeInlinePicker, FakeWebView } from './fakeViews';

function subscribeToEvent<Value>(
  eventName: string,
  listener: (value: Value) => void,
): Unsubscribe {
  const subscription = DeviceEventEmitter.addListener(eventName, listener);
  return () => subscription.remove();
}

const photoFiles: PhotoFilesAdapter = {
  async savePhoto(_temporaryPath, fileName) {
    if (phone.isDiskFull) throw new Error('ENOSPC: no space left on device');
    phone.fileNames.add(fileName);
  },
  getPhotoUri: async fileName =>
    phone.fileNames.has(fileName) ? `file:///photos/${fileName}` : null,
  async appendPhoto(formData, fieldName, fileName) {
    formData.append(fieldName, {
      uri: `file:///photos/${fileName}`,
      name: fileName,
      type: 'image/jpeg',
    });
  },
  async downloadPhoto({ headers, fileName }) {
    if (!phone.isConnected) throw new Error('Connection failed');
    if (headers.Authorization !== `Bearer ${server.token}`) {
      return { statusCode: 401 };
    }
    phone.fileNames.add(fileName);
    return { statusCode: 200 };
  },
  listPhotos: async () => [...phone.fileNames],
  async deletePhoto(fileName) {
    phone.fileNames.delete(fileName);
  },
};

const permissions: PermissionsAdapter = {
  checkPermission: async name => phone.permissions[name],
  async requestPermission(name) {
    if (phone.permissions[name] === 'requestable') {
      phone.promptedPermissions.push(name);
      phone.permissions[name] = phone.promptResult;
    }
    return phone.permissions[name];
  },
  async openSettings() {
    phone.isSettingsOpen = true;
  },
  canScheduleExactAlarms: async () => phone.canScheduleExactAlarms,
  async openAlarmSettings() {
    phone.isAlarmSettingsOpen = true;
  },
};

const notifications: NotificationsAdapter = {
  async replaceScheduledNotifications(scheduledNotifications) {
    phone.scheduledNotifications = scheduledNotifications;
  },
  async cancelAllNotifications() {
    phone.scheduledNotifications = [];
  },
  subscribeToPresses(listener) {
    if (phone.launchNotificationId) listener(phone.launchNotificationId);
    phone.launchNotificationId = null;
    return subscribeToEvent('notificationPress', listener);
  },
};

function createDateTimePicker(): DateTimePickerAdapter {
  if (phone.pickerPresentation === 'inline') {
    return { presentation: 'inline', InlinePicker: FakeInlinePicker };
  }
  return {
    presentation: 'dialog',
    async openDialog(options) {
      phone.openedPickerDialogs.push(options);
      return phone.pickerResult;
    },
  };
}

/** Returns adapters that read and write `phone`. */
export function createFakeAdapters(): DeviceAdapters {
  return {
    config: { apiUrl: API_URL, appVersion: '1.0.0' },
    CameraView: FakeCameraView,
    WebView: FakeWebView,
    appearance: { setColorScheme() {} },
    dateTimePicker: createDateTimePicker(),
    gallery: {
      pickPhoto: async () => phone.galleryResult,
      async deleteTemporaryFiles() {},
    },
    haptics: { playEffect: effect => phone.hapticEffects.push(effect) },
    keepAwake: {
      setKeepAwake(isEnabled) {
        phone.isKeptAwake = isEnabled;
      },
    },
    keychain: {
      readToken: async () => phone.keychainToken,
      async writeToken(token) {
        phone.keychainToken = token;
      },
      async deleteToken() {
        phone.keychainToken = null;
      },
    },
    localization: { getPreferredLanguages: () => phone.preferredLanguages },
    network: {
      subscribeToConnectivity(listener) {
        listener(phone.isConnected);
        return subscribeToEvent('connectivityChange', listener);
      },
      refreshConnectivity: () =>
        DeviceEventEmitter.emit('connectivityChange', phone.isConnected),
    },
    notifications,
    permissions,
    photoFiles,
    splash: {
      async hideSplash() {
        phone.isSplashVisible = false;
      },
    },
  };
}
