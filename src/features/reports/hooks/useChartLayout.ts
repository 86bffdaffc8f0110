import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import type { ChartPoint } from '@/api/generated';
import { spacing, textStyles } from '@/theme';

import { createScale, estimateLabelWidth, getAxisMaximum, type ChartScale } from '../chartGeometry';
import type { ChartLabels } from '../chartLabels';

const SIZES = {
  compact: { plotHeight: 66, tickFractions: [0, 1] },
  full: { plotHeight: 136, tickFractions: [0, 0.5, 1] },
};
const MAX_LABEL_SCALE = 1.4;
/** Keeps a marker at the plot's edge from being clipped. */
const PLOT_PADDING = 8;

export type ChartSize = keyof typeof SIZES;

export interface ChartLayout {
  width: number;
  height: number;
  fontSize: number;
  valueTicks: number[];
  scale: ChartScale;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useChartLayout(
  points: ChartPoint[],
  { formatAxisValue }: ChartLabels,
  size: ChartSize,
): ChartLayout {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth - 2 * (spacing.gutter + spacing.cardPadding));
  const fontSize = textStyles.caption.fontSize * Math.min(fontScale, MAX_LABEL_SCALE);
  const { plotHeight, tickFractions } = SIZES[size];

  const largestValue = Math.max(
    ...points.flatMap(({ value, previousValue }) => [value ?? 0, previousValue ?? 0]),
  );
  const axisMaximum = getAxisMaximum(largestValue);
  const valueTicks = largestValue > 0 ? tickFractions.map((share) => share * axisMaximum) : [0];
  const labelWidths = valueTicks.map((tick) => estimateLabelWidth(formatAxisValue(tick), fontSize));
  const area = {
    left: Math.max(...labelWidths) + PLOT_PADDING,
    right: width - PLOT_PADDING,
    top: PLOT_PADDING,
    bottom: PLOT_PADDING + plotHeight,
  };

  return {
    width,
    height: area.bottom + PLOT_PADDING + 1.2 * fontSize,
    fontSize,
    valueTicks,
    scale: createScale(area, points.length, axisMaximum),
    onLayout: ({ nativeEvent: { layout } }) => {
      // A screen that is covered by another one can report a width of 0.
      if (layout.width > 0) setWidth(layout.width);
    },
  };
}
