import { isDeepStrictEqual } from 'node:util';
import type { StoreContext } from '../../context.ts';
import { insertRows, upsertRows } from '../../db/bulk-writes.ts';
import { invoices } from '../invoices/tables.ts';
import { payments } from '../payments/tables.ts';
import { computeRollupIncrements } from '../rollups/rollup-increments.ts';
import { updateRollups } from '../rollups/update-rollups.ts';
import { createLedgerDraft, type LedgerDraft, type TrackedRow } from './ledger-draft.ts';
import { ledgerEntries } from './tables.ts';

/**
 * Lets `work` change a ledger draft, then saves the draft and updates the rollups.
 *
 * To avoid deadlocks, every transaction takes its locks in this order: request id, quote,
 * locations, document counters, orders, invoices, payments, stock, rollups.
 */
export async function changeLedger(
  transaction: StoreContext,
  work: (draft: LedgerDraft) => Promise<void> | void,
): Promise<void> {
  const draft = createLedgerDraft(transaction);
  await work(draft);
  await saveLedgerRows(draft);
  await updateRollups(transaction.database, computeRollupIncrements(draft));
}

/** Writes a draft without its rollups, for a long transaction that locks those last. */
export async function saveLedgerRows(draft: LedgerDraft): Promise<void> {
  const { database } = draft.transaction;
  await upsertRows(database, invoices, listChangedRows(draft.invoices), {
    keyNames: ['storeId', 'id'],
    onConflict: 'replace',
  });
  await upsertRows(database, payments, listChangedRows(draft.payments), {
    keyNames: ['storeId', 'id'],
    onConflict: 'replace',
  });
  await insertRows(database, ledgerEntries, draft.entries);
}

function listChangedRows<Row>(trackedRows: Map<string, TrackedRow<Row>>): Row[] {
  return [...trackedRows.values()]
    .filter(({ stored, current }) => !isDeepStrictEqual(stored, current))
    .map(({ current }) => current);
}
