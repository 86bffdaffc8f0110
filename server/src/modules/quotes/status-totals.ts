import type { StoreContext } from '../../context.ts';
import { incrementRows } from '../../db/increment-rows.ts';
import { type Quote, quoteStatusTotals } from './tables.ts';

type CountedQuote = Pick<Quote, 'status' | 'total'>;

/** Replaces the contribution of quotes as they were before a write by that of their new state. */
export async function updateStatusTotals(
  { database, store }: StoreContext,
  { before, after }: { before: CountedQuote[]; after: CountedQuote[] },
): Promise<void> {
  await incrementRows(database, quoteStatusTotals, [
    ...before.map(({ status, total }) => ({ storeId: store.id, status, count: -1, total: -total })),
    ...after.map(({ status, total }) => ({ storeId: store.id, status, count: 1, total })),
  ]);
}
