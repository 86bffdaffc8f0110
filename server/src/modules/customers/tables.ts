import { boolean, index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { companies } from '../companies/tables.ts';
import { createStoreIdColumn, referenceInStore } from '../stores/store-columns.ts';

export const customers = pgTable(
  'customers',
  {
    storeId: createStoreIdColumn(),
    id: uuid().notNull(),
    name: text().notNull(),
    /** Lowercase. */
    email: text(),
    phone: text(),
    companyId: uuid(),
    billingAddress: text(),
    shippingAddress: text(),
    taxExempt: boolean().notNull().default(false),
    externalId: text(),
    /** The buyer of one external order that named nobody. Hidden from lists and search. */
    isGuest: boolean().notNull().default(false),
    /** When the customer opened a storefront account. */
    registeredAt: instant(),
    /** The creation, or the latest order or quote. Pickers offer recent customers first. */
    lastUsedAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.id] }),
    referenceInStore(table.storeId, table.companyId, companies),
    unique('customers_external_id').on(table.storeId, table.externalId),
    index('customers_by_email').on(table.storeId, table.email),
    index('customers_by_company').on(table.storeId, table.companyId),
    index('customers_by_last_use').on(table.storeId, table.lastUsedAt, table.id),
    index('customers_by_registration').on(table.storeId, table.registeredAt),
  ],
);

export type Customer = typeof customers.$inferSelect;
