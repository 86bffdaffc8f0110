import { describe, expect, it } from 'vitest';
import totalsCases from './totals-cases.json' with { type: 'json' };
import { computeTotals } from './totals.ts';

describe('computeTotals', () => {
  it.each(totalsCases)('$name', ({ expected, ...input }) => {
    expect(computeTotals(input)).toMatchObject(expected);
  });
});
