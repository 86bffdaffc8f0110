import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createStoreIdColumn } from '../stores/store-columns.ts';

/** Kept without expiry: a phone can replay a create after any time offline. */
export const requestHashes = pgTable(
  'request_hashes',
  {
    storeId: createStoreIdColumn(),
    recordType: text().notNull(),
    id: uuid().notNull(),
    payloadHash: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.storeId, table.recordType, table.id] })],
);
