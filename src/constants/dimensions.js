export const SPACING = { tiny: 4, small: 8, medium: 12, page: 14, large: 20, huge: 32 };

export const RADIUS = { badge: 8, control: 10, button: 12, card: 14, dialog: 18, sheet: 20 };

export const BORDER_WIDTH = 1.5;

/** Minimum heights. A `compact` control always has a full-size equivalent. */
export const TARGET_SIZE = { compact: 40, regular: 48, large: 56, gloved: 60 };

export const MAX_CONTENT_WIDTH = 640;

/** Below this usable height, the in-call screens switch to their compact arrangement. */
export const COMPACT_HEIGHT_THRESHOLD = 740;
