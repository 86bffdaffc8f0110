import { and, eq, ne, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { equalsAny, matchRecord, sumOrZero } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { notifyUsers } from '../notifications/notify-users.ts';
import { products } from '../products/tables.ts';
import { stores } from '../stores/tables.ts';
import { inventoryLevels } from './tables.ts';

export interface LowStockProduct {
  productId: string;
  productName: string;
  available: number;
}

const updateLowStockFlags = definePreparedQuery('update_low_stock_flags', (database) => {
  const storeId = sql.placeholder('storeId');
  const { productId, onHand, reserved } = inventoryLevels;
  const stock = database
    .select({ productId, available: sumOrZero(sql`${onHand} - ${reserved}`).as('available') })
    .from(inventoryLevels)
    .where(
      and(
        eq(inventoryLevels.storeId, storeId),
        equalsAny(productId, sql.placeholder('productIds')),
      ),
    )
    .groupBy(productId)
    .as('stock');
  // The context's store was read before the stock was locked, so its threshold can be stale.
  const threshold = database
    .select({ value: stores.lowStockThreshold })
    .from(stores)
    .where(eq(stores.id, storeId));
  const isLowStock = sql<boolean>`(${stock.available} <= ${threshold})`;

  return database
    .update(products)
    .set({ isLowStock })
    .from(stock)
    .where(
      and(matchRecord(products, storeId, stock.productId), ne(products.isLowStock, isLowStock)),
    )
    .returning({
      id: products.id,
      name: products.name,
      isLowStock: products.isLowStock,
      available: sql`${stock.available}`.mapWith(Number),
    });
});

async function listProductIds({ database, store }: StoreContext): Promise<string[]> {
  const rows = await database
    .select({ id: products.id })
    .from(products)
    .where(eq(products.storeId, store.id));
  return rows.map((row) => row.id);
}

/**
 * Recomputes `isLowStock` of the given products, or of all. A product is low when the quantity
 * available over all locations is at most the store's threshold. Returns those that became low.
 */
export async function refreshLowStock(
  context: StoreContext,
  productIds?: string[],
): Promise<LowStockProduct[]> {
  const changedProducts = await updateLowStockFlags(context.database, {
    storeId: context.store.id,
    productIds: productIds ?? (await listProductIds(context)),
  });
  return changedProducts
    .filter((product) => product.isLowStock)
    .map(({ id, name, available }) => ({ productId: id, productName: name, available }));
}

export async function notifyOfLowStock(
  transaction: StoreContext,
  lowStockProducts: LowStockProduct[],
): Promise<void> {
  for (const product of lowStockProducts) {
    await notifyUsers(transaction, { type: 'low_stock', ...product });
  }
}
