import { getLocales } from 'react-native-localize';
import type { LocalizationAdapter } from '../DeviceAdapters';

export const localization: LocalizationAdapter = {
  getPreferredLanguages: () => getLocales().map(locale => locale.languageCode),
};
