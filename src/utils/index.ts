export { addCalendarDays, addCalendarMonths, countDaysBetween } from './calendarDates';
export type { CalendarDate, Instant } from './calendarDates';
export { FormatProvider, useFormatters, useOptionalFormatters } from './FormatProvider';
export { createFormatters, type Formatters } from './formatters';
export { KEEP_EDITS } from './keepEdits';
export {
  deviceLocale,
  formatCompactNumber,
  formatCount,
  formatFileSize,
  formatNumber,
  formatPercent,
  pluralizeNoun,
} from './numbers';
export { getInitials, joinMetadata, normalizeDigits } from './text';
