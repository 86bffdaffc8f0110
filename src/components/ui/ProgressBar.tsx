import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useThemeColors, type Tone } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. Other values are clamped, and `NaN` (0 / 0) is drawn as 0. */
  progress: number;
  accessibilityLabel: string;
  tone?: Tone | 'primary';
  className?: string;
}

/** Unlike Paper's bar it does not animate, which would replay in each recycled list row. */
export function ProgressBar({
  progress,
  accessibilityLabel,
  tone = 'primary',
  className = '',
}: ProgressBarProps): ReactElement {
  const colors = useThemeColors();
  const percent = Math.round(100 * Math.min(1, Math.max(0, progress || 0)));
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`h-1.5 overflow-hidden rounded-full bg-border ${className}`}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colors[tone] }}
      />
    </View>
  );
}
