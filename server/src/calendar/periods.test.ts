import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getStartOfDay, toLocalDate } from './dates.ts';
import { getPeriodRange, PERIODS, toInstantRange } from './periods.ts';

describe('getPeriodRange', () => {
  it.each([
    ['day', '2024-02-18', '2024-02-18'],
    ['week', '2024-02-12', '2024-02-18'],
    ['month', '2024-02-01', '2024-02-29'],
    ['quarter', '2024-01-01', '2024-03-31'],
    ['year', '2024-01-01', '2024-12-31'],
  ] as const)('gives the %s of Sunday 2024-02-18', (period, from, to) => {
    expect(getPeriodRange(period, '2024-02-18')).toEqual({ from, to });
  });
});

describe('getStartOfDay', () => {
  it('starts at 01:00 when daylight saving skips midnight', () => {
    expect(getStartOfDay('2018-11-04', 'America/Sao_Paulo')).toEqual(new Date('2018-11-04T03:00Z'));
  });

  it('takes the first midnight when daylight saving repeats it', () => {
    expect(getStartOfDay('2023-11-05', 'America/Havana')).toEqual(new Date('2023-11-05T04:00Z'));
  });
});

describe('toInstantRange', () => {
  it('contains every instant whose local date is in the period', async () => {
    const property = fc.property(
      fc.date({
        min: new Date('2000-01-01'),
        max: new Date('2040-01-01'),
        noInvalidDate: true,
      }),
      fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
      fc.constantFrom(...PERIODS),
      (instant, timezone, period) => {
        const range = getPeriodRange(period, toLocalDate(instant, timezone));
        const { start, end } = toInstantRange(range, timezone);
        expect(start <= instant && instant < end).toBe(true);
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
