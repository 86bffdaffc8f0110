import { eq } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { refreshLowStock } from '../inventory/low-stock.ts';
import { inventoryLevels } from '../inventory/tables.ts';
import { changeStoreRecords } from './announce-change.ts';
import type { StoreSettings } from './schemas.ts';
import { type Store, stores } from './tables.ts';

export async function updateStoreSettings(
  context: StoreContext,
  settings: StoreSettings,
): Promise<Store> {
  if (Object.keys(settings).length === 0) return context.store;

  return changeStoreRecords(context, async (transaction) => {
    const store = await transaction.database
      .update(stores)
      .set(settings)
      .where(eq(stores.id, context.store.id))
      .returning()
      .then(getOnlyRow);
    if (settings.lowStockThreshold !== undefined) {
      await lockAllStock(transaction);
      // No stock moved, so the products that became low cause no notifications.
      await refreshLowStock(transaction);
    }
    return store;
  });
}

/** Waits for the stock movements that use the previous threshold. Locks in `lockStock`'s order. */
async function lockAllStock({ database, store }: StoreContext): Promise<void> {
  const { storeId, productId, locationId } = inventoryLevels;
  await database
    .select({ productId })
    .from(inventoryLevels)
    .where(eq(storeId, store.id))
    .orderBy(productId, locationId)
    .for('update');
}
