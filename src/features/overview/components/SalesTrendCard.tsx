import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { ChartInterval, Overview } from '@/api/generated';
import { Card, SplitLine, Text } from '@/components/ui';
import { ChartLegend, LineChart, useChartLabels } from '@/features/reports';

const TITLES: Record<ChartInterval, string> = {
  hour: 'Hourly sales',
  day: 'Daily sales',
  week: 'Weekly sales',
  month: 'Monthly sales',
  year: 'Yearly sales',
};

export function SalesTrendCard({ overview }: { overview: Overview }): ReactElement {
  const { period, chart, orderCount } = overview;
  const labels = useChartLabels(overview, 'money');
  const title = TITLES[chart.interval];

  return (
    <Card
      padded
      accessibilityLabel={`${title}. ${labels.summary} Opens Reports.`}
      onPress={() => router.push({ pathname: '/reports', params: { period } })}
    >
      <SplitLine trailing={<ChartLegend report={overview} />}>
        <Text weight="semibold">{title}</Text>
      </SplitLine>
      <LineChart size="compact" points={chart.points} labels={labels} isEmpty={orderCount === 0} />
    </Card>
  );
}
