import type { ReactElement } from 'react';
import { Circle, Line, Polygon } from 'react-native-svg';

import type { ChartPoint } from '@/api/generated';
import { useThemeColors } from '@/theme';

import { findLatestIndex, toSvgPoints, type ChartScale } from '../chartGeometry';
import type { ChartLabels } from '../chartLabels';
import { SeriesLine } from './SeriesLine';

interface PlotProps {
  points: ChartPoint[];
  scale: ChartScale;
}

export function ChartSeries({
  points,
  scale,
  labels,
}: PlotProps & { labels: ChartLabels }): ReactElement {
  const colors = useThemeColors();
  const { getX, bottom } = scale;
  const latestIndex = findLatestIndex(points);
  const values = points.map((point) => point.value);
  const finishedValues = points.map((point) => (labels.isInProgress(point) ? null : point.value));
  const previousValues = points.map((point) => point.previousValue);
  const linePoints = toSvgPoints(values, scale);

  return (
    <>
      <Polygon
        points={`${getX(0)},${bottom} ${linePoints} ${getX(latestIndex)},${bottom}`}
        fill={colors.chartLine}
        fillOpacity={0.12}
      />
      <SeriesLine variant="previous" points={toSvgPoints(previousValues, scale)} />
      {/* Shows where the solid line ends, so that an unfinished month does not read as a drop. */}
      <SeriesLine variant="inProgress" points={linePoints} />
      <SeriesLine variant="current" points={toSvgPoints(finishedValues, scale)} />
    </>
  );
}

function Marker({ x, y, color }: { x: number; y: number; color: string }): ReactElement {
  const { surface } = useThemeColors();
  return <Circle cx={x} cy={y} r={5} fill={color} stroke={surface} strokeWidth={2} />;
}

/** Marks the selected point in both years or, without a selection, the latest point. */
export function ChartMarkers({
  points,
  scale,
  selectedIndex,
}: PlotProps & { selectedIndex?: number }): ReactElement {
  const colors = useThemeColors();
  const hasSelection = selectedIndex !== undefined;
  const index = selectedIndex ?? findLatestIndex(points);
  const { value = null, previousValue = null } = points[index] ?? {};
  const x = scale.getX(index);

  return (
    <>
      {hasSelection && (
        <Line x1={x} x2={x} y1={scale.top} y2={scale.bottom} stroke={colors.textMuted} />
      )}
      {hasSelection && previousValue !== null && (
        <Marker x={x} y={scale.getY(previousValue)} color={colors.chartComparison} />
      )}
      {value !== null && <Marker x={x} y={scale.getY(value)} color={colors.chartLine} />}
    </>
  );
}
