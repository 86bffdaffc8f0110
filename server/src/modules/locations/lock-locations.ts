import { eq, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';
import { type Location, locations } from './tables.ts';

const selectLocationsForShare = definePreparedQuery('select_locations_for_share', (database) =>
  database
    .select()
    .from(locations)
    .where(eq(locations.storeId, sql.placeholder('storeId')))
    .orderBy(locations.sequence)
    .for('share'),
);

/** Reads the store's locations, none of which can be deactivated until the transaction ends. */
export function lockLocations({ database, store }: StoreContext): Promise<Location[]> {
  return selectLocationsForShare(database, { storeId: store.id });
}

/** Returns the location that a request names or, if it names none, the first active one. */
export function chooseLocation(storeLocations: Location[], locationId?: string): Location {
  const location = storeLocations.find(({ id, active }) =>
    locationId ? id === locationId : active,
  );
  if (!location) throw createNotFoundError('location', String(locationId), 'locationId');
  if (!location.active) {
    throw new ApiError('location_inactive', `location with id=${location.id} is inactive`, {
      fieldErrors: { locationId: 'must be an active location' },
      details: { locationName: location.name },
    });
  }
  return location;
}
