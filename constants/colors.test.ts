import { DARK_COLORS, FILL_COLORS, LIGHT_COLORS } from './colors';

/** WCAG 2 relative luminance. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listColorPairs(colors) {
  const grounds = [colors.background, colors.card, colors.surface];
  const tones = [colors.primary, colors.success, colors.warning, colors.error, colors.neutral];
  const textColors = [colors.text, colors.secondaryText, ...tones.map((tone) => tone.text)];
  return [
    ...textColors.flatMap((textColor) => grounds.map((ground) => [textColor, ground])),
    ...tones.map((tone) => [tone.text, tone.tint]),
    [colors.text, colors.highlight],
  ];
}

it.each([
  ...listColorPairs(LIGHT_COLORS),
  ...listColorPairs(DARK_COLORS),
  [FILL_COLORS.text, FILL_COLORS.primary],
  [FILL_COLORS.text, FILL_COLORS.danger],
])('has a contrast of 4.5:1 for %s on %s', (textColor, ground) => {
  const luminances = [textColor, ground].map((color) => calculateLuminance(color) + 0.05);

  expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
});
