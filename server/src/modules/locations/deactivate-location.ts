import { eq, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { insertRows, upsertRows } from '../../db/bulk-writes.ts';
import { matchRecord } from '../../db/expressions.ts';
import { ApiError, createInputError, createNotFoundError } from '../../http/api-error.ts';
import { inventoryLevels } from '../inventory/tables.ts';
import { orderEvents, orders } from '../orders/tables.ts';
import { changeStoreRecords } from '../stores/announce-change.ts';
import { getLocation } from './get-location.ts';
import { getLocationUsage, matchLocationLevels, matchOpenOrders } from './location-usage.ts';
import { chooseLocation } from './lock-locations.ts';
import type { LocationDetail } from './schemas.ts';
import { type Location, locations } from './tables.ts';

/** Deactivating an inactive location changes nothing, so a retry after a lost response succeeds. */
export async function deactivateLocation(
  context: StoreContext,
  locationId: string,
  targetLocationId?: string,
): Promise<LocationDetail> {
  if (targetLocationId === locationId) {
    throw createInputError({ targetLocationId: 'must differ from the location to deactivate' });
  }
  await changeStoreRecords(context, async (transaction) => {
    const storeLocations = await lockLocationsExclusively(transaction);
    const source = storeLocations.find(({ id }) => id === locationId);
    if (!source) throw createNotFoundError('location', locationId);
    if (!source.active) return;

    const otherLocations = storeLocations.filter((location) => location !== source);
    if (!otherLocations.some((location) => location.active)) {
      throw new ApiError(
        'last_active_location',
        `location with id=${locationId} is the only active one`,
      );
    }
    if (!targetLocationId) await assertUnused(transaction, locationId);

    const target = chooseLocation(otherLocations, targetLocationId);
    await moveOpenOrders(transaction, source, target);
    await moveLevels(transaction, source, target);
    await transaction.database
      .update(locations)
      .set({ active: false })
      .where(matchRecord(locations, source.storeId, locationId));
  });
  return getLocation(context, locationId);
}

/** Waits for, and then blocks, every transaction that moves stock: all call `lockLocations`. */
function lockLocationsExclusively({ database, store }: StoreContext): Promise<Location[]> {
  return database
    .select()
    .from(locations)
    .where(eq(locations.storeId, store.id))
    .orderBy(locations.sequence)
    .for('no key update');
}

async function assertUnused(transaction: StoreContext, locationId: string): Promise<void> {
  const { hasStock, hasOpenOrders } = await getLocationUsage(transaction, locationId);
  if (hasStock || hasOpenOrders) {
    throw new ApiError(
      'location_in_use',
      `location with id=${locationId} has stock or open orders, so targetLocationId is required`,
    );
  }
}

async function moveOpenOrders(
  { database, store, user, now }: StoreContext,
  source: Location,
  target: Location,
): Promise<void> {
  const movedOrders = await database
    .update(orders)
    .set({ locationId: target.id, version: sql`${orders.version} + 1` })
    .where(matchOpenOrders(store.id, source.id))
    .returning({ storeId: orders.storeId, orderId: orders.id });
  const event = {
    type: 'edited' as const,
    text: `Moved from ${source.name} to ${target.name}`,
    authorId: user?.id ?? null,
    createdAt: now,
  };
  await insertRows(
    database,
    orderEvents,
    movedOrders.map((order) => ({ ...order, ...event })),
  );
}

/** Levels of zero move too: a product that lost its last level would become untracked. */
async function moveLevels(
  { database, store }: StoreContext,
  source: Location,
  target: Location,
): Promise<void> {
  const levels = await database
    .delete(inventoryLevels)
    .where(matchLocationLevels(store.id, source.id))
    .returning();
  await upsertRows(
    database,
    inventoryLevels,
    levels.map((level) => ({ ...level, locationId: target.id })),
    { keyNames: ['storeId', 'productId', 'locationId'], onConflict: 'increment' },
  );
}
