import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Colors;
}

const LIGHT_THEME: Theme = { colorScheme: 'light', colors: LIGHT_COLORS };
const DARK_THEME: Theme = { colorScheme: 'dark', colors: DARK_COLORS };

export const AppearanceContext = createContext<Appearance>('system');

export function useTheme(): Theme {
  const appearance = useContext(AppearanceContext);
  const systemColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  return colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}
