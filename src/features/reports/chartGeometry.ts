import type { ChartPoint } from '@/api/generated';

const AVERAGE_CHARACTER_WIDTH_EM = 0.6;
const AXIS_MULTIPLIERS = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8];
const MIN_AXIS_MAXIMUM = 10;

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface ChartScale extends PlotArea {
  getX: (index: number) => number;
  getY: (value: number) => number;
  findNearestIndex: (x: number) => number;
}

/** Rounds up to an axis maximum whose half is a round integer too. */
export function getAxisMaximum(largestValue: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(largestValue, MIN_AXIS_MAXIMUM)));
  const candidates = AXIS_MULTIPLIERS.map((multiplier) => Math.round(multiplier * magnitude));
  return candidates.find((candidate) => candidate >= largestValue) ?? 10 * magnitude;
}

/** Spreads points evenly over `area`. A single point is centered. */
export function createScale(area: PlotArea, pointCount: number, axisMaximum: number): ChartScale {
  const width = area.right - area.left;
  const lastIndex = pointCount - 1;
  return {
    ...area,
    getX: (index) => area.left + width * (lastIndex === 0 ? 0.5 : index / lastIndex),
    getY: (value) => area.bottom - ((area.bottom - area.top) * value) / axisMaximum,
    findNearestIndex: (x) =>
      Math.round(lastIndex * Math.min(1, Math.max(0, (x - area.left) / width))),
  };
}

/** Returns the `points` attribute of an SVG polyline through the values that are not null. */
export function toSvgPoints(values: (number | null)[], scale: ChartScale): string {
  return values
    .flatMap((value, index) => (value === null ? [] : `${scale.getX(index)},${scale.getY(value)}`))
    .join(' ');
}

/** Returns the index of the last point that is not in the future, or 0 if all are. */
export function findLatestIndex(points: ChartPoint[]): number {
  return Math.max(
    0,
    points.findLastIndex((point) => point.value !== null),
  );
}

export function estimateLabelWidth(text: string, fontSize: number): number {
  return text.length * AVERAGE_CHARACTER_WIDTH_EM * fontSize;
}
