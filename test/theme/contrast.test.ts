import { darkPalette, lightPalette } from '../../src/theme/palette';

// The formulas are WCAG's.
function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16) / 255)
    .map(part =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const GROUNDS = ['background', 'card', 'muted', 'greenTint'];
const PAIRS = [
  ...['text', 'secondText', 'green', 'red'].flatMap(ink =>
    GROUNDS.map(ground => [ink, ground]),
  ),
  ['red', 'redTint'],
  ['onFill', 'green'],
  ['onFill', 'red'],
  ['onHeader', 'header'],
  ['onToast', 'toast'],
  ['toastAction', 'toast'],
];

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('all text in the %s palette has a contrast of 4.5', (_name, palette) => {
  expect(
    PAIRS.filter(
      ([ink, ground]) => contrast(palette[ink], palette[ground]) < 4.5,
    ),
  ).toEqual([]);
});
