import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { createStoreIdColumn } from '../stores/store-columns.ts';

export const companies = pgTable(
  'companies',
  {
    storeId: createStoreIdColumn(),
    id: uuid().notNull(),
    name: text().notNull(),
    taxId: text(),
    /** Null means the store's terms. */
    paymentTermsDays: integer(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.storeId, table.id] })],
);

export type Company = typeof companies.$inferSelect;
