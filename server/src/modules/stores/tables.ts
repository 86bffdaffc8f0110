import { sql } from 'drizzle-orm';
import { boolean, check, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';

export const stores = pgTable(
  'stores',
  {
    id: uuid().primaryKey(),
    slug: text().notNull().unique(),
    name: text().notNull(),
    addressText: text().notNull().default(''),
    country: text().notNull(),
    currency: text().notNull(),
    /** Stored, so that a later revision of ISO 4217 cannot rescale existing amounts. */
    currencyExponent: integer().notNull(),
    timezone: text().notNull(),
    /** Parts per million: 8.875% is 88,750. */
    taxRatePpm: integer().notNull(),
    paymentTermsDays: integer().notNull().default(30),
    lowStockThreshold: integer().notNull().default(5),
    createdAt: instant().notNull(),
  },
  (table) => [check('stores_tax_rate', sql`${table.taxRatePpm} between 0 and 1000000`)],
);

export type Store = typeof stores.$inferSelect;

/** One row, which outlives its store: an address without a slug never leads to another store. */
export const defaultStore = pgTable(
  'default_store',
  {
    isSingleton: boolean().primaryKey().default(true),
    storeId: uuid().references(() => stores.id, { onDelete: 'set null' }),
  },
  (table) => [check('default_store_singleton', sql`${table.isSingleton}`)],
);
