import { bigint, index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { locations } from '../locations/tables.ts';
import { products } from '../products/tables.ts';
import { createStoreIdColumn, referenceInStore } from '../stores/store-columns.ts';

/** A product without rows is untracked. Overselling makes `onHand` negative. */
export const inventoryLevels = pgTable(
  'inventory_levels',
  {
    storeId: createStoreIdColumn(),
    productId: uuid().notNull(),
    locationId: uuid().notNull(),
    onHand: bigint({ mode: 'number' }).notNull().default(0),
    reserved: bigint({ mode: 'number' }).notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.productId, table.locationId] }),
    referenceInStore(table.storeId, table.productId, products),
    referenceInStore(table.storeId, table.locationId, locations),
    index('inventory_levels_by_location').on(table.storeId, table.locationId),
  ],
);

export type InventoryLevel = typeof inventoryLevels.$inferSelect;
