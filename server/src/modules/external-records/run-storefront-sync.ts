import type { StoreContext } from '../../context.ts';
import { hasSqlState } from '../../db/database-errors.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { ApiError } from '../../http/api-error.ts';
import { notifyOfLowStock } from '../inventory/low-stock.ts';
import { updateRollups } from '../rollups/update-rollups.ts';
import { issueNumbers } from '../sales-documents/document-numbers.ts';
import { changeStoreRecords } from '../stores/announce-change.ts';
import { createCatalogChanges, saveCatalogChanges } from './catalog-changes.ts';
import type { AcceptedResult, UpsertBatch } from './deliveries.ts';
import type { ExternalSync } from './external-sync.ts';
import { setLockTimeout } from './lock-timeout.ts';

const RETRY_AFTER_SECONDS = 30;

/** Writes one record in one transaction, and throws the error of a rejected one. */
export async function runStorefrontSync<ExternalRecord>(
  context: StoreContext,
  upsertBatch: UpsertBatch<ExternalRecord>,
  record: ExternalRecord,
): Promise<AcceptedResult> {
  try {
    return await changeStoreRecords(context, async (transaction) => {
      // Requests that waited for the end of an import would exhaust the connection pool.
      await setLockTimeout(transaction);
      const sync = createStorefrontSync(transaction);
      const result = getOnlyRow(await upsertBatch(sync, [record]));
      if (result.outcome === 'rejected') throw result.error;

      const lowStockProducts = await saveCatalogChanges(transaction, sync.catalogChanges);
      await notifyOfLowStock(transaction, lowStockProducts);
      return result;
    });
  } catch (error) {
    if (!hasSqlState(error, 'lockTimeout')) throw error;
    throw new ApiError(
      'rate_limited',
      `An import or another long transaction has locked the record, retryAfterSeconds=${RETRY_AFTER_SECONDS}`,
      { details: { retryAfterSeconds: RETRY_AFTER_SECONDS } },
    );
  }
}

function createStorefrontSync(transaction: StoreContext): ExternalSync {
  return {
    transaction,
    source: 'storefront',
    shouldNotify: true,
    rejectedCount: 0,
    catalogChanges: createCatalogChanges(),
    issueInvoiceNumbers: (count) => issueNumbers(transaction, 'INV', count),
    addRollupIncrements: (increments) => updateRollups(transaction.database, increments),
  };
}
