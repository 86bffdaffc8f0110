import { getLocalHour } from '../../calendar/local-time.ts';
import { getToday, type StoreContext } from '../../context.ts';
import type { ResolvedPeriod } from '../metrics/schemas.ts';
import { INTERVAL_BY_PERIOD, listBuckets } from './buckets.ts';
import { listComparedRanges, toPreviousYearDate } from './previous-year.ts';
import type { RangeSumQuery } from './range-sums.ts';
import type { Chart, ChartPoint, YearComparison } from './schemas.ts';

/** The figure that a chart draws. */
export interface ChartSource {
  sumByRange: RangeSumQuery;
  /** Returns 24 sums, by hour in the store timezone. */
  sumByHour: (context: StoreContext, date: string) => Promise<number[]>;
}

export async function buildChart(
  context: StoreContext,
  resolved: ResolvedPeriod,
  source: ChartSource,
): Promise<Chart> {
  const interval = INTERVAL_BY_PERIOD[resolved.period];
  const listPoints = interval === 'hour' ? listHourPoints : listDatePoints;
  const [points, comparison] = await Promise.all([
    listPoints(context, resolved, source),
    compareWithPreviousYear(context, resolved, source),
  ]);
  return { interval, points: clearFutureValues(context, points), comparison };
}

async function listHourPoints(
  context: StoreContext,
  { period, from, to }: ResolvedPeriod,
  { sumByHour }: ChartSource,
): Promise<ChartPoint[]> {
  const [values, previousValues] = await Promise.all([
    sumByHour(context, from),
    sumByHour(context, toPreviousYearDate(period, from)),
  ]);
  return values.map((value, hour) => ({
    from,
    to,
    hour,
    value,
    previousValue: previousValues[hour] ?? null,
  }));
}

async function listDatePoints(
  context: StoreContext,
  resolved: ResolvedPeriod,
  { sumByRange }: ChartSource,
): Promise<ChartPoint[]> {
  const { current, previous } = listBuckets(resolved);
  const sums = await sumByRange(context, [...current, ...previous]);
  const values = sums.slice(0, current.length);
  const previousValues = sums.slice(current.length);

  // The previous year has one more bucket when only its February has a leap day.
  return [...current, ...previous.slice(current.length)].map((range, index) => ({
    ...range,
    hour: null,
    value: values[index] ?? null,
    previousValue: previousValues[index] ?? null,
  }));
}

/** Ends the line at the present, or at a later point if an external order is dated ahead. */
function clearFutureValues(context: StoreContext, points: ChartPoint[]): ChartPoint[] {
  const today = getToday(context);
  const currentHour = getLocalHour(context.now, context.store.timezone);
  const lastIndex = points.findLastIndex(
    ({ from, hour, value }) =>
      Boolean(value) ||
      (value !== null && (from < today || (from === today && (hour ?? 0) <= currentHour))),
  );
  return points.map((point, index) => (index > lastIndex ? { ...point, value: null } : point));
}

async function compareWithPreviousYear(
  context: StoreContext,
  resolved: ResolvedPeriod,
  { sumByRange }: ChartSource,
): Promise<YearComparison | null> {
  const ranges = listComparedRanges(resolved, getToday(context));
  if (ranges.length === 0) return null;

  const [currentValue = 0, value = 0] = await sumByRange(context, ranges);
  return { ...ranges[1], value, growthRate: value === 0 ? null : (currentValue - value) / value };
}
