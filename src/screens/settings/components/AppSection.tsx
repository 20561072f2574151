import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { OptionSheet } from '../../../components/OptionSheet';
import { SectionHeader } from '../../../components/SectionHeader';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useLanguage } from '../../../hooks/useLanguage';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../i18n/i18n';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  appearanceSelected,
  languageSelected,
} from '../../../store/preferencesSlice';
import { APPEARANCES } from '../../../theme/ThemeContext';
import { RemindersRow } from './RemindersRow';

export function AppSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const appearance = useAppSelector(state => state.preferences.appearance);
  const [languageSheet, openLanguageSheet] = useDisclosure();
  const [appearanceSheet, openAppearanceSheet] = useDisclosure();

  return (
    <>
      <SectionHeader title={t('settings.app')} />
      <ListCard>
        <ListRow
          icon="translate"
          tone="success"
          title={t('settings.language')}
          value={LANGUAGE_NAMES[language]}
          hasChevron
          onPress={openLanguageSheet}
        />
        <ListRow
          icon="theme-light-dark"
          tone="success"
          title={t('settings.appearance')}
          value={t(`settings.appearances.${appearance}`)}
          hasChevron
          onPress={openAppearanceSheet}
        />
        <RemindersRow />
      </ListCard>
      <OptionSheet
        {...languageSheet}
        title={t('settings.language')}
        options={LANGUAGES.map(value => ({
          value,
          label: LANGUAGE_NAMES[value],
        }))}
        value={language}
        onChange={value => dispatch(languageSelected(value))}
      />
      <OptionSheet
        {...appearanceSheet}
        title={t('settings.appearance')}
        options={APPEARANCES.map(value => ({
          value,
          label: t(`settings.appearances.${value}`),
        }))}
        value={appearance}
        onChange={value => dispatch(appearanceSelected(value))}
      />
    </>
  );
}
