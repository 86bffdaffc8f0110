import { TZDate } from '@date-fns/tz';
import { isExists } from 'date-fns/isExists';
import { millisecondsInMinute } from 'date-fns/constants';
import type { DateOrder } from '../schemas.ts';

const MAX_DATE_LENGTH = 50;
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const TIME_PATTERN =
  /(?:T|,? )(?<hour>[01]?\d|2[0-3]):(?<minute>[0-5]\d)(?::(?<second>[0-5]\d)(?:\.(?<fraction>\d+))?)? ?(?<meridiem>[AP]M)? ?(?<utc>Z|UTC|GMT)?(?:(?<sign>[+-])(?<offsetHours>[01]\d):?(?<offsetMinutes>[0-5]\d)?)?$/i;
const UNAMBIGUOUS_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/,
  /^(?<day>\d\d?)\.?[ -](?<month>[a-z]{3,9})\.?,?[ -](?<year>\d{4}|\d\d)$/i,
  /^(?<month>[a-z]{3,9})\.? (?<day>\d\d?),? (?<year>\d{4})$/i,
];
// With hyphens the year needs four digits, because 25-05-11 could also begin with the year.
const ORDERED_PATTERNS: Record<DateOrder, RegExp> = {
  day_first: /^(?<day>\d\d?)[-/.](?<month>\d\d?)[-/.](?<year>\d{4}|(?<!-)\d\d)$/,
  month_first: /^(?<month>\d\d?)[-/.](?<day>\d\d?)[-/.](?<year>\d{4}|(?<!-)\d\d)$/,
};

type Groups = Partial<Record<string, string>>;
type DateFields = [year: number, monthIndex: number, day: number];
type TimeFields = [hour: number, minute: number, second: number, millisecond: number];

export interface DateTime {
  fields: [...DateFields, ...TimeFields];
  /** Undefined for a local time. */
  offsetMinutes: number | undefined;
}

export function parseDateTime(text: string, order: DateOrder): DateTime | undefined {
  if (text.length > MAX_DATE_LENGTH) return undefined;
  const normalizedText = text.normalize('NFKC').replaceAll(/\s+/g, ' ');
  const timeMatch = TIME_PATTERN.exec(normalizedText);
  const dateFields = parseDate(normalizedText.slice(0, timeMatch?.index), order);
  const time = timeMatch?.groups ?? {};
  return (
    dateFields && { fields: [...dateFields, ...readTime(time)], offsetMinutes: readOffset(time) }
  );
}

export function toInstant({ fields, offsetMinutes }: DateTime, timezone: string): Date {
  return offsetMinutes === undefined
    ? new Date(new TZDate(...fields, timezone))
    : new Date(Date.UTC(...fields) - offsetMinutes * millisecondsInMinute);
}

function parseDate(text: string, order: DateOrder): DateFields | undefined {
  const pattern = UNAMBIGUOUS_PATTERNS.find((candidate) => candidate.test(text));
  const { year, month, day }: Groups =
    (pattern ?? ORDERED_PATTERNS[order]).exec(text)?.groups ?? {};
  if (!year || !month) return undefined;

  const century = Number(year) < 70 ? 2000 : 1900;
  const fullYear = Number(year) + (year.length === 2 ? century : 0);
  const monthIndex = /\d/.test(month)
    ? Number(month) - 1
    : MONTH_NAMES.findIndex((name) => name.startsWith(month.toLowerCase()));
  const fields: DateFields = [fullYear, monthIndex, Number(day)];
  return fullYear >= 1970 && fullYear <= 2999 && isExists(...fields) ? fields : undefined;
}

function readTime({
  hour = '0',
  minute = '0',
  second = '0',
  fraction = '',
  meridiem,
}: Groups): TimeFields {
  const meridiemHours = meridiem?.toUpperCase() === 'PM' ? 12 : 0;
  const hours = meridiem ? (Number(hour) % 12) + meridiemHours : Number(hour);
  return [hours, Number(minute), Number(second), Number(fraction.padEnd(3, '0').slice(0, 3))];
}

function readOffset({ utc, sign, offsetHours, offsetMinutes = '0' }: Groups): number | undefined {
  if (!sign) return utc ? 0 : undefined;
  return (sign === '-' ? -1 : 1) * (Number(offsetHours) * 60 + Number(offsetMinutes));
}
