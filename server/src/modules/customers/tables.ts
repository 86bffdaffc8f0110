import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { byteOrderedText, instant } from '../../db/columns.ts';
import { companies } from '../companies/tables.ts';
import { createSearchColumns, createSearchIndexes } from '../search/search-columns.ts';
import { createStoreIdColumn, referenceInStore } from '../stores/store-columns.ts';

/** A write of `name`, `email` or `phone` must include the result of `deriveCustomerColumns`. */
export const customers = pgTable(
  'customers',
  {
    storeId: createStoreIdColumn(),
    id: uuid().notNull(),
    name: text().notNull(),
    /** Lowercase. */
    email: byteOrderedText(),
    /** As it was typed. */
    phone: text(),
    normalizedPhone: text(),
    companyId: uuid(),
    billingAddress: text(),
    shippingAddress: text(),
    taxExempt: boolean().notNull().default(false),
    externalId: text(),
    /** The buyer of one external order that named nobody. Hidden from lists and search. */
    isGuest: boolean().notNull().default(false),
    /** When the customer opened a storefront account. */
    registeredAt: instant(),
    ...createSearchColumns(),
    /** Incremented by each edit. */
    version: integer().notNull().default(1),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.id] }),
    referenceInStore(table.storeId, table.companyId, companies),
    // Partial, so that PostgreSQL does not treat `externalId` as a key, whose update blocks new orders.
    uniqueIndex('customers_external_id')
      .on(table.storeId, table.externalId)
      .where(sql`${table.externalId} is not null`),
    index('customers_by_email').on(table.storeId, table.email),
    index('customers_by_phone')
      .on(table.storeId, table.normalizedPhone)
      .where(sql`${table.normalizedPhone} is not null`),
    index('customers_by_company')
      .on(table.storeId, table.companyId, table.sortName, table.id)
      .where(sql`${table.companyId} is not null`),
    ...createSearchIndexes('customers', table, sql`not ${table.isGuest}`),
  ],
);

export type Customer = typeof customers.$inferSelect;
