export { addCalendarDays, addCalendarMonths } from './calendarDates';
export type { CalendarDate } from './calendarDates';
export { FormatProvider, useFormatters, useOptionalFormatters } from './FormatProvider';
export { createFormatters, type Formatters } from './formatters';
export { KEEP_EDITS } from './keepEdits';
export { getDecimalSeparator, MAX_AMOUNT } from './money';
export {
  deviceLocale,
  formatCompactNumber,
  formatCount,
  formatFileSize,
  formatNumber,
  formatPercent,
} from './numbers';
export {
  extractDigits,
  getInitials,
  joinMetadata,
  NO_BREAK_SPACE,
  normalizeDigits,
  preventLineBreaks,
} from './text';
