import type { TextStyle } from 'react-native';

export const MAX_FONT_SCALE = 2;

/** The limit for text that is already large, or that sits in an area that does not scroll. */
export const REDUCED_FONT_SCALE = 1.35;

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  fontWeight: '500' | '700' | '800',
): TextStyle {
  return { fontSize, lineHeight, fontWeight };
}

export const TYPOGRAPHY = {
  display: createTextStyle(30, 38, '800'),
  title: createTextStyle(26, 34, '800'),
  subtitle: createTextStyle(22, 29, '800'),
  heading: createTextStyle(18, 24, '700'),
  button: createTextStyle(17, 22, '700'),
  body: createTextStyle(16, 23, '500'),
  bodyStrong: createTextStyle(16, 22, '700'),
  secondary: createTextStyle(14, 20, '500'),
  secondaryStrong: createTextStyle(14, 20, '700'),
  caption: createTextStyle(12, 17, '500'),
  captionStrong: createTextStyle(12, 17, '700'),
};

export type TextVariant = keyof typeof TYPOGRAPHY;

/** At these limits, a title stays slightly larger than body text at MAX_FONT_SCALE. */
const TITLE_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: REDUCED_FONT_SCALE,
  title: REDUCED_FONT_SCALE,
  subtitle: 1.55,
};

export function getMaxFontScale(variant: TextVariant): number {
  return TITLE_FONT_SCALES[variant] ?? MAX_FONT_SCALE;
}
