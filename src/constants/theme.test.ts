import { COLORS_BY_ROLE } from './theme';

const ACCENTS = ['primary', 'fertile', 'period', 'pregnancy', 'warning', 'danger', 'assistant'];

const TEXT_PAIRS = [
  ...['textPrimary', 'textSecondary', ...ACCENTS].flatMap((text) =>
    ['background', 'surface', 'surfaceVariant'].map((background) => [text, background]),
  ),
  ...ACCENTS.flatMap((accent) => [
    [accent, `${accent}Container`],
    ['textPrimary', `${accent}Container`],
    ['onAccent', accent],
  ]),
  ['textSecondary', 'outlineVariant'],
];

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map((hexColor) => getLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

it.each([
  ['member', 'light'],
  ['member', 'dark'],
  ['pro', 'light'],
  ['pro', 'dark'],
])('gives all %s text a contrast of 4.5 in the %s theme', (role, scheme) => {
  const colors = COLORS_BY_ROLE[role][scheme];

  expect(
    TEXT_PAIRS.filter(([text, background]) => getContrast(colors[text], colors[background]) < 4.5),
  ).toEqual([]);
});
