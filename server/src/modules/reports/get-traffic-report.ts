import type { StoreContext } from '../../context.ts';
import { resolvePeriod } from '../metrics/resolve-period.ts';
import type { PeriodQuery } from '../metrics/schemas.ts';
import { getTrafficFigures } from '../traffic/get-traffic-figures.ts';
import { getVisitsChart } from '../traffic/visits-chart.ts';
import type { TrafficReport } from './schemas.ts';

export async function getTrafficReport(
  context: StoreContext,
  query: PeriodQuery,
): Promise<TrafficReport> {
  const resolved = await resolvePeriod(context, query);
  const [figures, chart] = await Promise.all([
    getTrafficFigures(context, resolved),
    getVisitsChart(context, resolved),
  ]);
  return { ...resolved, ...figures, chart };
}
