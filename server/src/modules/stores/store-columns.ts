/* eslint-disable @typescript-eslint/explicit-function-return-type --
   Drizzle derives row types from the inferred types of column builders. */
import { type AnyPgColumn, foreignKey, type ForeignKeyBuilder, uuid } from 'drizzle-orm/pg-core';
import { stores } from './tables.ts';

/** The `store_id` of a store-owned table. Deleting the store deletes the row. */
export function createStoreIdColumn() {
  return uuid()
    .notNull()
    .references(() => stores.id, { onDelete: 'cascade' });
}

/** A composite foreign key, with which a row can only refer to a row of its own store. */
export function referenceInStore(
  storeIdColumn: AnyPgColumn,
  idColumn: AnyPgColumn,
  target: { storeId: AnyPgColumn; id: AnyPgColumn },
): ForeignKeyBuilder {
  return foreignKey({
    columns: [storeIdColumn, idColumn],
    foreignColumns: [target.storeId, target.id],
  });
}
