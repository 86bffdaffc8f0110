import type { ReactElement } from 'react';
import { Polyline } from 'react-native-svg';

import { useThemeColors } from '@/theme';

const STROKES = {
  current: { colorName: 'chartLine', strokeWidth: 2.25 },
  inProgress: { colorName: 'chartLine', strokeWidth: 2, strokeDasharray: '0.1 4.5' },
  previous: { colorName: 'chartComparison', strokeWidth: 1.5, strokeDasharray: '3 4.5' },
} as const;

interface SeriesLineProps {
  variant: keyof typeof STROKES;
  points: string;
}

export function SeriesLine({ variant, points }: SeriesLineProps): ReactElement | null {
  const colors = useThemeColors();
  const { colorName, ...strokeProps } = STROKES[variant];
  if (!points) return null;
  return (
    <Polyline
      points={points}
      fill="none"
      stroke={colors[colorName]}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...strokeProps}
    />
  );
}
