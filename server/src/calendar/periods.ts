import { endOfDay } from 'date-fns/endOfDay';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfQuarter } from 'date-fns/endOfQuarter';
import { endOfYear } from 'date-fns/endOfYear';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfYear } from 'date-fns/startOfYear';
import { addCalendarDays, formatCalendarDate, getStartOfDay } from './dates.ts';

export const PERIODS = ['day', 'week', 'month', 'quarter', 'year', 'all'] as const;
export type Period = (typeof PERIODS)[number];

/** Calendar dates, both inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

/** Contains every date that the API accepts, in every timezone. */
export const ALL_TIME: DateRange = { from: '1969-01-01', to: '3000-12-31' };

// An ISO week starts on Monday.
const BOUNDARY_FUNCTIONS = {
  day: [startOfDay, endOfDay],
  week: [startOfISOWeek, endOfISOWeek],
  month: [startOfMonth, endOfMonth],
  quarter: [startOfQuarter, endOfQuarter],
  year: [startOfYear, endOfYear],
} as const;

/** Returns the period that contains `referenceDate`. */
export function getPeriodRange(period: Period, referenceDate: string): DateRange {
  if (period === 'all') return ALL_TIME;
  const [getStart, getEnd] = BOUNDARY_FUNCTIONS[period];
  const date = parseISO(referenceDate);
  return { from: formatCalendarDate(getStart(date)), to: formatCalendarDate(getEnd(date)) };
}

/** Converts calendar dates to instants: `start` is inclusive and `end` is exclusive. */
export function toInstantRange(range: DateRange, timezone: string): { start: Date; end: Date } {
  return {
    start: getStartOfDay(range.from, timezone),
    end: getStartOfDay(addCalendarDays(range.to, 1), timezone),
  };
}
