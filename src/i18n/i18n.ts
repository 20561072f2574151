import { createInstance, type i18n as I18n } from 'i18next';

import { type Language, LIMITS } from '../domain/models';
import en from './languages/en.json';
import ja from './languages/ja.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES: readonly Language[] = ['ja', 'en'];

/** Each name is written in its own language, so a driver can find it from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  ja: '日本語',
  en: 'English',
};

function isLanguage(languageCode: string): languageCode is Language {
  return languageCode in LANGUAGE_NAMES;
}

export function selectLanguage(preferredLanguages: string[]): Language {
  return preferredLanguages.find(isLanguage) ?? 'en';
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  // With bundled resources, initialization completes synchronously.
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, ja: { translation: ja } },
    interpolation: {
      // React Native renders no HTML, so escaping would show entities to the driver.
      escapeValue: false,
      // Lets any text quote one of the server's limits, such as {{noteMaxLength}}.
      defaultVariables: LIMITS,
    },
  });
  return i18n;
}
