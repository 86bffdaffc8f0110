import { tzOffset } from '@date-fns/tz';
import { millisecondsInMinute } from 'date-fns/constants';

export const HOURS_PER_DAY = 24;

/** Returns a Date whose UTC fields are the local time. It is far cheaper to build than a TZDate. */
function shiftToTimezone(instant: Date, timezone: string): Date {
  return new Date(instant.getTime() + tzOffset(timezone, instant) * millisecondsInMinute);
}

/** Returns 0 to 23. The hour that repeats when daylight saving ends has one number. */
export function getLocalHour(instant: Date, timezone: string): number {
  return shiftToTimezone(instant, timezone).getUTCHours();
}

/** Returns `YYYY-MM-DD HH:mm:ss`, which spreadsheets read as a date and time. */
export function formatLocalDateTime(instant: Date, timezone: string): string {
  return shiftToTimezone(instant, timezone).toISOString().slice(0, 19).replace('T', ' ');
}
