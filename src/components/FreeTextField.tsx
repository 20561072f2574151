import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { countCharacters } from '../domain/text';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends Omit<
  TextFieldProps,
  'value' | 'defaultValue' | 'maxLength'
> {
  /** The current text. To replace it from code, change the component's `key`. */
  text: string;
  maxCharacterCount: number;
}

/**
 * An uncontrolled input with a character counter. Setting `value` or `maxLength` on a TextInput
 * interrupts Japanese text composition, so the form checks the length on submit instead.
 */
export function FreeTextField({
  text,
  maxCharacterCount,
  style,
  ...fieldProps
}: Props): ReactElement {
  const characterCount = countCharacters(text);

  return (
    <TextField
      defaultValue={text}
      style={[fieldProps.multiline && styles.multiline, style]}
      {...fieldProps}
    >
      {characterCount > 0 && (
        <Text
          variant="caption"
          color={
            characterCount > maxCharacterCount ? 'danger' : 'textSecondary'
          }
          align="right"
          isTabular
        >
          {characterCount} / {maxCharacterCount}
        </Text>
      )}
    </TextField>
  );
}

const styles = StyleSheet.create({
  multiline: { paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
});
