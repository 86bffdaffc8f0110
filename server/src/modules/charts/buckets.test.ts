import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addCalendarDays } from '../../calendar/dates.ts';
import { type DateRange, getPeriodRange } from '../../calendar/periods.ts';
import { listBuckets } from './buckets.ts';
import { getPreviousYearRange, toPreviousYearDate } from './previous-year.ts';

const periods = fc.constantFrom('week', 'month', 'quarter', 'year');
const dates = fc.nat(40_000).map((dayCount) => addCalendarDays('1999-01-01', dayCount));

function expectExactCover(buckets: DateRange[], range: DateRange) {
  const nextStartDates = buckets.map(({ to }) => addCalendarDays(to, 1));
  expect([range.from, ...nextStartDates]).toEqual([
    ...buckets.map(({ from }) => from),
    addCalendarDays(range.to, 1),
  ]);
}

function findBucketIndex(buckets: DateRange[], date: string) {
  return buckets.findIndex(({ from, to }) => from <= date && date <= to);
}

test('buckets cover a period and its previous year without a gap or an overlap', async () => {
  const property = fc.property(periods, dates, (period, date) => {
    const resolved = { period, ...getPeriodRange(period, date) };

    const { current, previous } = listBuckets(resolved);

    expectExactCover(current, resolved);
    expectExactCover(previous, getPreviousYearRange(resolved));
  });
  await fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a date and its counterpart a year earlier have the same bucket index', async () => {
  const property = fc.property(periods, dates, (period, date) => {
    fc.pre(!date.endsWith('02-29'));

    const { current, previous } = listBuckets({ period, ...getPeriodRange(period, date) });

    const previousDate = toPreviousYearDate(period, date);
    expect(findBucketIndex(previous, previousDate)).toBe(findBucketIndex(current, date));
  });
  await fc.assert(property, { seed: 1, numRuns: 500 });
});
