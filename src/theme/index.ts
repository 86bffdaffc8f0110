export { darkColors, getContentColor, lightColors } from './colors';
export type { ContentTone, ThemeColors, Tone } from './colors';
export { radii, shadows, sizes, spacing } from './dimensions';
export { ThemeProvider } from './ThemeProvider';
export { fontFamilies, textStyles, type FontWeight, type TextVariant } from './typography';
export { useAppFonts } from './useAppFonts';
export { useThemeColors } from './useThemeColors';
