import { settings } from './settings.js';

const { locale, currency, currencyExponent } = settings;
const BYTES_PER_KILOBYTE = 1024;

/** @type {(minorUnits: number) => string} */
export function formatMoney(minorUnits) {
  return (minorUnits / 10 ** currencyExponent).toLocaleString(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: currencyExponent,
    maximumFractionDigits: currencyExponent,
  });
}

/** @type {(calendarDate: string) => string} */
export function formatCalendarDate(calendarDate) {
  return new Date(calendarDate).toLocaleDateString(locale, {
    dateStyle: 'medium',
    timeZone: 'UTC',
  });
}

// Messages are dated in the browser's timezone, so that they agree with the customer's clock.

/** @type {(instant: string | Date) => string} */
export function formatDay(instant) {
  const date = new Date(instant);
  if (date.toDateString() === new Date().toDateString()) return 'Today';
  return date.toLocaleDateString(locale, { dateStyle: 'medium' });
}

/** @type {(instant: string | Date) => string} */
export function formatTime(instant) {
  return new Date(instant).toLocaleTimeString(locale, { timeStyle: 'short' });
}

/** @type {(byteCount: number) => string} */
export function formatFileSize(byteCount) {
  const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  if (kilobytes < BYTES_PER_KILOBYTE) return `${kilobytes} KB`;
  const megabytes = kilobytes / BYTES_PER_KILOBYTE;
  return `${megabytes.toLocaleString(locale, { maximumFractionDigits: 1 })} MB`;
}
