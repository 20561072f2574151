import { getLocales } from 'react-native-localize';
import type { LocalizationAdapter } from '../DeviceAdapters';

/** MainApplication.kt appends this locale to select Japanese glyphs. It is not a user preference. */
const GLYPH_LANGUAGE_TAG = 'ja-ZZ';

export const localization: LocalizationAdapter = {
  getPreferredLanguages: () =>
    getLocales()
      .filter(locale => locale.languageTag !== GLYPH_LANGUAGE_TAG)
      .map(locale => locale.languageCode),
};
