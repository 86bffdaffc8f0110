import * as calendar from './calendarDates';
import * as dates from './dates';
import * as money from './money';
import { parseMoney } from './parseMoney';

type CalendarDate = calendar.CalendarDate;
type Instant = calendar.Instant;

/** The money and date functions, bound to one store and locale. Amounts are in minor units. */
export interface Formatters {
  currencySymbol: string;
  formatMoney: (amount: number) => string;
  formatCompactMoney: (amount: number) => string;
  formatMoneyInput: (amount: number) => string;
  parseMoney: (text: string) => number | null;
  formatDate: (value: Instant) => string;
  formatInlineDate: (value: Instant) => string;
  formatShortDate: (value: Instant) => string;
  formatFullDate: (value: Instant) => string;
  formatDateFields: (value: Instant, fields: Intl.DateTimeFormatOptions) => string;
  formatDateRange: (from: CalendarDate, to: CalendarDate) => string;
  formatElapsedRange: (from: CalendarDate, to: CalendarDate) => string;
  formatRelativeDays: (value: Instant) => string;
  formatTime: (instant: Instant) => string;
  formatDateTime: (instant: Instant) => string;
  formatTimestamp: (instant: Instant) => string;
  countDaysFromToday: (value: Instant) => number;
  getToday: () => CalendarDate;
  toCalendarDate: (instant: Instant) => CalendarDate;
  toNoonInstant: (date: CalendarDate) => string;
}

export function createFormatters(format: money.MoneyFormat & dates.DateFormat): Formatters {
  return {
    currencySymbol: money.getCurrencySymbol(format),
    formatMoney: (amount) => money.formatMoney(amount, format),
    formatCompactMoney: (amount) => money.formatCompactMoney(amount, format),
    formatMoneyInput: (amount) => money.formatMoneyInput(amount, format),
    parseMoney: (text) => parseMoney(text, format),
    formatDate: (value) => dates.formatDate(value, format),
    formatInlineDate: (value) => dates.formatInlineDate(value, format),
    formatShortDate: (value) => dates.formatShortDate(value, format),
    formatFullDate: (value) => dates.formatFullDate(value, format),
    formatDateFields: (value, fields) => dates.formatDateFields(value, fields, format),
    formatDateRange: (from, to) => dates.formatDateRange(from, to, format),
    formatElapsedRange: (from, to) => dates.formatElapsedRange(from, to, format),
    formatRelativeDays: (value) => dates.formatRelativeDays(value, format),
    formatTime: (instant) => dates.formatTime(instant, format),
    formatDateTime: (instant) => dates.formatDateTime(instant, format),
    formatTimestamp: (instant) => dates.formatTimestamp(instant, format),
    countDaysFromToday: (value) => dates.countDaysFromToday(value, format),
    getToday: () => calendar.getToday(format.timezone),
    toCalendarDate: (instant) => calendar.toCalendarDate(instant, format.timezone),
    toNoonInstant: (date) => calendar.toNoonInstant(date, format.timezone),
  };
}
