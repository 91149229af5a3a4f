export const space = { 0: 0, 1: 4, 2: 8, 3: 12, 4: 16, 5: 20, 6: 24, 8: 32, true: 16 };
export const radius = { 0: 0, tile: 12, input: 14, card: 18, hero: 22, sheet: 28, round: 999 };

export const MIN_TARGET_SIZE = 44;
export const DISABLED_OPACITY = 0.45;
/** Caps the system text scale for large type and for text in fixed-size tiles. */
export const COMPACT_FONT_SCALE = 1.2;
