import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Notice } from '../../../components/Notice';
import { TextField } from '../../../components/TextField';
import { LIMITS } from '../../../domain/models';
import {
  formatReading,
  isPositiveReading,
  parseReading,
  READING_UNIT,
} from '../../../domain/reading';
import { readingEdited } from '../../../store/draftSlice';
import { useAppDispatch } from '../../../store/hooks';

interface Props {
  ref: Ref<TextInput>;
  text: string;
}

export function ReadingField({ ref, text }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isTyping, setIsTyping] = useState(false);
  const reading = parseReading(text);
  const isPositive = isPositiveReading(reading.value);
  // A lone decimal point is invalid, but the next digit completes it.
  const isUnfinished =
    text === '' || (isTyping && !parseReading(`${text}0`).error);
  const errorCode = isUnfinished ? undefined : reading.error;

  function handleChange(nextText: string): void {
    setIsTyping(true);
    dispatch(readingEdited(nextText));
  }

  function handleBlur(): void {
    setIsTyping(false);
    if (!reading.error) dispatch(readingEdited(formatReading(reading.value)));
  }

  return (
    <TextField
      ref={ref}
      label={t('fields.reading')}
      unit={READING_UNIT}
      placeholder={formatReading(null)}
      textVariant="title"
      keyboardType="decimal-pad"
      returnKeyType="done"
      autoComplete="off"
      selectTextOnFocus
      value={text}
      hasDangerColor={isPositive}
      error={
        errorCode &&
        t(`validation.${errorCode}`, {
          maxReading: formatReading(LIMITS.readingMaxMgL),
        })
      }
      onChangeText={handleChange}
      onBlur={handleBlur}
    >
      {isPositive && (
        <Notice
          icon="alert"
          tone="danger"
          message={t('detector.positiveReading')}
        />
      )}
    </TextField>
  );
}
