import { and, type Column, eq, type SQL } from 'drizzle-orm';
import { getPeriodRange } from '../../calendar/periods.ts';
import type { ResolvedPeriod } from '../metrics/schemas.ts';

/** Matches a store's rows for one period, in a rollup that is keyed by period. */
export function matchPeriodRows(
  rollup: Record<'storeId' | 'period' | 'periodStart', Column>,
  storeId: string,
  { period, from }: ResolvedPeriod,
): SQL | undefined {
  return and(
    eq(rollup.storeId, storeId),
    eq(rollup.period, period),
    eq(rollup.periodStart, getPeriodRange(period, from).from),
  );
}
