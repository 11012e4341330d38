import { darkTheme, lightTheme } from './theme';

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: ['screen', 'surface', 'fill', 'tag', 'brandTint', 'accentTint', 'highlight'],
  mutedText: ['screen', 'surface', 'fill', 'tag'],
  brand: ['screen', 'surface', 'fill', 'tag', 'brandTint', 'accentTint'],
  accent: ['screen', 'accentTint'],
  onBrand: ['brand'],
};

const COLOR_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

/** WCAG relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([lightTheme, darkTheme])('$name theme', ({ colors }) => {
  test.each(COLOR_PAIRS)('%s on %s has a contrast of at least 4.5', (text, background) => {
    const luminances = [colors[text], colors[background]].map((color) => getLuminance(color) + 0.05);

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
