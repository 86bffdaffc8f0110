import { useMemo } from 'react';

import { useFormatters } from '@/utils';

import {
  createChartLabels,
  type ChartLabels,
  type ChartReport,
  type ChartUnit,
} from '../chartLabels';

export function useChartLabels(report: ChartReport, unit: ChartUnit): ChartLabels {
  const formatters = useFormatters();
  return useMemo(() => createChartLabels(report, unit, formatters), [report, unit, formatters]);
}
