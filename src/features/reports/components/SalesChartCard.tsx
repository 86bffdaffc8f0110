import type { PropsWithChildren, ReactElement } from 'react';

import type { SalesReport } from '@/api/generated';

import type { ChartReport } from '../chartLabels';
import { ChartCard } from './ChartCard';

type SalesChartReport = ChartReport & Pick<SalesReport, 'totalSales' | 'orderCount'>;

export function SalesChartCard(
  props: PropsWithChildren<{ report: SalesChartReport }>,
): ReactElement {
  const { totalSales, orderCount } = props.report;
  return (
    <ChartCard
      title="Total sales"
      unit="money"
      total={totalSales}
      isEmpty={orderCount === 0}
      {...props}
    />
  );
}
