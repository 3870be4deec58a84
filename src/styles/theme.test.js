import { darkTheme, lightTheme } from './theme';

const MIN_CONTRAST = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colorPair) {
  const luminances = colorPair.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function listTextPairs({ colors, tones, gradients }) {
  const combineColors = (texts, fills) =>
    texts.flatMap((text) => fills.map((fill) => [text, fill]));
  const surfaces = [colors.background, colors.surface];
  return [
    ...combineColors([colors.text, colors.textMuted, colors.primary], surfaces),
    ...combineColors([colors.onHeader, colors.onHeaderMuted, colors.accent], gradients.header),
    ...combineColors([colors.white], gradients.button),
    ...Object.values(tones).flatMap((tone) => combineColors([tone.text], [tone.fill, ...surfaces])),
    [colors.onPrimary, colors.primary],
    [colors.onAccent, colors.accent],
  ];
}

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('text in the %s theme meets the WCAG AA contrast', (_, theme) => {
  const failingPairs = listTextPairs(theme).filter((pair) => getContrast(pair) < MIN_CONTRAST);

  expect(failingPairs).toEqual([]);
});
