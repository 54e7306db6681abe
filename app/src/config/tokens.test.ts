import { describe, expect, test } from 'vitest';
import { darkColors, lightColors } from './tokens';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TONE_NAMES = ['accent', 'success', 'warning', 'danger', 'resort'];
const SURFACE_NAMES = ['pageTop', 'pageBottom', 'bar', 'card', 'inset', 'accentTint'];
const TEXT_PAIRS = [
  ...['title', 'body', 'muted', ...TONE_NAMES].flatMap((text) =>
    SURFACE_NAMES.map((surface) => [text, surface]),
  ),
  ...TONE_NAMES.map((tone) => [tone, `${tone}Tint`]),
  ['onAccent', 'accent'],
];

describe.each(Object.entries({ lightColors, darkColors }))('%s', (_name, colors) => {
  test('text meets WCAG AA on every surface', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([text, surface]) => getContrastRatio(colors[text], colors[surface]) < 4.5,
    );
    expect(failingPairs).toEqual([]);
  });

  test('input borders meet WCAG AA for graphics', () => {
    expect(getContrastRatio(colors.inputBorder, colors.card)).toBeGreaterThanOrEqual(3);
  });
});
