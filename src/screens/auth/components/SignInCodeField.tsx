import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import {
  CodeField,
  type RenderCellOptions,
} from 'react-native-confirmation-code-field';

import { Text } from '../../../components/Text';
import { normalizeSignInCode } from '../../../domain/credentials';
import { LIMITS } from '../../../domain/models';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';

interface Props {
  signInCode: string;
  hasError: boolean;
  onChange: (signInCode: string) => void;
}

export function SignInCodeField({
  signInCode,
  hasError,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();

  function renderCell({
    index,
    symbol,
    isFocused,
  }: RenderCellOptions): ReactElement {
    const focusColor = isFocused ? colors.accent : colors.inputBorder;
    const colorStyle = {
      backgroundColor: colors.surface,
      borderColor: hasError ? colors.danger : focusColor,
    };
    return (
      <View
        key={index}
        aria-hidden
        style={[styles.cell, isFocused && styles.focusedCell, colorStyle]}
      >
        <Text variant="title">{symbol}</Text>
      </View>
    );
  }

  return (
    <CodeField
      aria-label={t('auth.signInCode')}
      autoFocus
      autoComplete={Platform.select({
        android: 'email-otp',
        default: 'one-time-code',
      } as const)}
      keyboardType="number-pad"
      keyboardAppearance={colorScheme}
      cellCount={LIMITS.signInCodeLength}
      // The default limit would cut a pasted code that contains a space.
      maxLength={undefined}
      // The paste menu appears only beside a caret.
      caretHidden={false}
      value={signInCode}
      onChangeText={text => onChange(normalizeSignInCode(text))}
      renderCell={renderCell}
      rootStyle={styles.cells}
      textInputStyle={styles.hiddenInput}
    />
  );
}

const styles = StyleSheet.create({
  cells: { gap: SPACING.sm, marginTop: SPACING.md },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.input,
  },
  hiddenInput: { color: 'transparent' },
  focusedCell: { borderWidth: 2 },
});
