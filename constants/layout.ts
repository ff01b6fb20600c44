export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADIUS = { input: 14, card: 16, hero: 24, sheet: 28, pill: 999 } as const;

/** Heights of the darker lower edge. */
export const EDGE_HEIGHT = { tile: 3, button: 4, hero: 5 } as const;

export const ICON_SIZE = { sm: 16, md: 20, lg: 24, xl: 28 } as const;

export const SCREEN_MARGIN = SPACING.lg;
export const MIN_TOUCH_SIZE = 48;
export const BUTTON_HEIGHT = 56;
export const PRESSED_OPACITY = 0.6;

/** Centers content in a 640 dp column on a tablet. */
export const CONTENT_COLUMN = { width: "100%", maxWidth: 640, alignSelf: "center" } as const;
