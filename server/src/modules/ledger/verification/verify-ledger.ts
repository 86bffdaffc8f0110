import { sql } from 'drizzle-orm';
import type { StoreContext } from '../../../context.ts';
import { runInTransaction } from '../../../db/transaction.ts';
import { compareRows, type Difference } from './compare-rows.ts';
import { listComparisons } from './comparisons.ts';

/**
 * Returns each stored balance or rollup value that differs from its recomputation. It reads one
 * snapshot and locks no row, so it can run while the store is in use.
 */
export function verifyLedger(context: StoreContext): Promise<Difference[]> {
  return runInTransaction(context, async ({ database, store }) => {
    await database.execute(sql`set transaction isolation level repeatable read, read only`);
    const differences: Difference[][] = [];
    for (const comparison of listComparisons(store)) {
      differences.push(await compareRows(database, comparison));
    }
    return differences.flat();
  });
}
