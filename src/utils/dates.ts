import {
  countDaysBetween,
  getToday,
  toCalendarDate,
  type CalendarDate,
  type Instant,
} from './calendarDates';
import { getDateTimeFormat } from './intlCache';
import { formatCount } from './numbers';

export interface DateFormat {
  locale: string;
  /** The store's IANA timezone. The phone's timezone is never used. */
  timezone: string;
}

const MONTH_AND_DAY: Intl.DateTimeFormatOptions = { month: 'short', day: 'numeric' };
const FULL_DATE: Intl.DateTimeFormatOptions = { ...MONTH_AND_DAY, year: 'numeric' };
const DAY_NAMES_BY_OFFSET = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

function isInCurrentYear(value: Instant, timezone: string): boolean {
  return toCalendarDate(value, timezone).slice(0, 4) === getToday(timezone).slice(0, 4);
}

/** Negative for a day in the past. */
export function countDaysFromToday(value: Instant, { timezone }: DateFormat): number {
  return countDaysBetween(getToday(timezone), toCalendarDate(value, timezone));
}

/** Formats the date `fields` of `value`: `{ month: 'long' }` gives "October". */
export function formatDateFields(
  value: Instant,
  fields: Intl.DateTimeFormatOptions,
  { locale, timezone }: DateFormat,
): string {
  const utcNoon = new Date(`${toCalendarDate(value, timezone)}T12:00:00Z`);
  return getDateTimeFormat(locale, { ...fields, timeZone: 'UTC' }).format(utcNoon);
}

/** "Oct 21, 2026". */
export function formatFullDate(value: Instant, format: DateFormat): string {
  return formatDateFields(value, FULL_DATE, format);
}

/** "Oct 21", with the year when it is not the current one. */
export function formatShortDate(value: Instant, format: DateFormat): string {
  const fields = isInCurrentYear(value, format.timezone) ? MONTH_AND_DAY : FULL_DATE;
  return formatDateFields(value, fields, format);
}

function findDayName(value: Instant, format: DateFormat): string | undefined {
  return DAY_NAMES_BY_OFFSET.get(countDaysFromToday(value, format));
}

/** "Today", "Yesterday", "Tomorrow" or the short date. */
export function formatDate(value: Instant, format: DateFormat): string {
  return findDayName(value, format) ?? formatShortDate(value, format);
}

/** `formatDate` for the middle of a phrase: "due today", "due Oct 21". */
export function formatInlineDate(value: Instant, format: DateFormat): string {
  return findDayName(value, format)?.toLowerCase() ?? formatShortDate(value, format);
}

/** "Today", "In 30 days" or "12 days ago". */
export function formatRelativeDays(value: Instant, format: DateFormat): string {
  const dayOffset = countDaysFromToday(value, format);
  const duration = formatCount(Math.abs(dayOffset), 'day');
  return findDayName(value, format) ?? (dayOffset > 0 ? `In ${duration}` : `${duration} ago`);
}

export function formatTime(instant: Instant, { locale, timezone }: DateFormat): string {
  const fields = { hour: 'numeric', minute: '2-digit', timeZone: timezone } as const;
  return getDateTimeFormat(locale, fields).format(new Date(instant));
}

/** "Today, 9:41 AM". */
export function formatDateTime(instant: Instant, format: DateFormat): string {
  return `${formatDate(instant, format)}, ${formatTime(instant, format)}`;
}

/** The time for an instant of today, otherwise the date. */
export function formatTimestamp(instant: Instant, format: DateFormat): string {
  const isToday = countDaysFromToday(instant, format) === 0;
  return isToday ? formatTime(instant, format) : formatDate(instant, format);
}

/** "Oct 1 – Oct 22". Both ends are inclusive, and both show the year if either needs it. */
export function formatDateRange(from: CalendarDate, to: CalendarDate, format: DateFormat): string {
  if (from === to) return formatShortDate(from, format);
  const isWithinOneYear = from.slice(0, 4) === to.slice(0, 4);
  return isWithinOneYear
    ? `${formatDateFields(from, MONTH_AND_DAY, format)} – ${formatShortDate(to, format)}`
    : `${formatDateFields(from, FULL_DATE, format)} – ${formatDateFields(to, FULL_DATE, format)}`;
}

/** Like `formatDateRange`, but a period that contains today ends today. */
export function formatElapsedRange(
  from: CalendarDate,
  to: CalendarDate,
  format: DateFormat,
): string {
  const today = getToday(format.timezone);
  return formatDateRange(from, from <= today && today < to ? today : to, format);
}
