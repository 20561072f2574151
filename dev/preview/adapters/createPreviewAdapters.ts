import { version as appVersion } from '../../../package.json';
import type {
  DeviceAdapters,
  NetworkAdapter,
} from '../../../src/device/DeviceAdapters';
import { deviceSettingsStore } from '../device/deviceStores';
import { FakeCamera } from './FakeCamera';
import { fakeGallery } from './fakeGallery';
import { fakeKeychain } from './fakeKeychain';
import { fakeNotifications } from './fakeNotifications';
import { createFakePermissions } from './fakePermissions';
import { createFakePhotoFiles } from './fakePhotoFiles';
import { FakeWebView } from './FakeWebView';
import { WheelPicker } from './WheelPicker';

const fakeNetwork: NetworkAdapter = {
  subscribeToConnectivity(listener) {
    listener(deviceSettingsStore.getState().isOnline);
    return deviceSettingsStore.subscribe(({ isOnline }, previousSettings) => {
      if (isOnline !== previousSettings.isOnline) listener(isOnline);
    });
  },
  // The subscription also reports changes in the background, so its state is never stale.
  refreshConnectivity() {},
};

export function createPreviewAdapters(publicUrl: string): DeviceAdapters {
  // Effects that a browser cannot show are exposed as data attributes of <html>.
  const { dataset } = document.documentElement;

  return {
    config: { apiUrl: publicUrl, appVersion },
    CameraView: FakeCamera,
    WebView: FakeWebView,
    dateTimePicker: { presentation: 'inline', InlinePicker: WheelPicker },
    appearance: {
      setColorScheme(colorScheme) {
        dataset.colorScheme = colorScheme;
      },
    },
    gallery: fakeGallery,
    haptics: {
      playEffect(effect) {
        dataset.lastHapticEffect = effect;
      },
    },
    keepAwake: {
      setKeepAwake(isEnabled) {
        dataset.keepAwake = String(isEnabled);
      },
    },
    keychain: fakeKeychain,
    localization: {
      getPreferredLanguages: () =>
        navigator.languages.map(tag => tag.replace(/-.*/, '')),
    },
    network: fakeNetwork,
    notifications: fakeNotifications,
    permissions: createFakePermissions(),
    photoFiles: createFakePhotoFiles(publicUrl),
    splash: {
      async hideSplash() {
        dataset.splash = 'hidden';
      },
    },
  };
}
