/**
 * One family per weight. Never set `fontWeight`: Android falls back to the system font when a
 * runtime-loaded family is combined with a bold weight.
 */
export const fontFamilies = {
  regular: 'WorkSans_400Regular',
  medium: 'WorkSans_500Medium',
  semibold: 'WorkSans_600SemiBold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const textStyles = {
  display: { fontSize: 28, lineHeight: 34, fontFamily: fontFamilies.semibold },
  figure: { fontSize: 22, lineHeight: 27, fontFamily: fontFamilies.semibold },
  header: { fontSize: 19, lineHeight: 24, fontFamily: fontFamilies.semibold },
  heading: { fontSize: 16, lineHeight: 21, fontFamily: fontFamilies.semibold },
  title: { fontSize: 16, lineHeight: 21, fontFamily: fontFamilies.medium },
  body: { fontSize: 15, lineHeight: 20, fontFamily: fontFamilies.regular },
  label: { fontSize: 14, lineHeight: 19, fontFamily: fontFamilies.medium },
  metadata: { fontSize: 13, lineHeight: 17, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
} as const;

export type TextVariant = keyof typeof textStyles;
