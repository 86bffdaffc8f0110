import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { insertionSequence, instant, money } from '../../db/columns.ts';
import { invoices } from '../invoices/tables.ts';
import { payments } from '../payments/tables.ts';
import { createStoreIdColumn, referenceInStore } from '../stores/store-columns.ts';
import { users } from '../users/tables.ts';

export const ledgerEntryType = pgEnum('ledger_entry_type', [
  // Between a payment and an invoice
  'allocation',
  'allocation_reversal',
  // On a payment
  'payment_refund',
  'payment_void',
  // On an invoice: credit notes
  'order_refund',
  'write_off',
  'write_off_reversal',
]);

/** Append-only. Every balance of an invoice or a payment is a sum of these rows. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    storeId: createStoreIdColumn(),
    id: uuid().notNull(),
    sequence: insertionSequence(),
    type: ledgerEntryType().notNull(),
    amount: money().notNull(),
    paymentId: uuid(),
    invoiceId: uuid(),
    /** The allocation or the write-off that a reversal reduces. */
    reversedEntryId: uuid(),
    reason: text(),
    authorId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.id] }),
    referenceInStore(table.storeId, table.paymentId, payments),
    referenceInStore(table.storeId, table.invoiceId, invoices),
    referenceInStore(table.storeId, table.reversedEntryId, table),
    referenceInStore(table.storeId, table.authorId, users),
    index('ledger_entries_by_payment').on(table.storeId, table.paymentId),
    index('ledger_entries_by_invoice').on(table.storeId, table.invoiceId),
    index('ledger_entries_reversals')
      .on(table.storeId, table.reversedEntryId)
      .where(sql`${table.reversedEntryId} is not null`),
    check('ledger_entries_amount', sql`${table.amount} > 0`),
    check(
      'ledger_entries_payment',
      sql`(${table.paymentId} is null) = (${table.type} in ('order_refund', 'write_off', 'write_off_reversal'))`,
    ),
    check(
      'ledger_entries_invoice',
      sql`(${table.invoiceId} is null) = (${table.type} in ('payment_refund', 'payment_void'))`,
    ),
    check(
      'ledger_entries_reversal',
      sql`(${table.reversedEntryId} is not null) = (${table.type} in ('allocation_reversal', 'write_off_reversal'))`,
    ),
  ],
);

export type LedgerEntry = Omit<typeof ledgerEntries.$inferSelect, 'sequence'>;
