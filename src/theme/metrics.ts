export const SPACING = { xs: 4, sm: 8, md: 12, base: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const RADIUS = { iconTile: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const SIZE = {
  touchTarget: 48,
  button: 52,
  iconTile: 40,
  header: 56,
  /** The widest that one column of content gets. */
  column: 720,
} as const;

export const ANIMATION_DURATION_MS = 250;
