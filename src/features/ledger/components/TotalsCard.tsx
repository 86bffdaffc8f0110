import type { ReactElement } from 'react';

import type { QueryState } from '@/api';
import { SummaryCard, SummarySkeleton, type SummaryMetric } from '@/components/ui';

interface TotalsCardProps<Totals> {
  query: QueryState<Totals>;
  getMetrics: (totals: Totals) => SummaryMetric[];
}

/** Two totals above a list. The list reports a failed load, so this renders nothing for one. */
export function TotalsCard<Totals>({
  query,
  getMetrics,
}: TotalsCardProps<Totals>): ReactElement | null {
  if (query.data) return <SummaryCard metrics={getMetrics(query.data)} />;
  return query.isFetching ? <SummarySkeleton tileCount={2} hasSpinner={false} /> : null;
}
