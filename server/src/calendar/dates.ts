import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

// A calendar date is a `YYYY-MM-DD` string, so `<` and `>` compare two of them correctly.

export function formatCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function toLocalDate(instant: Date, timezone: string): string {
  return formatCalendarDate(new TZDate(instant, timezone));
}

export function addCalendarDays(date: string, dayCount: number): string {
  return formatCalendarDate(addDays(parseISO(date), dayCount));
}

export function countDaysBetween(earlierDate: string, laterDate: string): number {
  return differenceInCalendarDays(parseISO(laterDate), parseISO(earlierDate));
}

/** Returns the first instant of a calendar date in a timezone. */
export function getStartOfDay(date: string, timezone: string): Date {
  const day = parseISO(date);
  return new Date(new TZDate(day.getFullYear(), day.getMonth(), day.getDate(), timezone));
}
