import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { OfflineBanner } from './OfflineBanner';

interface Props {
  children: ReactNode;
}

/** The root of a screen: background, top safe area, offline banner and keyboard avoidance. */
export function Screen({ children }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    // Android needs the padding too, because edge-to-edge disables adjustResize.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isFocused}
      // The keyboard covers the bottom safe area, for which Footer already pads.
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: Math.max(insets.top, SPACING.sm),
        },
      ]}
    >
      <OfflineBanner />
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
