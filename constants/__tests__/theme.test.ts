import { DARK_COLORS, LIGHT_COLORS, TONES } from '../theme';

const TEXT_PAIRS = [
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ...['text', 'textMuted', 'success', 'danger', 'warning'].flatMap((name) => [
    [name, 'surface'],
    [name, 'background'],
  ]),
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const value = parseInt(hexByte, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('keeps a text contrast of 4.5 in the %s theme', (_, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ([foreground, background]) => getContrast(colors[foreground], colors[background]) < 4.5,
  );
  expect(failingPairs).toEqual([]);
});
