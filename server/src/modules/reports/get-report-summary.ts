import type { StoreContext } from '../../context.ts';
import { resolvePeriod } from '../metrics/resolve-period.ts';
import { getSalesChart } from '../metrics/sales-chart.ts';
import type { PeriodQuery } from '../metrics/schemas.ts';
import { sumDailyTotals } from '../rollups/sum-daily-totals.ts';
import { getTrafficFigures } from '../traffic/get-traffic-figures.ts';
import { rankCustomers } from './get-customer-report.ts';
import { rankProducts } from './get-product-report.ts';
import type { ReportSummary } from './schemas.ts';

const TOP_ITEM_COUNT = 3;

export async function getReportSummary(
  context: StoreContext,
  query: PeriodQuery,
): Promise<ReportSummary> {
  const resolved = await resolvePeriod(context, query);
  const [totals, chart, traffic, products, customers] = await Promise.all([
    sumDailyTotals(context, resolved),
    getSalesChart(context, resolved),
    getTrafficFigures(context, resolved),
    rankProducts(context, resolved, { sort: 'revenue' }),
    rankCustomers(context, resolved),
  ]);
  return {
    ...resolved,
    ...totals,
    chart,
    traffic,
    topProducts: products.items.slice(0, TOP_ITEM_COUNT),
    topCustomers: customers.items.slice(0, TOP_ITEM_COUNT),
  };
}
