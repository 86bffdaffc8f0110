import type { StoreContext } from '../../context.ts';
import { resolvePeriod } from '../metrics/resolve-period.ts';
import { getSalesChart } from '../metrics/sales-chart.ts';
import type { PeriodQuery } from '../metrics/schemas.ts';
import { sumDailyTotals } from '../rollups/sum-daily-totals.ts';
import type { SalesReport } from './schemas.ts';

export async function getSalesReport(
  context: StoreContext,
  query: PeriodQuery,
): Promise<SalesReport> {
  const resolved = await resolvePeriod(context, query);
  const [totals, chart] = await Promise.all([
    sumDailyTotals(context, resolved),
    getSalesChart(context, resolved),
  ]);
  const { totalSales, orderCount } = totals;
  const averageOrderValue = orderCount === 0 ? null : Math.round(totalSales / orderCount);
  return { ...resolved, ...totals, averageOrderValue, chart };
}
