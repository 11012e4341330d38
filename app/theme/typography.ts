import type { TextStyle } from 'react-native';

// Official words are set in Tinos; the app's own words are in the system font.
const SERIF_REGULAR = 'Tinos_400Regular';
const SERIF_BOLD = 'Tinos_700Bold';

export const TYPOGRAPHY = {
  wordmark: { fontFamily: SERIF_BOLD, fontSize: 31, lineHeight: 38 },
  officialHeadline: { fontFamily: SERIF_BOLD, fontSize: 24, lineHeight: 28 },
  officialLongHeadline: { fontFamily: SERIF_BOLD, fontSize: 20, lineHeight: 24 },
  officialTitle: { fontFamily: SERIF_BOLD, fontSize: 18, lineHeight: 22 },
  officialRowTitle: { fontFamily: SERIF_BOLD, fontSize: 16, lineHeight: 20 },
  officialBody: { fontFamily: SERIF_REGULAR, fontSize: 18, lineHeight: 27 },
  officialExcerpt: { fontFamily: SERIF_REGULAR, fontSize: 16, lineHeight: 21 },

  screenTitle: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  heading: { fontSize: 19, lineHeight: 25, fontWeight: '700' },
  statistic: { fontSize: 28, lineHeight: 34, fontWeight: '700', fontVariant: ['tabular-nums'] },
  sectionTitle: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  overline: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  reading: { fontSize: 17, lineHeight: 27 },
  body: { fontSize: 16, lineHeight: 23 },
  bodySmall: { fontSize: 14, lineHeight: 20 },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '500' },
  button: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  smallLabel: { fontSize: 13, lineHeight: 17, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  metadata: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 2;

const MAX_HEADLINE_LENGTH = 110;

/** The variant of an order's title where it leads a screen. */
export function getTitleVariant(title: string): TextVariant {
  return title.length > MAX_HEADLINE_LENGTH ? 'officialLongHeadline' : 'officialHeadline';
}

export const NO_BREAK_SPACE = '\u00A0';
