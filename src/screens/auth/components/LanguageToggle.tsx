import type { ReactElement } from 'react';

import { Chip } from '../../../components/Chip';
import { useLanguage } from '../../../hooks/useLanguage';
import { LANGUAGE_NAMES } from '../../../i18n/i18n';
import { useAppDispatch } from '../../../store/hooks';
import { languageSelected } from '../../../store/preferencesSlice';

export function LanguageToggle(): ReactElement {
  const dispatch = useAppDispatch();
  const otherLanguage = useLanguage() === 'ja' ? 'en' : 'ja';
  return (
    <Chip
      icon="translate"
      label={LANGUAGE_NAMES[otherLanguage]}
      onPress={() => dispatch(languageSelected(otherLanguage))}
    />
  );
}
