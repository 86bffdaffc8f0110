import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';
import { addCalendarDays, formatCalendarDate } from '../../calendar/dates.ts';
import { type DateRange, getPeriodRange, type Period } from '../../calendar/periods.ts';
import type { ResolvedPeriod } from '../metrics/schemas.ts';
import { getPreviousYearRange, toPreviousYearDate } from './previous-year.ts';
import type { ChartInterval } from './schemas.ts';

export const INTERVAL_BY_PERIOD: Record<Period, ChartInterval> = {
  day: 'hour',
  week: 'day',
  month: 'day',
  quarter: 'week',
  year: 'month',
  all: 'year',
};

const WEEKS_PER_QUARTER = 13;

/** The date ranges behind a chart's points. Ranges with the same index share a point. */
export interface Buckets {
  current: DateRange[];
  previous: DateRange[];
}

export function listBuckets(resolved: ResolvedPeriod): Buckets {
  const { period, from, to } = resolved;
  if (period === 'all') {
    const years = { from: getPeriodRange('year', from).from, to: getPeriodRange('year', to).to };
    return { current: toRanges(listStartDates(years, addYears), years.to), previous: [] };
  }

  const previousRange = getPreviousYearRange(resolved);
  if (period === 'quarter') {
    // Both years are split at the same calendar dates, so that a leap day shifts nothing.
    const startDates = listStartDates(resolved, addWeeks).slice(0, WEEKS_PER_QUARTER);
    const previousStartDates = startDates.map((date) => toPreviousYearDate(period, date));
    return {
      current: toRanges(startDates, to),
      previous: toRanges(previousStartDates, previousRange.to),
    };
  }

  const addIntervals = period === 'year' ? addMonths : addDays;
  return {
    current: toRanges(listStartDates(resolved, addIntervals), to),
    previous: toRanges(listStartDates(previousRange, addIntervals), previousRange.to),
  };
}

function listStartDates(
  range: DateRange,
  addIntervals: (date: Date, count: number) => Date,
): string[] {
  const firstDate = parseISO(range.from);
  const startDates: string[] = [];
  let startDate = range.from;
  while (startDate <= range.to) {
    startDates.push(startDate);
    startDate = formatCalendarDate(addIntervals(firstDate, startDates.length));
  }
  return startDates;
}

function toRanges(startDates: string[], lastDate: string): DateRange[] {
  return startDates.map((from, index) => {
    const nextStartDate = startDates[index + 1];
    return { from, to: nextStartDate ? addCalendarDays(nextStartDate, -1) : lastDate };
  });
}
