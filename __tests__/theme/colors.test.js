import {DARK_COLORS, LIGHT_COLORS} from '../../src/theme/colors';

/** The relative luminance of WCAG 2. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(digits => {
    const value = parseInt(digits, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('in the %s theme', (_, colors) => {
  const tintPairs = Object.keys(colors)
    .filter(name => `${name}Tint` in colors)
    .map(name => [name, `${name}Tint`]);

  it.each([
    ...tintPairs,
    ['textSecondary', 'surfaceMuted'],
    ['onAccent', 'accent'],
    ['onAccent', 'danger'],
  ])('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(
      calculateContrast(colors[foreground], colors[background]),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
