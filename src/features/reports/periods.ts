import { formatISO } from 'date-fns/formatISO';
import { getQuarter } from 'date-fns/getQuarter';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfYear } from 'date-fns/startOfYear';

import type { Period } from '@/api/generated';
import type { FilterOption } from '@/components/ui';
import { addCalendarDays, addCalendarMonths, type CalendarDate, type Formatters } from '@/utils';

export const NO_DATA_MESSAGE = 'No data for this period';

export const PERIOD_OPTIONS: FilterOption<Period>[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'quarter', label: 'Quarter' },
  { value: 'year', label: 'Year' },
  { value: 'all', label: 'All' },
];

/** The earliest date that the API accepts. */
export const MIN_REFERENCE_DATE = '1970-01-01';

const START_FUNCTIONS = {
  day: startOfDay,
  week: startOfISOWeek,
  month: startOfMonth,
  quarter: startOfQuarter,
  year: startOfYear,
};

export function addPeriods(date: CalendarDate, period: Period, count: number): CalendarDate {
  switch (period) {
    case 'day':
      return addCalendarDays(date, count);
    case 'week':
      return addCalendarDays(date, 7 * count);
    case 'month':
      return addCalendarMonths(date, count);
    case 'quarter':
      return addCalendarMonths(date, 3 * count);
    case 'year':
      return addCalendarMonths(date, 12 * count);
    case 'all':
      return date;
  }
}

export function getPeriodStart(period: Period, date: CalendarDate): CalendarDate {
  if (period === 'all') return MIN_REFERENCE_DATE;
  return formatISO(START_FUNCTIONS[period](parseISO(date)), { representation: 'date' });
}

/** Names the period that starts on `date`: "Yesterday", "October 2026", "Q4 2026". */
export function formatPeriod(period: Period, date: CalendarDate, formatters: Formatters): string {
  const year = formatters.formatDateFields(date, { year: 'numeric' });
  switch (period) {
    case 'day':
      return formatters.formatDate(date);
    case 'week':
      return formatters.formatDateRange(date, addCalendarDays(date, 6));
    case 'month':
      return formatters.formatDateFields(date, { month: 'long', year: 'numeric' });
    case 'quarter':
      return `Q${getQuarter(parseISO(date))} ${year}`;
    case 'year':
      return year;
    case 'all':
      return 'All time';
  }
}
