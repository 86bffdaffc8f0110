import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { customers } from '../customers/tables.ts';
import { createStoreIdColumn, referenceInStore } from '../stores/store-columns.ts';

export const portalLinks = pgTable(
  'portal_links',
  {
    tokenHash: text().primaryKey(),
    storeId: createStoreIdColumn(),
    customerId: uuid().notNull(),
    createdAt: instant().notNull(),
    lastOpenedAt: instant(),
  },
  (table) => [
    referenceInStore(table.storeId, table.customerId, customers),
    index('portal_links_by_customer').on(table.storeId, table.customerId),
  ],
);

export type PortalLinkRow = typeof portalLinks.$inferSelect;
