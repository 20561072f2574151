import { useTranslation } from 'react-i18next';

import type { Language } from '../domain/models';
import { selectLanguage } from '../i18n/i18n';

export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return selectLanguage([i18n.language]);
}
