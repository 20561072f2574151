import { createContext, useContext } from 'react';
import { Platform } from 'react-native';

const BRAND_FONT_FAMILY = 'Figtree';

/**
 * Figtree has no Japanese glyphs, so the system supplies them. iOS picks Chinese glyph shapes unless
 * Japanese is among the phone's languages, so that case names the Japanese system font.
 */
export function selectFontFamily(
  language: string,
  preferredLanguages: string[],
): string {
  const hasWrongFallback =
    Platform.OS === 'ios' &&
    language === 'ja' &&
    !preferredLanguages.includes('ja');
  return hasWrongFallback ? 'Hiragino Sans' : BRAND_FONT_FAMILY;
}

export const FontFamilyContext = createContext(BRAND_FONT_FAMILY);

export function useFontFamily(): string {
  return useContext(FontFamilyContext);
}
