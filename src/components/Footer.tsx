import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { REDUCED_FONT_SCALE } from '../theme/typography';
import { Text } from './Text';

interface Props {
  children: ReactNode;
  /** Explains why the primary action is disabled. */
  hint?: string | null;
  isTransparent?: boolean;
}

/** Holds a screen's actions below its scrolling body. */
export function Footer({
  children,
  hint,
  isTransparent = false,
}: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.footer,
        { paddingBottom: insets.bottom + SPACING.sm },
        !isTransparent && {
          backgroundColor: colors.surface,
          borderTopColor: colors.divider,
        },
      ]}
    >
      {hint ? (
        <Text
          variant="secondary"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={REDUCED_FONT_SCALE}
        >
          {hint}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md - 1,
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
});
