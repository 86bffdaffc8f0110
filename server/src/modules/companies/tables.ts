import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { createSearchColumns, createSearchIndexes } from '../search/search-columns.ts';
import { createStoreIdColumn } from '../stores/store-columns.ts';

/** A write of `name` or `taxId` must include the result of `deriveCompanyColumns`. */
export const companies = pgTable(
  'companies',
  {
    storeId: createStoreIdColumn(),
    id: uuid().notNull(),
    name: text().notNull(),
    taxId: text(),
    /** Null means the store's terms. */
    paymentTermsDays: integer(),
    ...createSearchColumns(),
    /** Incremented by each edit. */
    version: integer().notNull().default(1),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.id] }),
    ...createSearchIndexes('companies', table),
  ],
);

export type Company = typeof companies.$inferSelect;
