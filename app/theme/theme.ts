const lightColors = {
  screen: '#F8FAFC',
  surface: '#FFFFFF',
  fill: '#E6EDF6',
  divider: '#E0E5EC',
  text: '#0F172A',
  mutedText: '#556273',
  /** Chart marks and outlines that carry meaning but are not text. */
  mutedMark: '#8590A0',
  /** The unfilled part of a meter or switch. */
  track: '#CDD3DC',
  brand: '#005ED0',
  onBrand: '#FFFFFF',
  brandTint: '#DEEAF9',
  brandBorder: '#A5C5EE',
  /** Search matches, cited sentences and the larger treemap tiles. */
  highlight: '#C4DAF6',
  accent: '#A64704',
  accentTint: '#F7ECE4',
  accentBorder: '#E1C1AB',
  tag: '#EBEFF5',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  name: 'light' | 'dark';
  colors: Record<ColorName, string>;
}

export const lightTheme: Theme = { name: 'light', colors: lightColors };

export const darkTheme: Theme = {
  name: 'dark',
  colors: {
    screen: '#121212',
    surface: '#1E1E1E',
    fill: '#25282B',
    divider: '#34373B',
    text: '#EDEDED',
    mutedText: '#A0A0A0',
    mutedMark: '#74777C',
    track: '#45484D',
    brand: '#3B94FF',
    onBrand: '#121212',
    brandTint: '#1B2839',
    brandBorder: '#28486F',
    highlight: '#274366',
    accent: '#FB923C',
    accentTint: '#33281F',
    accentBorder: '#684528',
    tag: '#2A2C2F',
  },
};

/** The colours of tags and notices. `accent` is reserved for Breaking, changes and problems. */
export const TONE_COLORS = {
  neutral: { background: 'tag', border: 'divider', content: 'mutedText' },
  strong: { background: 'mutedText', border: 'mutedText', content: 'surface' },
  brand: { background: 'brandTint', border: 'brandBorder', content: 'brand' },
  accent: { background: 'accentTint', border: 'accentBorder', content: 'accent' },
} as const;

export type Tone = keyof typeof TONE_COLORS;
