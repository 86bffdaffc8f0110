import type { StoreContext } from '../../context.ts';
import { updateRows } from '../../db/bulk-writes.ts';
import type { LowStockProduct } from '../inventory/low-stock.ts';
import { lockStock } from '../inventory/move-stock.ts';
import { setOnHandStock, type StockCount } from '../inventory/set-on-hand-stock.ts';
import { lockLocations } from '../locations/lock-locations.ts';
import { type Product, products } from '../products/tables.ts';

export type ProductFields = Omit<Product, 'isLowStock' | 'lastUsedAt' | 'createdAt'>;

/** Writes that are postponed to the end of a sync, because new orders wait for their locks. */
export interface CatalogChanges {
  productsById: Map<string, ProductFields>;
  stockCountsByLevel: Map<string, StockCount>;
}

export function createCatalogChanges(): CatalogChanges {
  return { productsById: new Map(), stockCountsByLevel: new Map() };
}

/** Returns the products whose stock fell to the threshold. A first count crosses no threshold. */
export async function saveCatalogChanges(
  transaction: StoreContext,
  { productsById, stockCountsByLevel }: CatalogChanges,
): Promise<LowStockProduct[]> {
  const stockCounts = [...stockCountsByLevel.values()];
  const productIds = [...productsById.keys(), ...stockCounts.map((count) => count.productId)];
  if (productIds.length === 0) return [];

  await lockLocations(transaction);
  const trackedProductIds = await lockStock(transaction, productIds);
  await updateRows(transaction.database, products, [...productsById.values()]);
  const lowStockProducts = await setOnHandStock(transaction, stockCounts);
  return lowStockProducts.filter(({ productId }) => trackedProductIds.has(productId));
}
