import type { StoreContext } from '../../context.ts';
import { sumDailyTotals } from '../rollups/sum-daily-totals.ts';
import { getTrafficFigures } from '../traffic/get-traffic-figures.ts';
import { resolvePeriod } from './resolve-period.ts';
import type { MetricsSnapshot, PeriodQuery } from './schemas.ts';

export async function getMetrics(
  context: StoreContext,
  query: PeriodQuery,
): Promise<MetricsSnapshot> {
  const resolved = await resolvePeriod(context, query);
  const [totals, traffic] = await Promise.all([
    sumDailyTotals(context, resolved),
    getTrafficFigures(context, resolved),
  ]);
  return { ...resolved, ...totals, ...traffic };
}
