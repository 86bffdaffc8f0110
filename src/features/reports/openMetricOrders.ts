import { router } from 'expo-router';

import type { Metric, SalesReport } from '@/api/generated';

/** Opens the list of the orders that add up to a figure. */
export function openMetricOrders(
  metric: Metric,
  { period, from }: Pick<SalesReport, 'period' | 'from'>,
): void {
  router.push({ pathname: '/sales', params: { metric, period, referenceDate: from } });
}
