import type { ReactElement } from 'react';

import type { Metric, Overview } from '@/api/generated';
import { SummaryCard, type SummaryMetric } from '@/components/ui';
import { formatGrowth, openMetricOrders } from '@/features/reports';
import { formatCount, formatPercent } from '@/utils';

function describeGrowth({ chart }: Overview): string {
  const growthRate = chart.comparison?.growthRate ?? null;
  return growthRate === null ? 'After refunds' : `${formatGrowth(growthRate)} on last year`;
}

function describeCollectedShare({ paid, totalSales }: Overview): string {
  if (totalSales === 0) return 'Nothing to collect';
  // Rounded down, so that 100% means that nothing is outstanding.
  return `${formatPercent(Math.floor((100 * paid) / totalSales) / 100)} collected`;
}

export function MetricCards({ overview }: { overview: Overview }): ReactElement {
  const linkMetric = (metric: Metric): Pick<SummaryMetric, 'amount' | 'onPress'> => ({
    amount: overview[metric],
    onPress: () => openMetricOrders(metric, overview),
  });

  return (
    <SummaryCard
      metrics={[
        {
          ...linkMetric('totalSales'),
          icon: 'trending-up-outline',
          label: 'Total sales',
          caption: describeGrowth(overview),
        },
        {
          ...linkMetric('grossSales'),
          icon: 'pricetags-outline',
          label: 'Gross sales',
          caption: formatCount(overview.orderCount, 'order'),
        },
        {
          ...linkMetric('paid'),
          icon: 'checkmark-circle-outline',
          label: 'Paid',
          caption: describeCollectedShare(overview),
        },
        {
          ...linkMetric('outstanding'),
          icon: 'time-outline',
          label: 'Outstanding',
          caption: formatCount(overview.unpaidCount, 'invoice'),
        },
      ]}
    />
  );
}
