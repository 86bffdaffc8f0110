import type { ChartPoint, Period, SalesReport } from '@/api/generated';
import { deviceLocale, formatCompactNumber, formatCount, type Formatters } from '@/utils';

import { NO_DATA_MESSAGE } from './periods';

export type ChartReport = Pick<SalesReport, 'period' | 'from' | 'to' | 'chart'>;
export type ChartUnit = 'money' | 'visits';

export interface ChartLabels {
  formatValue: (value: number) => string;
  formatAxisValue: (value: number) => string;
  formatPoint: (point: ChartPoint) => string;
  formatAxisPoint: (point: ChartPoint) => string;
  /** The number of points from one label of the time axis to the next. */
  axisStep: number;
  /** Whether a point spans several days, some of which are still ahead. */
  isInProgress: (point: ChartPoint) => boolean;
  /** The chart in words, for screen readers. */
  summary: string;
}

type TimeLabels = Pick<ChartLabels, 'formatPoint' | 'formatAxisPoint' | 'axisStep'>;

const MAX_YEAR_LABEL_COUNT = 5;
const hourFormat = new Intl.DateTimeFormat(deviceLocale, { hour: 'numeric', timeZone: 'UTC' });

function formatHour({ hour }: ChartPoint): string {
  return hourFormat.format(Date.UTC(2000, 0, 1, hour ?? 0));
}

function getTimeLabels({ period, chart }: ChartReport, formatters: Formatters): TimeLabels {
  const formatFields = (fields: Intl.DateTimeFormatOptions) => (point: ChartPoint) =>
    formatters.formatDateFields(point.from, fields);
  const formatMonthAndDay = formatFields({ month: 'short', day: 'numeric' });
  const formatYear = formatFields({ year: 'numeric' });

  const labelsByPeriod: Record<Period, TimeLabels> = {
    day: { formatPoint: formatHour, formatAxisPoint: formatHour, axisStep: 6 },
    week: {
      formatPoint: formatFields({ weekday: 'long' }),
      formatAxisPoint: formatFields({ weekday: 'short' }),
      axisStep: 1,
    },
    month: {
      formatPoint: formatMonthAndDay,
      formatAxisPoint: formatFields({ day: 'numeric' }),
      axisStep: 7,
    },
    quarter: {
      formatPoint: (point) =>
        `${formatMonthAndDay(point)} – ${formatMonthAndDay({ ...point, from: point.to })}`,
      formatAxisPoint: formatMonthAndDay,
      axisStep: 4,
    },
    year: {
      formatPoint: formatFields({ month: 'long' }),
      formatAxisPoint: formatFields({ month: 'short' }),
      axisStep: 2,
    },
    all: {
      formatPoint: formatYear,
      formatAxisPoint: formatYear,
      axisStep: Math.ceil(chart.points.length / MAX_YEAR_LABEL_COUNT),
    },
  };
  return labelsByPeriod[period];
}

function summarizeChart({ chart }: ChartReport, labels: Omit<ChartLabels, 'summary'>): string {
  const { formatValue, formatPoint } = labels;
  const values = chart.points.map((point) => point.value ?? 0);
  const total = values.reduce((sum, value) => sum + value, 0);
  const highestPoint = chart.points[values.indexOf(Math.max(...values))];

  const currentSummary = highestPoint?.value
    ? `${formatValue(total)} in total. Highest: ${formatPoint(highestPoint)}, ${formatValue(highestPoint.value)}.`
    : `${NO_DATA_MESSAGE}.`;
  if (!chart.comparison) return currentSummary;
  return `${currentSummary} A year earlier: ${formatValue(chart.comparison.value)}.`;
}

export function createChartLabels(
  report: ChartReport,
  unit: ChartUnit,
  formatters: Formatters,
): ChartLabels {
  const isMoney = unit === 'money';
  const today = formatters.getToday();
  const labels = {
    ...getTimeLabels(report, formatters),
    isInProgress: ({ from, to }: ChartPoint) => from <= today && today < to,
    formatValue: isMoney ? formatters.formatMoney : (value: number) => formatCount(value, 'visit'),
    formatAxisValue: isMoney ? formatters.formatCompactMoney : formatCompactNumber,
  };
  return { ...labels, summary: summarizeChart(report, labels) };
}
