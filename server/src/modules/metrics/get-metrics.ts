import { getPeriodRange } from '../../calendar/periods.ts';
import { getToday, type StoreContext } from '../../context.ts';
import { sumDailyTotals } from '../rollups/sum-daily-totals.ts';
import type { MetricsSnapshot, PeriodQuery } from './schemas.ts';

export async function getMetrics(
  context: StoreContext,
  query: PeriodQuery,
): Promise<MetricsSnapshot> {
  const { period, referenceDate = getToday(context) } = query;
  const range = getPeriodRange(period, referenceDate);
  return { period, ...range, ...(await sumDailyTotals(context, range)) };
}
