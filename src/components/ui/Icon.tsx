import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { getContentColor, useThemeColors, type ContentTone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ContentTone;
}

/** Decorative: screen readers skip it, so its meaning must also be in a label. */
export function Icon({ name, size = 20, tone = 'default' }: IconProps): ReactElement {
  const colors = useThemeColors();
  return <Ionicons aria-hidden name={name} size={size} color={getContentColor(colors, tone)} />;
}
