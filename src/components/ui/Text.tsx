import { createContext, useContext, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { fontFamilies, getContentColor, textStyles, useThemeColors } from '@/theme';
import type { ContentTone, FontWeight, TextVariant } from '@/theme';

export const MAX_FONT_SCALE = 2;

const IsNestedTextContext = createContext(false);

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: ContentTone;
  weight?: FontWeight;
  /** Layout classes only: `variant`, `tone` and `weight` set the font and color. */
  className?: string;
};

/** A nested Text inherits from its parent whatever it does not set. */
export function Text({ variant, tone, weight, style, ...props }: TextProps): ReactElement {
  const colors = useThemeColors();
  const isNested = useContext(IsNestedTextContext);
  const typography = {
    ...(!isNested && { ...textStyles.body, color: colors.text }),
    ...(variant && textStyles[variant]),
    ...(tone && { color: getContentColor(colors, tone) }),
    ...(weight && { fontFamily: fontFamilies[weight] }),
  };

  return (
    <IsNestedTextContext value>
      <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[typography, style]} {...props} />
    </IsNestedTextContext>
  );
}
