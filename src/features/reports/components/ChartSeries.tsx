import type { ReactElement } from 'react';
import { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import type { ChartPoint } from '@/api/generated';
import { useThemeColors } from '@/theme';

import { findLatestIndex, toSvgPoints, type ChartScale } from '../chartGeometry';

interface SeriesLineProps {
  points: string;
  isPreviousYear?: boolean;
}

export function SeriesLine({
  points,
  isPreviousYear = false,
}: SeriesLineProps): ReactElement | null {
  const colors = useThemeColors();
  if (!points) return null;
  const stroke = isPreviousYear
    ? { stroke: colors.chartComparison, strokeWidth: 1.5, strokeDasharray: '3 4.5' }
    : { stroke: colors.chartLine, strokeWidth: 2.25 };
  return (
    <Polyline
      points={points}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      {...stroke}
    />
  );
}

function Marker({ x, y, color }: { x: number; y: number; color: string }): ReactElement {
  const { surface } = useThemeColors();
  return <Circle cx={x} cy={y} r={5} fill={color} stroke={surface} strokeWidth={2} />;
}

interface ChartSeriesProps {
  points: ChartPoint[];
  scale: ChartScale;
  /** Without it, only the latest point is marked. */
  selectedIndex?: number;
}

export function ChartSeries({ points, scale, selectedIndex }: ChartSeriesProps): ReactElement {
  const colors = useThemeColors();
  const { getX, getY, top, bottom } = scale;
  const latestIndex = findLatestIndex(points);
  const linePoints = toSvgPoints(
    points.map((point) => point.value),
    scale,
  );
  const previousPoints = toSvgPoints(
    points.map((point) => point.previousValue),
    scale,
  );

  const markedIndex = selectedIndex ?? latestIndex;
  const { value = null, previousValue = null } = points[markedIndex] ?? {};
  const x = getX(markedIndex);

  return (
    <>
      <Polygon
        points={`${getX(0)},${bottom} ${linePoints} ${getX(latestIndex)},${bottom}`}
        fill={colors.chartLine}
        fillOpacity={0.12}
      />
      <SeriesLine points={previousPoints} isPreviousYear />
      <SeriesLine points={linePoints} />
      {selectedIndex !== undefined && (
        <>
          <Line x1={x} x2={x} y1={top} y2={bottom} stroke={colors.textMuted} />
          {previousValue !== null && (
            <Marker x={x} y={getY(previousValue)} color={colors.chartComparison} />
          )}
        </>
      )}
      {value !== null && <Marker x={x} y={getY(value)} color={colors.chartLine} />}
    </>
  );
}
