import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FreeTextField } from '../../../components/FreeTextField';
import { LIMITS } from '../../../domain/models';
import { useFormField } from './useFormField';

export function NoteField(): ReactElement {
  const { t } = useTranslation();
  const { value, error, onChange } = useFormField('note');

  return (
    <FreeTextField
      label={t('form.note')}
      isLabelHidden
      placeholder={t('form.note')}
      multiline
      text={value}
      maxCharacterCount={LIMITS.noteMaxLength}
      error={error}
      onChangeText={onChange}
    />
  );
}
