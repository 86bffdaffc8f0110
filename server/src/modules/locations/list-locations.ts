import { eq } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import type { Page } from '../../http/pagination.ts';
import type { LocationSummary } from './schemas.ts';
import { locations } from './tables.ts';

/** A store has few locations and its editors need them all, so there is one page. */
export async function listLocations({
  database,
  store,
}: StoreContext): Promise<Page<LocationSummary>> {
  const rows = await database
    .select()
    .from(locations)
    .where(eq(locations.storeId, store.id))
    .orderBy(locations.sequence);
  const defaultLocation = rows.find((row) => row.active);
  return {
    items: rows.map((row) => ({ ...row, isDefault: row === defaultLocation })),
    nextCursor: null,
  };
}
