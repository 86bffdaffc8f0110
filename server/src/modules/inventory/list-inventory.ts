import { and, eq, gte } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { createKeyset, decodeCursor, type Page, toPage } from '../../http/pagination.ts';
import { locations } from '../locations/tables.ts';
import { products } from '../products/tables.ts';
import type { InventoryItem, InventoryQuery } from './schemas.ts';
import { inventoryLevels } from './tables.ts';

export async function listInventory(
  { database, store }: StoreContext,
  { cursor, ...filter }: InventoryQuery,
): Promise<Page<InventoryItem>> {
  const { storeId, productId, locationId, onHand, reserved } = inventoryLevels;
  const { sku, normalizedSku } = products;
  const keyset = createKeyset({
    sortColumn: normalizedSku,
    sortType: 'text',
    idColumn: locationId,
    direction: 'ascending',
    cursor,
  });

  const rows = await database
    .select({
      productId,
      productName: products.name,
      sku,
      normalizedSku,
      locationId,
      locationName: locations.name,
      onHand,
      reserved,
    })
    .from(inventoryLevels)
    .innerJoin(products, matchRecord(products, storeId, productId))
    .innerJoin(locations, matchRecord(locations, storeId, locationId))
    .where(
      and(
        eq(storeId, store.id),
        filter.productId ? eq(productId, filter.productId) : undefined,
        filter.locationId ? eq(locationId, filter.locationId) : undefined,
        keyset.condition,
        // The keyset condition spans two tables, so the SKU index needs a bound of its own.
        cursor ? gte(normalizedSku, String(decodeCursor(cursor, 'text')[0])) : undefined,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);

  const items = rows.map((row) => ({
    ...row,
    id: row.locationId,
    available: row.onHand - row.reserved,
  }));
  return toPage(items, (item) => item.normalizedSku);
}
