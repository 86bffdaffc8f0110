import type { StoreContext } from '../../context.ts';
import { upsertRows } from '../../db/bulk-writes.ts';
import { chooseLocation, lockLocations } from '../locations/lock-locations.ts';
import { type LowStockProduct, refreshLowStock } from './low-stock.ts';
import { lockStock } from './move-stock.ts';
import { inventoryLevels } from './tables.ts';

export interface StockCount {
  productId: string;
  /** By default, the first active location. */
  locationId?: string;
  onHand: number;
}

/**
 * Sets `onHand` of existing products and keeps their reservations. Of two counts for one level, the
 * later applies. Returns the products that became low, for `notifyOfLowStock`.
 */
export async function setOnHandStock(
  transaction: StoreContext,
  counts: StockCount[],
): Promise<LowStockProduct[]> {
  if (counts.length === 0) return [];
  const { database, store } = transaction;
  const storeLocations = await lockLocations(transaction);
  const rows = counts.map(({ productId, locationId, onHand }) => ({
    storeId: store.id,
    productId,
    locationId: chooseLocation(storeLocations, locationId).id,
    onHand,
  }));
  const rowsByKey = new Map(rows.map((row) => [row.productId + row.locationId, row]));
  const productIds = counts.map((count) => count.productId);

  await lockStock(transaction, productIds);
  await upsertRows(database, inventoryLevels, [...rowsByKey.values()], {
    keyNames: ['storeId', 'productId', 'locationId'],
    onConflict: 'replace',
  });
  return refreshLowStock(transaction, productIds);
}
