import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  toCalendarDate,
  toNoonInstant,
} from './calendarDates';
import { createFormatters } from './formatters';

const chicago = createFormatters({
  locale: 'en-US',
  timezone: 'America/Chicago',
  currency: 'USD',
  exponent: 2,
});

// 21:00 on October 22 in Chicago, and already October 23 in UTC and in Tokyo.
beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-10-23T02:00:00Z') }));
afterEach(() => jest.useRealTimers());

test('today is the date in the store timezone', () => {
  expect(chicago.getToday()).toBe('2026-10-22');
});

test.each([
  ['2026-10-22T05:00:00Z', 'Today'],
  ['2026-10-22T04:59:59Z', 'Yesterday'],
  ['2026-10-23', 'Tomorrow'],
  ['2026-01-01', 'Jan 1'],
  ['2024-01-01T01:50:00Z', 'Dec 31, 2023'],
])('a Chicago store shows %s as %s', (value, expectedText) => {
  expect(chicago.formatDate(value)).toBe(expectedText);
});

test('the last hour of a 25-hour day belongs to that day', () => {
  expect(toCalendarDate('2019-11-04T04:30:00Z', 'America/New_York')).toBe('2019-11-03');
});

test('a time is shown in the store timezone', () => {
  expect(chicago.formatDateTime('2026-10-22T14:41:00Z')).toMatch(/^Today, 9:41\sAM$/);
});

test('a timestamp shows the time only for today', () => {
  expect(chicago.formatTimestamp('2026-10-22T14:41:00Z')).toMatch(/^9:41\sAM$/);
  expect(chicago.formatTimestamp('2026-10-20T14:41:00Z')).toBe('Oct 20');
});

test('an inline date lowercases a day name but not a month', () => {
  expect(['2026-10-22', '2026-11-21'].map(chicago.formatInlineDate)).toEqual(['today', 'Nov 21']);
});

test.each([
  ['2026-11-21', 'In 30 days'],
  ['2026-10-10', '12 days ago'],
  ['2026-10-23', 'Tomorrow'],
])('%s is described as "%s"', (date, expectedText) => {
  expect(chicago.formatRelativeDays(date)).toBe(expectedText);
});

test.each([
  ['2026-10-01', '2026-10-22', 'Oct 1 – Oct 22'],
  ['2026-10-22', '2026-10-22', 'Oct 22'],
  ['2025-12-29', '2026-01-04', 'Dec 29, 2025 – Jan 4, 2026'],
])('the range from %s to %s reads "%s"', (from, to, expectedText) => {
  expect(chicago.formatDateRange(from, to)).toBe(expectedText);
});

test.each([
  ['America/Chicago', '2026-03-08T17:00:00.000Z'],
  ['Pacific/Kiritimati', '2026-03-07T22:00:00.000Z'],
  ['Pacific/Fiji', '2026-03-08T00:00:00.000Z'],
  ['Asia/Kathmandu', '2026-03-08T06:15:00.000Z'],
])('noon of 2026-03-08 in %s is %s', (timezone, expectedInstant) => {
  expect(toNoonInstant('2026-03-08', timezone)).toBe(expectedInstant);
});

test('adding days includes a leap day', () => {
  expect(addCalendarDays('2024-02-28', 2)).toBe('2024-03-01');
});

test('adding months clamps to the end of a shorter month', () => {
  expect(addCalendarMonths('2026-03-31', -1)).toBe('2026-02-28');
});

test('the day count is negative for an earlier date', () => {
  expect(countDaysBetween('2026-03-09', '2026-03-07')).toBe(-2);
});

test.each([
  ['2026-10-01', '2026-10-31', 'Oct 1 – Oct 22'],
  ['2026-09-01', '2026-09-30', 'Sep 1 – Sep 30'],
])('the elapsed range of %s to %s is %s', (from, to, expectedText) => {
  expect(chicago.formatElapsedRange(from, to)).toBe(expectedText);
});
