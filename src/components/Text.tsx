import type { ReactElement } from 'react';
import {
  Text as NativeText,
  PixelRatio,
  Platform,
  StyleSheet,
  type TextProps,
} from 'react-native';

import type { ColorName } from '../theme/colors';
import { useFontFamily } from '../theme/fontFamily';
import { useTheme } from '../theme/ThemeContext';
import {
  getMaxFontScale,
  type TextVariant,
  TYPOGRAPHY,
} from '../theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives all digits the same width, so a changing number does not shift. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const fontFamily = useFontFamily();
  const maxFontScale = maxFontSizeMultiplier ?? getMaxFontScale(variant);
  // Android applies the limit to the font size but not to the line height.
  const isLineHeightOversized =
    Platform.OS === 'android' && PixelRatio.getFontScale() > maxFontScale;

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        { fontFamily, color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        isLineHeightOversized && styles.naturalLineHeight,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  naturalLineHeight: { lineHeight: undefined },
  tabular: { fontVariant: ['tabular-nums'] },
});
