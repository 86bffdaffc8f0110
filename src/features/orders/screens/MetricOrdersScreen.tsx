import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { usePagedList } from '@/api';
import type { Metric, MetricsSnapshot, Period } from '@/api/generated';
import {
  getMetricsOptions,
  listOrdersInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { EmptyState, SummaryCard, SummarySkeleton, type IconName } from '@/components/ui';
import { DetailScreen, PagedListBody } from '@/features/navigation';
import { useFormatters } from '@/utils';

import { OrderRow } from '../components/OrderRow';

const METRICS: Record<
  Metric,
  { title: string; icon: IconName; caption: string; emptyTitle: string }
> = {
  totalSales: {
    title: 'Total sales',
    icon: 'trending-up-outline',
    caption: 'After discounts and refunds',
    emptyTitle: 'No orders in this period',
  },
  grossSales: {
    title: 'Gross sales',
    icon: 'pricetags-outline',
    caption: 'Before discounts and refunds',
    emptyTitle: 'No orders in this period',
  },
  paid: {
    title: 'Paid',
    icon: 'checkmark-circle-outline',
    caption: "Paid so far on this period's orders",
    emptyTitle: 'No paid orders in this period',
  },
  outstanding: {
    title: 'Outstanding',
    icon: 'time-outline',
    caption: "Still due on this period's orders",
    emptyTitle: 'No unpaid orders in this period',
  },
};

function MetricSummary({
  metric,
  snapshot,
}: {
  metric: Metric;
  snapshot: MetricsSnapshot;
}): ReactElement {
  const { formatElapsedRange } = useFormatters();
  const { icon, caption } = METRICS[metric];
  const label =
    snapshot.period === 'all' ? 'All time' : formatElapsedRange(snapshot.from, snapshot.to);
  return <SummaryCard metrics={[{ icon, label, caption, amount: snapshot[metric] }]} />;
}

interface MetricOrdersScreenProps {
  metric: Metric;
  period: Period;
  referenceDate: string | undefined;
}

/** The orders whose contributions add up to one Overview figure. */
export function MetricOrdersScreen({
  metric,
  ...periodQuery
}: MetricOrdersScreenProps): ReactElement {
  const orders = usePagedList(listOrdersInfiniteOptions({ query: { metric, ...periodQuery } }));
  const metrics = useQuery({
    ...getMetricsOptions({ query: periodQuery }),
    // All four lists share this query, so a cached figure could be older than the rows.
    refetchOnMount: orders.isFetching ? 'always' : true,
  });
  const { title, icon, emptyTitle } = METRICS[metric];

  return (
    <DetailScreen title={title} query={orders}>
      <PagedListBody
        list={orders}
        relatedQueries={[metrics]}
        getKey={(order) => order.id}
        renderItem={(order) => <OrderRow order={order} amount={order.contribution} />}
        header={
          metrics.data ? (
            <MetricSummary metric={metric} snapshot={metrics.data} />
          ) : (
            metrics.isLoading && <SummarySkeleton tileCount={1} hasSpinner={false} />
          )
        }
        emptyState={<EmptyState icon={icon} title={emptyTitle} />}
      />
    </DetailScreen>
  );
}
