import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { spacing, textStyles } from '@/theme';
import { useFormatters } from '@/utils';

import { MAX_FONT_SCALE, Text, type TextProps } from './Text';
import { estimateTextWidth } from './textWidth';

interface MoneyProps extends Pick<TextProps, 'variant' | 'tone' | 'weight' | 'className'> {
  /** In minor units. */
  amount: number;
  /** The width to fit in. Defaults to the content width of a card. */
  maxWidth?: number;
}

/** An amount in tabular digits. It shrinks to fit `maxWidth` and is never truncated. */
export function Money({
  amount,
  variant = 'body',
  weight = 'semibold',
  maxWidth,
  ...textProps
}: MoneyProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const text = useFormatters().formatMoney(amount);
  const { fontSize } = textStyles[variant];
  const availableWidth = maxWidth ?? width - 2 * (spacing.gutter + spacing.cardPadding);
  const textWidth = estimateTextWidth(text, fontSize * Math.min(fontScale, MAX_FONT_SCALE));
  const fittedFontSize = fontSize * Math.min(1, availableWidth / textWidth);

  return (
    <Text
      variant={variant}
      weight={weight}
      style={{ fontSize: fittedFontSize, fontVariant: ['tabular-nums'] }}
      {...textProps}
    >
      {text}
    </Text>
  );
}
