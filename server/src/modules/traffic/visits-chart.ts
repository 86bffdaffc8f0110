import { and, eq } from 'drizzle-orm';
import { HOURS_PER_DAY } from '../../calendar/local-time.ts';
import type { StoreContext } from '../../context.ts';
import { buildChart } from '../charts/build-chart.ts';
import { defineRangeSumQuery } from '../charts/range-sums.ts';
import type { Chart } from '../charts/schemas.ts';
import type { ResolvedPeriod } from '../metrics/schemas.ts';
import { dailyTraffic } from './tables.ts';

export const sumVisitsByRange = defineRangeSumQuery(
  'sum_visits_by_range',
  dailyTraffic,
  dailyTraffic.visitCount,
);

async function sumByHour({ database, store }: StoreContext, date: string): Promise<number[]> {
  const [row] = await database
    .select()
    .from(dailyTraffic)
    .where(and(eq(dailyTraffic.storeId, store.id), eq(dailyTraffic.localDate, date)));
  return row?.hourlyVisitCounts ?? new Array<number>(HOURS_PER_DAY).fill(0);
}

export function getVisitsChart(context: StoreContext, resolved: ResolvedPeriod): Promise<Chart> {
  return buildChart(context, resolved, { sumByRange: sumVisitsByRange, sumByHour });
}
