export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { input: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const shadows = {
  card: '0 1px 3px rgba(17, 24, 39, 0.1)',
  floating: '0 6px 16px rgba(17, 24, 39, 0.24)',
  tabBar: '0 -2px 12px rgba(17, 24, 39, 0.1)',
} as const;

export const GUTTER = spacing.lg;
export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 50;
export const ANIMATION_DURATION_MS = 220;
