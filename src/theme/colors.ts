export const LIGHT_COLORS = {
  background: '#F5F6FA',
  surface: '#FFFFFF',
  surfaceMuted: '#EBEFF5',
  divider: '#E2E8F0',
  inputBorder: '#8794A8',
  text: '#0F172A',
  textSecondary: '#55647A',
  primary: '#152D5E',
  onPrimary: '#FFFFFF',
  accent: '#1D5BDB',
  accentSurface: '#EAF1FF',
  success: '#047857',
  successSurface: '#E3F8EF',
  warning: '#9A4A07',
  warningSurface: '#FEF3D7',
  danger: '#C81E1E',
  dangerSurface: '#FEECEC',
  neutral: '#55647A',
  neutralSurface: '#EBEFF5',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0B1320',
  surface: '#1A2438',
  surfaceMuted: '#243149',
  divider: '#2E3B52',
  inputBorder: '#66768F',
  text: '#F8FAFC',
  textSecondary: '#A3B1C6',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  accent: '#8AB4FF',
  accentSurface: '#1B3058',
  success: '#4ADE9F',
  successSurface: '#0E382E',
  warning: '#FCC64E',
  warningSurface: '#3D2D0D',
  danger: '#FF9191',
  dangerSurface: '#451A20',
  neutral: '#A3B1C6',
  neutralSurface: '#243149',
};

/** A foreground color that has a matching `${tone}Surface` background. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'neutral';

/** Colors that are the same in both color schemes. */
export const FIXED_COLORS = {
  white: '#FFFFFF',
  black: '#000000',
  brand: '#2563EB',
  destructive: '#C81E1E',
  banner: '#334155',
  backdrop: 'rgba(2, 6, 23, 0.6)',
  videoBackground: '#2A3547',
  overlay: 'rgba(15, 23, 42, 0.86)',
  translucentWhite: 'rgba(255, 255, 255, 0.2)',
  translucentBlack: 'rgba(2, 6, 23, 0.22)',
  plateNumber: '#14532D',
};

export type Gradient = readonly [startColor: string, endColor: string];

export const GRADIENTS = {
  brand: ['#2563EB', '#152D5E'],
  notDeparted: ['#27488C', '#152D5E'],
  onDuty: ['#2563EB', '#1E40AF'],
  overdue: ['#B45309', '#7C2D12'],
  returned: ['#047857', '#064E3B'],
} as const satisfies Record<string, Gradient>;
