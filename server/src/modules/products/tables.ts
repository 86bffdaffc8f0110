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
import { byteOrderedText, instant, money } from '../../db/columns.ts';
import { createSearchColumns, createSearchIndexes } from '../search/search-columns.ts';
import { createStoreIdColumn } from '../stores/store-columns.ts';

/** A write of `sku` or `name` must include the result of `deriveProductColumns`. */
export const products = pgTable(
  'products',
  {
    storeId: createStoreIdColumn(),
    id: uuid().notNull(),
    sku: text().notNull(),
    normalizedSku: byteOrderedText().notNull(),
    name: text().notNull(),
    price: money().notNull(),
    active: boolean().notNull().default(true),
    /** Maintained by `refreshLowStock`. */
    isLowStock: boolean().notNull().default(false),
    ...createSearchColumns(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.id] }),
    unique('products_sku').on(table.storeId, table.normalizedSku),
    index('products_low_stock')
      .on(table.storeId, table.sortName, table.id)
      .where(sql`${table.isLowStock} and ${table.active}`),
    index('products_inactive')
      .on(table.storeId, table.sortName, table.id)
      .where(sql`not ${table.active}`),
    ...createSearchIndexes('products', table),
    check('products_price', sql`${table.price} >= 0`),
  ],
);

export type Product = typeof products.$inferSelect;
