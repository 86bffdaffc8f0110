import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { createStoreIdColumn } from '../stores/store-columns.ts';

/** Unlike a PostgreSQL sequence, a counter row rolls back with its transaction and leaves no gap. */
export const documentCounters = pgTable(
  'document_counters',
  {
    storeId: createStoreIdColumn(),
    prefix: text({ enum: ['SO', 'Q', 'INV'] }).notNull(),
    issuedCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.storeId, table.prefix] })],
);
