import type { StoreContext } from '../../context.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { listLocations } from './list-locations.ts';
import { getLocationUsage } from './location-usage.ts';
import type { LocationDetail } from './schemas.ts';

export async function getLocation(
  context: StoreContext,
  locationId: string,
): Promise<LocationDetail> {
  const [{ items }, usage] = await Promise.all([
    listLocations(context),
    getLocationUsage(context, locationId),
  ]);
  const location = items.find(({ id }) => id === locationId);
  if (!location) throw createNotFoundError('location', locationId);
  return { ...location, ...usage };
}
