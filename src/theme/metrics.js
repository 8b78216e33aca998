// All values are in points.

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};
export const RADII = {control: 12, button: 14, card: 16, pill: 999};

export const MIN_TARGET_SIZE = 44;
export const BUTTON_HEIGHT = 50;
/** Keeps lines readable on a tablet. */
export const MAX_CONTENT_WIDTH = 640;
/** A narrower screen shortens or rearranges the lines that hold a birth date. */
export const MIN_REGULAR_SCREEN_WIDTH = 375;
