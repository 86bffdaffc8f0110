import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { YearComparison } from '@/api/generated';
import { Badge, Card, CardSection, MetadataText, Money, SplitLine, Text } from '@/components/ui';
import { formatNumber, useFormatters } from '@/utils';

import type { ChartReport, ChartUnit } from '../chartLabels';
import { formatGrowth, getGrowthTone } from '../growth';
import { useChartLabels } from '../hooks/useChartLabels';
import { ChartLegend } from './ChartLegend';
import { InteractiveChart } from './InteractiveChart';

function GrowthBadge({ growthRate }: YearComparison): ReactElement | null {
  if (growthRate === null) return null;
  return <Badge label={formatGrowth(growthRate)} tone={getGrowthTone(growthRate)} />;
}

interface ChartCardProps {
  title: string;
  report: ChartReport;
  unit: ChartUnit;
  total: number;
  isEmpty: boolean;
  /** Rows under the chart. */
  children?: ReactNode;
}

/** A period's total, its growth and its year-over-year chart. */
export function ChartCard(props: ChartCardProps): ReactElement {
  const { title, report, unit, total, isEmpty, children } = props;
  const { points, comparison } = report.chart;
  const labels = useChartLabels(report, unit);
  const { formatDateRange } = useFormatters();

  function describeComparison(): string {
    if (!comparison) return formatDateRange(report.from, report.to);
    if (comparison.value === 0) return 'Nothing to compare a year earlier';
    return `vs ${labels.formatValue(comparison.value)} · ${formatDateRange(comparison.from, comparison.to)}`;
  }

  return (
    <Card>
      <CardSection>
        <View>
          <SplitLine trailing={<ChartLegend report={report} />}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
          </SplitLine>
          <View className="mt-0.5 flex-row flex-wrap items-center gap-x-2">
            {unit === 'money' ? (
              <Money amount={total} variant="display" />
            ) : (
              <Text variant="display">{formatNumber(total)}</Text>
            )}
            {comparison && <GrowthBadge {...comparison} />}
          </View>
          <MetadataText>{describeComparison()}</MetadataText>
        </View>
        <InteractiveChart
          key={`${report.period} ${report.to}`}
          title={title}
          points={points}
          labels={labels}
          isEmpty={isEmpty}
        />
      </CardSection>
      {children}
    </Card>
  );
}
