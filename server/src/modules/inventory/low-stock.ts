import { and, eq, ne, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { equalsAny, matchRecord, sumOrZero } from '../../db/expressions.ts';
import { notifyUsers } from '../notifications/notify-users.ts';
import { products } from '../products/tables.ts';
import { stores } from '../stores/tables.ts';
import { inventoryLevels } from './tables.ts';

export interface LowStockProduct {
  productId: string;
  productName: string;
  available: number;
}

/**
 * Recomputes `isLowStock` of the given products, or of all. A product is low when the quantity
 * available over all locations is at most the store's threshold. Returns those that became low.
 */
export async function refreshLowStock(
  { database, store }: StoreContext,
  productIds?: string[],
): Promise<LowStockProduct[]> {
  const stock = database
    .select({
      productId: inventoryLevels.productId,
      available: sumOrZero(sql`${inventoryLevels.onHand} - ${inventoryLevels.reserved}`).as(
        'available',
      ),
    })
    .from(inventoryLevels)
    .where(
      and(
        eq(inventoryLevels.storeId, store.id),
        productIds && equalsAny(inventoryLevels.productId, productIds),
      ),
    )
    .groupBy(inventoryLevels.productId)
    .as('stock');
  // `store` was read before the stock was locked, so its threshold can be stale.
  const threshold = database
    .select({ value: stores.lowStockThreshold })
    .from(stores)
    .where(eq(stores.id, store.id));
  const isLowStock = sql<boolean>`(${stock.available} <= ${threshold})`;

  const changedProducts = await database
    .update(products)
    .set({ isLowStock })
    .from(stock)
    .where(
      and(matchRecord(products, store.id, stock.productId), ne(products.isLowStock, isLowStock)),
    )
    .returning({
      id: products.id,
      name: products.name,
      isLowStock: products.isLowStock,
      available: sql`${stock.available}`.mapWith(Number),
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
