import { and, eq, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { equalsAny } from '../../db/expressions.ts';
import { incrementRows } from '../../db/increment-rows.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { notifyOfLowStock, refreshLowStock } from './low-stock.ts';
import { type InventoryLevel, inventoryLevels } from './tables.ts';

/** Signed changes to one inventory level. */
export type StockMovement = Omit<InventoryLevel, 'storeId'>;

const lockLevels = definePreparedQuery('lock_inventory_levels', (database) =>
  database
    .select({ productId: inventoryLevels.productId })
    .from(inventoryLevels)
    .where(
      and(
        eq(inventoryLevels.storeId, sql.placeholder('storeId')),
        equalsAny(inventoryLevels.productId, sql.placeholder('productIds')),
      ),
    )
    .orderBy(inventoryLevels.productId, inventoryLevels.locationId)
    .for('update'),
);

/**
 * Locks the products' stock at every location, because low stock depends on their sum. Returns the
 * ids of the products whose stock is tracked.
 */
export async function lockStock(
  { database, store }: StoreContext,
  productIds: string[],
): Promise<Set<string>> {
  const levels = await lockLevels(database, { storeId: store.id, productIds });
  return new Set(levels.map((level) => level.productId));
}

/** Applies movements to stock that `lockStock` has locked, and notifies of products that ran low. */
export async function moveStock(
  transaction: StoreContext,
  movements: StockMovement[],
): Promise<void> {
  if (movements.length === 0) return;
  const { database, store } = transaction;
  const rows = movements.map((movement) => ({ storeId: store.id, ...movement }));
  await incrementRows(database, inventoryLevels, rows);

  const productIds = movements.map((movement) => movement.productId);
  await notifyOfLowStock(transaction, await refreshLowStock(transaction, productIds));
}
