export const GUTTER = 16;
export const MAX_CONTENT_WIDTH = 640;
export const CARD_RADIUS_RATIO = 0.04;
export const CARD_SHADOW = '0 2px 6px rgba(0, 0, 0, 0.28)';
/** Limits the growth of text that shares a fixed row with controls. */
export const COMPACT_FONT_SCALE = 1.4;
