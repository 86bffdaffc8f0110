import { pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { byteOrderedText, instant, money } from '../../db/columns.ts';
import { orders, orderStatus } from '../orders/tables.ts';
import { createStoreIdColumn, referenceInStore } from '../stores/store-columns.ts';

export const externalRecordType = pgEnum('external_record_type', [
  'product',
  'stock_level',
  'customer',
  'order',
  'payment',
  'failed_payment',
  'refund',
  // A row of this type is only a lock: see `claimLookupKeys`.
  'lookup_key',
]);

/** The latest accepted delivery of each external record. Its row lock serializes deliveries. */
export const externalVersions = pgTable(
  'external_versions',
  {
    storeId: createStoreIdColumn(),
    recordType: externalRecordType().notNull(),
    /** Hashed, because a key can be long or contain an e-mail address. */
    keyHash: byteOrderedText().notNull(),
    /** The row that the record was written to, if it has one of its own. */
    recordId: uuid(),
    updatedAt: instant(),
    /** Oldest first. A storefront can change a record twice within one `updatedAt` value. */
    contentHashes: text().array().notNull().default([]),
    /** Of a payment, a refund or a failed payment: the fields that no later delivery may change. */
    orderId: uuid(),
    amount: money(),
  },
  (table) => [primaryKey({ columns: [table.storeId, table.recordType, table.keyHash] })],
);

export type ExternalVersion = typeof externalVersions.$inferSelect;

/**
 * What the storefront and imports have stated about one order. The same money can arrive as an
 * order's running total ("reported") and as payment or refund records ("itemized"), so the two are
 * summed separately and only the larger counts.
 */
export const externalOrderStates = pgTable(
  'external_order_states',
  {
    storeId: createStoreIdColumn(),
    orderId: uuid().notNull(),
    reportedStatus: orderStatus(),
    reportedPaidAmount: money().notNull(),
    itemizedPaidAmount: money().notNull(),
    reportedRefundedAmount: money().notNull(),
    itemizedRefundedAmount: money().notNull(),
    /** The payments that were created for the order from external records. */
    paymentIds: uuid().array().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.orderId] }),
    referenceInStore(table.storeId, table.orderId, orders),
  ],
);

export type ExternalOrderState = typeof externalOrderStates.$inferSelect;
