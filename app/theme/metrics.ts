export const GUTTER = 16;
export const CARD_PADDING = 14;
export const CARD_BORDER_WIDTH = 1;
export const CARD_GAP = 10;
export const MIN_TOUCH_SIZE = 44;

/** Width of the content column on tablets and in landscape, gutters included. */
export const MAX_COLUMN_WIDTH = 680;

/** From this font scale on, side-by-side layouts stack. */
export const LARGE_FONT_SCALE = 1.35;

export const RADIUS = { tag: 6, badge: 8, control: 10, card: 12, sheet: 20, pill: 999 };

export const COLUMN_STYLE = {
  width: '100%',
  maxWidth: MAX_COLUMN_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: GUTTER,
} as const;
