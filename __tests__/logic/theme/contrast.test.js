import { PALETTES } from '../../../src/theme/palette';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const TONES = ['accent', 'success', 'caution', 'error'];
const SURFACES = ['background', 'surface', 'surfaceRaised'];

const TEXT_PAIRS = [
  ...['text', 'textMuted', ...TONES].flatMap(text =>
    SURFACES.map(surface => [text, surface]),
  ),
  ...TONES.flatMap(tone =>
    ['text', 'textMuted', tone].map(text => [text, `${tone}Tint`]),
  ),
  ['textOnAccent', 'accentFill'],
];

// Relative luminance and contrast ratio as WCAG 2 defines them.
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_, colors) => {
  test.each(TEXT_PAIRS)('%s on %s meets WCAG AA', (text, surface) => {
    expect(
      computeContrast(colors[text], colors[surface]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('the border of a field meets WCAG AA', () => {
    expect(
      computeContrast(colors.borderStrong, colors.surface),
    ).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});
