import { darkColors, lightColors, tones, type ThemeColors } from './colors';

type TokenPair = [keyof ThemeColors, keyof ThemeColors];

function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linearChannel = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearChannel;
  }, 0);
}

function getContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const surfaces = ['background', 'surface', 'surfaceMuted'] as const;
const fills = ['primary', 'primaryStrong', 'positive', 'destructive', 'header', 'banner'] as const;
const textPairs: TokenPair[] = [
  ...(['text', 'textMuted', ...tones] as const).flatMap((text) =>
    surfaces.map((surface): TokenPair => [text, surface]),
  ),
  ...tones.map((tone): TokenPair => [tone, `${tone}Tint`]),
  ...fills.map((fill): TokenPair => ['onPrimary', fill]),
  ['onPrimaryMuted', 'primary'],
  ['onPrimaryMuted', 'primaryStrong'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s scheme', (_scheme, colors) => {
  test.each(textPairs)('%s on %s has a contrast of at least 4.5', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['inputBorder', 'chartLine', 'chartComparison', 'primary'] as const)(
    '%s on surface has a contrast of at least 3',
    (token) => {
      expect(getContrastRatio(colors[token], colors.surface)).toBeGreaterThanOrEqual(3);
    },
  );
});
