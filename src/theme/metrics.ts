export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = {
  input: 12,
  button: 14,
  card: 16,
  statusCard: 20,
  sheet: 28,
  pill: 999,
};

export const SIZES = {
  button: 54,
  input: 52,
  row: 46,
  touchTarget: 44,
  iconTile: 40,
};

export const TRANSITION_DURATION_MS = 220;
