import Config from 'react-native-config';
import type { AppConfig } from '../DeviceAdapters';

const DEBUG_URL_PATTERN = /^https?:\/\/[^\s/]\S*$/;
const RELEASE_URL_PATTERN = /^https:\/\/[^\s/]\S*$/;

/** Reads the values that the native build took from `.env.development` or `.env.production`. */
export function readAppConfig(appVersion: string): AppConfig {
  const apiUrl = Config.API_URL ?? '';
  const urlPattern = __DEV__ ? DEBUG_URL_PATTERN : RELEASE_URL_PATTERN;
  if (!urlPattern.test(apiUrl)) {
    throw new Error(
      `Invalid API_URL="${apiUrl}": expected an https:// URL, or http:// in a debug build`,
    );
  }
  return { apiUrl: apiUrl.replace(/\/+$/, ''), appVersion };
}
