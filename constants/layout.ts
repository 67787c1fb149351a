export const SPACING = { xs: 4, sm: 8, row: 12, md: 16, lg: 24, xl: 32 } as const;

export const RADIUS = { badge: 6, control: 8, card: 10, dialog: 13, chip: 20 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Limits system font scaling in bars that cannot scroll. */
export const BAR_MAX_FONT_SCALE = 1.4;
