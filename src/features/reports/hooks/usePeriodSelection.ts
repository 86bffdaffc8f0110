import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';

import type { GetReportSummaryData, Period } from '@/api/generated';
import { zPeriod } from '@/api/generated/zod.gen';
import { useFormatters } from '@/utils';

import { addPeriods, formatPeriod, getPeriodStart, MIN_REFERENCE_DATE } from '../periods';

const routeParamsSchema = z.object({
  period: zPeriod.catch('month'),
  referenceDate: z.iso.date().optional().catch(undefined),
});

export interface PeriodSelection {
  /** For the API, and as the route parameters of another report. */
  query: Required<GetReportSummaryData['query']>;
  label: string;
  hasPrevious: boolean;
  hasNext: boolean;
  selectPeriod: (period: Period) => void;
  selectPrevious: () => void;
  selectNext: () => void;
}

export function usePeriodSelection(): PeriodSelection {
  const routeParams = useLocalSearchParams();
  const [selected, setSelected] = useState(() => routeParamsSchema.parse(routeParams));
  const formatters = useFormatters();
  const today = formatters.getToday();
  const { period } = selected;
  // One cache key per period, so that cached figures never appear under another period's label.
  const referenceDate = getPeriodStart(period, selected.referenceDate ?? today);
  const previousDate = addPeriods(referenceDate, period, -1);
  const nextDate = addPeriods(referenceDate, period, 1);

  return {
    query: { period, referenceDate },
    label: formatPeriod(period, referenceDate, formatters),
    hasPrevious: period !== 'all' && previousDate >= MIN_REFERENCE_DATE,
    hasNext: period !== 'all' && nextDate <= today,
    selectPeriod: (newPeriod) => setSelected({ period: newPeriod }),
    selectPrevious: () => setSelected({ period, referenceDate: previousDate }),
    selectNext: () => setSelected({ period, referenceDate: nextDate }),
  };
}
