import { and, eq } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { equalsAny } from '../../db/expressions.ts';
import { type InventoryLevel, inventoryLevels } from '../inventory/tables.ts';
import { type Location, locations } from '../locations/tables.ts';
import { normalizeSku } from '../products/derive-product-columns.ts';
import { applyDeliveries, lockDeliveries, type UpsertResult } from './deliveries.ts';
import type { ExternalSync } from './external-sync.ts';
import { findProductsBySku } from './find-products.ts';
import { createFieldError } from './record-assertions.ts';
import type { ExternalStockLevel } from './schemas.ts';

/** Sets `onHand` and keeps the reservations of the app's orders. A result's id is the product's. */
export async function upsertStockLevels(
  sync: ExternalSync,
  records: ExternalStockLevel[],
): Promise<UpsertResult[]> {
  const { transaction } = sync;
  const { stockCountsByLevel } = sync.catalogChanges;
  const activeLocations = await listActiveLocations(transaction);
  const deliveries = await lockDeliveries(sync, 'stock_level', records, ({ sku, locationName }) =>
    [findLocation(activeLocations, locationName)?.id, normalizeSku(sku)].join(':'),
  );
  const productsBySku = await findProductsBySku(
    transaction,
    records.map((record) => record.sku),
  );
  const storedLevels = await findLevels(
    transaction,
    [...productsBySku.values()].map((product) => product.id),
  );

  return applyDeliveries(sync, deliveries, ({ record: { sku, locationName, onHand } }) => {
    const product = productsBySku.get(normalizeSku(sku));
    if (!product)
      throw createFieldError('not_found', 'sku', `product with sku=${sku} does not exist`);
    const location = findLocation(activeLocations, locationName);
    if (!location) {
      throw createFieldError(
        'not_found',
        'locationName',
        `no active location has name=${String(locationName)}`,
      );
    }

    const count = { productId: product.id, locationId: location.id, onHand };
    const levelKey = getLevelKey(count);
    const level = stockCountsByLevel.get(levelKey) ?? storedLevels.get(levelKey);
    if (level?.onHand === onHand) return { outcome: 'unchanged', id: product.id };
    stockCountsByLevel.set(levelKey, count);
    return { outcome: level ? 'updated' : 'created', id: product.id };
  });
}

export function listActiveLocations({ database, store }: StoreContext): Promise<Location[]> {
  return database
    .select()
    .from(locations)
    .where(and(eq(locations.storeId, store.id), eq(locations.active, true)))
    .orderBy(locations.sequence);
}

function findLocation(activeLocations: Location[], name?: string | null): Location | undefined {
  return activeLocations.find(
    (location) => !name || location.name.toLowerCase() === name.toLowerCase(),
  );
}

async function findLevels(
  { database, store }: StoreContext,
  productIds: string[],
): Promise<Map<string, InventoryLevel>> {
  const levels = await database
    .select()
    .from(inventoryLevels)
    .where(
      and(eq(inventoryLevels.storeId, store.id), equalsAny(inventoryLevels.productId, productIds)),
    );
  return new Map(levels.map((level) => [getLevelKey(level), level]));
}

function getLevelKey({
  productId,
  locationId,
}: Pick<InventoryLevel, 'productId' | 'locationId'>): string {
  return `${productId}:${locationId}`;
}
