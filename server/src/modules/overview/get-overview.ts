import type { StoreContext } from '../../context.ts';
import { resolvePeriod } from '../metrics/resolve-period.ts';
import { getSalesChart } from '../metrics/sales-chart.ts';
import type { PeriodQuery } from '../metrics/schemas.ts';
import { sumDailyTotals } from '../rollups/sum-daily-totals.ts';
import { countLiveVisitors } from '../traffic/count-live-visitors.ts';
import { getAttention } from './get-attention.ts';
import { getOnboarding } from './get-onboarding.ts';
import type { Overview } from './schemas.ts';

export async function getOverview(context: StoreContext, query: PeriodQuery): Promise<Overview> {
  const resolved = await resolvePeriod(context, query);
  const [totals, chart, liveVisitors, attention] = await Promise.all([
    sumDailyTotals(context, resolved),
    getSalesChart(context, resolved),
    countLiveVisitors(context),
    getAttention(context),
  ]);
  const onboarding = totals.orderCount === 0 ? await getOnboarding(context) : null;
  return { ...resolved, ...totals, chart, liveVisitors, attention, onboarding };
}
