import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { inventoryLevels } from '../inventory/tables.ts';
import { OPEN_ORDER_STATUSES } from '../orders/order-status.ts';
import { orders } from '../orders/tables.ts';
import type { LocationDetail } from './schemas.ts';

type LocationUsage = Pick<LocationDetail, 'hasStock' | 'hasOpenOrders'>;

export function matchLocationLevels(storeId: string, locationId: string): SQL | undefined {
  return and(eq(inventoryLevels.storeId, storeId), eq(inventoryLevels.locationId, locationId));
}

export function matchOpenOrders(storeId: string, locationId: string): SQL | undefined {
  return and(
    eq(orders.storeId, storeId),
    eq(orders.locationId, locationId),
    inArray(orders.status, OPEN_ORDER_STATUSES),
  );
}

export async function getLocationUsage(
  { database, store }: StoreContext,
  locationId: string,
): Promise<LocationUsage> {
  const { onHand, reserved } = inventoryLevels;
  const { rows } = await database.execute<LocationUsage>(sql`
    select
      exists(
        select from ${inventoryLevels}
        where ${matchLocationLevels(store.id, locationId)} and (${onHand} <> 0 or ${reserved} <> 0)
      ) as "hasStock",
      exists(select from ${orders} where ${matchOpenOrders(store.id, locationId)}) as "hasOpenOrders"`);
  return getOnlyRow(rows);
}
