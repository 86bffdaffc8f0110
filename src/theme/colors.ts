export const tones = ['info', 'success', 'warning', 'danger', 'accent', 'neutral'] as const;

/** A status color. Each has a text token (`info`) and a background token (`infoTint`). */
export type Tone = (typeof tones)[number];

export const lightColors = {
  background: '#F9FAFB',
  surface: '#FFFFFF',
  surfaceMuted: '#F3F4F6',
  border: '#E5E7EB',
  inputBorder: '#8B95A5',
  text: '#111827',
  textMuted: '#5B6472',
  primary: '#2563EB',
  primaryStrong: '#1D4ED8',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#EBF3FF',
  positive: '#15803D',
  destructive: '#DC2626',
  header: '#2563EB',
  banner: '#374151',
  scrim: '#00000085',
  mediaBackground: '#000000',
  chartLine: '#3B82F6',
  chartComparison: '#8B95A5',
  info: '#1D4ED8',
  infoTint: '#EFF6FF',
  success: '#15803D',
  successTint: '#F0FDF4',
  warning: '#C2410C',
  warningTint: '#FFF7ED',
  danger: '#B91C1C',
  dangerTint: '#FEF2F2',
  accent: '#7E22CE',
  accentTint: '#FAF5FF',
  neutral: '#4B5563',
  neutralTint: '#F3F4F6',
};

export type ThemeColors = typeof lightColors;

export const darkColors: ThemeColors = {
  ...lightColors,
  background: '#0B1220',
  surface: '#151E2E',
  surfaceMuted: '#1F2A3D',
  border: '#273449',
  text: '#F3F4F6',
  textMuted: '#9CA8BA',
  header: '#151E2E',
  scrim: '#000000A6',
  info: '#93C5FD',
  infoTint: '#172B4D',
  success: '#86EFAC',
  successTint: '#12301F',
  warning: '#FDBA74',
  warningTint: '#3A2412',
  danger: '#FCA5A5',
  dangerTint: '#3B1A1E',
  accent: '#D8B4FE',
  accentTint: '#2C1D45',
  neutral: '#CBD5E1',
  neutralTint: '#1F2A3D',
};

/** The colors that text and icons can take. */
export type ContentTone = Tone | 'default' | 'muted' | 'onPrimary' | 'onPrimaryMuted';

export function getContentColor(colors: ThemeColors, tone: ContentTone): string {
  if (tone === 'default') return colors.text;
  if (tone === 'muted') return colors.textMuted;
  return colors[tone];
}
