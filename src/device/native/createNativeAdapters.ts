import type { DeviceAdapters } from '../DeviceAdapters';
import { appearance } from './appearance';
import { CameraView } from './CameraView';
import { readAppConfig } from './config';
import { createDateTimePicker } from './dateTimePicker';
import { gallery } from './gallery';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { keychain } from './keychain';
import { localization } from './localization';
import { network } from './network';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { photoFiles } from './photoFiles';
import { splash } from './splash';
import { WebView } from './WebView';

export function createNativeAdapters(appVersion: string): DeviceAdapters {
  return {
    config: readAppConfig(appVersion),
    CameraView,
    WebView,
    appearance,
    dateTimePicker: createDateTimePicker(),
    gallery,
    haptics,
    keepAwake,
    keychain,
    localization,
    network,
    notifications,
    permissions,
    photoFiles,
    splash,
  };
}
