import { parseISO } from 'date-fns/parseISO';
import { subWeeks } from 'date-fns/subWeeks';
import { subYears } from 'date-fns/subYears';
import { formatCalendarDate } from '../../calendar/dates.ts';
import { type DateRange, getPeriodRange, type Period } from '../../calendar/periods.ts';
import type { ResolvedPeriod } from '../metrics/schemas.ts';

const WEEKS_PER_YEAR = 52;

/** A week keeps its weekdays. Other periods keep their dates, and 29 February becomes the 28th. */
export function toPreviousYearDate(period: Period, date: string): string {
  const day = parseISO(date);
  return formatCalendarDate(period === 'week' ? subWeeks(day, WEEKS_PER_YEAR) : subYears(day, 1));
}

export function getPreviousYearRange({ period, from }: ResolvedPeriod): DateRange {
  return getPeriodRange(period, toPreviousYearDate(period, from));
}

/** Returns the elapsed days of a period and the same days a year earlier, if there are any. */
export function listComparedRanges(
  resolved: ResolvedPeriod,
  today: string,
): [] | [current: DateRange, previous: DateRange] {
  const { period, from, to } = resolved;
  if (period === 'all' || from > today) return [];

  const previous = getPreviousYearRange(resolved);
  if (to < today) return [{ from, to }, previous];
  return [
    { from, to: today },
    { from: previous.from, to: toPreviousYearDate(period, today) },
  ];
}
