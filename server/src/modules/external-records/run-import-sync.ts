import { TransactionRollbackError } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { createStatisticsRefresher } from '../../db/table-statistics.ts';
import { runInTransaction } from '../../db/transaction.ts';
import {
  applyStagedRollups,
  createStagingTables,
  stageRollups,
} from '../rollups/staged-rollups.ts';
import { issueNumbers } from '../sales-documents/document-numbers.ts';
import { changeStoreRecords } from '../stores/announce-change.ts';
import { createCatalogChanges, saveCatalogChanges } from './catalog-changes.ts';
import type { ExternalSync } from './external-sync.ts';
import { setLockTimeout } from './lock-timeout.ts';

/**
 * Runs `writeBatches` as one transaction that notifies nobody and lets the store's new orders
 * proceed. It is rolled back if it is a dry run or has rejected a record. After a deadlock
 * `writeBatches` runs again. `context` must not be a transaction.
 */
export async function runImportSync(
  context: StoreContext,
  { isDryRun }: { isDryRun: boolean },
  writeBatches: (sync: ExternalSync) => Promise<void>,
): Promise<{ isCommitted: boolean }> {
  try {
    await changeStoreRecords({ ...context, user: null }, async (transaction) => {
      const refreshStatistics = createStatisticsRefresher(transaction.database);
      const willCommit = (): boolean => !isDryRun && sync.rejectedCount === 0;
      const sync: ExternalSync = {
        transaction,
        source: 'import',
        shouldNotify: false,
        rejectedCount: 0,
        catalogChanges: createCatalogChanges(),
        prepareBatch: refreshStatistics,
        issueInvoiceNumbers: async (count) =>
          willCommit() ? reserveInvoiceNumbers(context, count) : [],
        addRollupIncrements: async (increments) => {
          if (willCommit()) await stageRollups(transaction.database, increments);
        },
      };

      await createStagingTables(transaction.database);
      await writeBatches(sync);
      if (!willCommit()) throw new TransactionRollbackError();
      await saveCatalogChanges(transaction, sync.catalogChanges);
      await applyStagedRollups(transaction);
      await refreshStatistics();
    });
    return { isCommitted: true };
  } catch (error) {
    if (error instanceof TransactionRollbackError) return { isCommitted: false };
    throw error;
  }
}

/**
 * Commits on a connection of its own, because every new order waits for the counter. An import that
 * fails afterwards leaves a gap in the numbers.
 */
function reserveInvoiceNumbers(context: StoreContext, count: number): Promise<string[]> {
  return runInTransaction(context, async (transaction) => {
    // PostgreSQL cannot detect a deadlock that involves both connections of the import.
    await setLockTimeout(transaction);
    return issueNumbers(transaction, 'INV', count);
  });
}
