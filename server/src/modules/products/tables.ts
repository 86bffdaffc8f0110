import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, money } from '../../db/columns.ts';
import { createStoreIdColumn } from '../stores/store-columns.ts';

export const products = pgTable(
  'products',
  {
    storeId: createStoreIdColumn(),
    id: uuid().notNull(),
    sku: text().notNull(),
    name: text().notNull(),
    price: money().notNull(),
    active: boolean().notNull().default(true),
    /** Maintained by `refreshLowStock`. */
    isLowStock: boolean().notNull().default(false),
    /** The creation, or the latest order or quote. Pickers offer recent products first. */
    lastUsedAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.id] }),
    unique('products_sku').on(table.storeId, table.sku),
    index('products_by_last_use').on(table.storeId, table.lastUsedAt, table.id),
    check('products_price', sql`${table.price} >= 0`),
  ],
);

export type Product = typeof products.$inferSelect;
