import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { createOnce } from '../idempotency/create-once.ts';
import { changeStoreRecords } from '../stores/announce-change.ts';
import { getLocation } from './get-location.ts';
import type { LocationDetail, LocationUpdate, NewLocation } from './schemas.ts';
import { type Location, locations } from './tables.ts';

export async function createLocation(
  context: StoreContext,
  input: NewLocation,
): Promise<LocationDetail> {
  await createOnce(context, 'location', input, ({ database, store, now }) =>
    database.insert(locations).values({ ...input, storeId: store.id, createdAt: now }),
  );
  return getLocation(context, input.id);
}

export function updateLocation(
  context: StoreContext,
  locationId: string,
  { name, addressText = '' }: LocationUpdate,
): Promise<LocationDetail> {
  return applyChanges(context, locationId, { name, addressText });
}

export function reactivateLocation(
  context: StoreContext,
  locationId: string,
): Promise<LocationDetail> {
  return applyChanges(context, locationId, { active: true });
}

async function applyChanges(
  context: StoreContext,
  locationId: string,
  changes: Partial<Pick<Location, 'name' | 'addressText' | 'active'>>,
): Promise<LocationDetail> {
  await changeStoreRecords(context, ({ database, store }) =>
    database
      .update(locations)
      .set(changes)
      .where(matchRecord(locations, store.id, locationId)),
  );
  return getLocation(context, locationId);
}
