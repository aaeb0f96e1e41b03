export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const GUTTER = SPACING.lg;

export const RADIUS = {
  input: 10,
  button: 12,
  card: 14,
  dialog: 16,
  chip: 22,
  sheet: 22,
  pill: 999,
};

export const TOUCH_TARGET = 44;
export const LARGE_TOUCH_TARGET = 56;
export const PILL_HEIGHT = 62;
