import { eq, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { matchRecord, matchRecords, sumOrZero } from '../../db/expressions.ts';
import { inventoryLevels } from '../inventory/tables.ts';
import { products } from '../products/tables.ts';
import type { AvailabilityList, AvailabilityRequest } from './schemas.ts';

export async function getProductAvailability(
  { database, store }: StoreContext,
  { productIds, locationId }: AvailabilityRequest,
): Promise<AvailabilityList> {
  const available = sumOrZero(
    sql`${inventoryLevels.onHand} - ${inventoryLevels.reserved}`,
    locationId ? eq(inventoryLevels.locationId, locationId) : undefined,
  );
  const isTracked = sql`count(${inventoryLevels.productId}) > 0`;
  const items = await database
    .select({
      id: products.id,
      price: products.price,
      active: products.active,
      available: sql`case when ${isTracked} then ${available} end`.mapWith(Number),
    })
    .from(products)
    .leftJoin(
      inventoryLevels,
      matchRecord(products, inventoryLevels.storeId, inventoryLevels.productId),
    )
    .where(matchRecords(products, store.id, productIds))
    .groupBy(products.storeId, products.id);
  return { items };
}
