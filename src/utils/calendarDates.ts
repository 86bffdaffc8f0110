import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { getDateTimeFormat } from './intlCache';

/** A day without a time or timezone, as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

/** An ISO 8601 timestamp, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** Returns the day on which `value` falls in `timezone`. A calendar date is returned unchanged. */
export function toCalendarDate(value: Instant, timezone: string): CalendarDate {
  if (typeof value === 'string' && CALENDAR_DATE_PATTERN.test(value)) return value;
  return getDateTimeFormat('en-US', {
    timeZone: timezone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  })
    .format(new Date(value))
    .replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$1-$2');
}

export function getToday(timezone: string): CalendarDate {
  return toCalendarDate(Date.now(), timezone);
}

function getUtcOffsetMs(epochMs: number, timezone: string): number {
  const localTime = getDateTimeFormat('en-GB', {
    timeZone: timezone,
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  }).format(epochMs);
  return Date.parse(`${toCalendarDate(epochMs, timezone)}T${localTime}:00Z`) - epochMs;
}

/** Returns noon of `date` in `timezone` as an ISO timestamp, for a picked day sent as an instant. */
export function toNoonInstant(date: CalendarDate, timezone: string): string {
  const utcNoon = Date.parse(`${date}T12:00:00Z`);
  // The second lookup covers a daylight saving transition between UTC noon and local noon.
  const estimate = utcNoon - getUtcOffsetMs(utcNoon, timezone);
  return new Date(utcNoon - getUtcOffsetMs(estimate, timezone)).toISOString();
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return formatISO(addMonths(parseISO(date), monthCount), { representation: 'date' });
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}
