import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { StoreContext } from '../../context.ts';
import { matchRecord, sumOrZero } from '../../db/expressions.ts';
import type { Invoice } from '../invoices/tables.ts';
import type { OpenAllocation } from './allocations.ts';
import type { LedgerDraft } from './ledger-draft.ts';
import { lockPayments } from './locks.ts';
import { ledgerEntries } from './tables.ts';

const reversals = alias(ledgerEntries, 'reversals');

/** Returns the saved allocations that meet `condition` and are not fully reversed, newest first. */
export async function listOpenAllocations(
  { database, store }: StoreContext,
  condition: SQL,
): Promise<OpenAllocation[]> {
  const allocations = await database
    .select({
      id: ledgerEntries.id,
      // Check constraints guarantee both references on an allocation.
      paymentId: sql<string>`${ledgerEntries.paymentId}`,
      invoiceId: sql<string>`${ledgerEntries.invoiceId}`,
      remainingAmount: sql`${ledgerEntries.amount} - ${sumOrZero(reversals.amount)}`.mapWith(
        Number,
      ),
    })
    .from(ledgerEntries)
    .leftJoin(reversals, matchRecord(ledgerEntries, reversals.storeId, reversals.reversedEntryId))
    .where(
      and(eq(ledgerEntries.storeId, store.id), eq(ledgerEntries.type, 'allocation'), condition),
    )
    .groupBy(ledgerEntries.storeId, ledgerEntries.id)
    .orderBy(desc(ledgerEntries.sequence));
  return allocations.filter((allocation) => allocation.remainingAmount > 0);
}

/** Returns the open allocations of a locked invoice, newest first, and locks their payments. */
export async function lockInvoiceAllocations(
  draft: LedgerDraft,
  invoice: Invoice,
): Promise<OpenAllocation[]> {
  if (invoice.appliedTotal === 0) return [];
  const allocations = await listOpenAllocations(
    draft.transaction,
    eq(ledgerEntries.invoiceId, invoice.id),
  );
  await lockPayments(
    draft,
    allocations.map((allocation) => allocation.paymentId),
  );
  return allocations;
}
