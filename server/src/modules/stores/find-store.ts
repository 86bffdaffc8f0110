import { eq, getTableColumns } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { defaultStore, type Store, stores } from './tables.ts';

export async function findStoreBySlug(
  database: Database,
  slug: string,
): Promise<Store | undefined> {
  const [store] = await database.select().from(stores).where(eq(stores.slug, slug.toLowerCase()));
  return store;
}

/** Resolves `host[:port][/slug]`. Without a slug, the address means the default store. */
export async function findStoreByAddress(
  database: Database,
  storeAddress: string,
): Promise<Store | undefined> {
  const segments = storeAddress.replace(/^https?:\/\//i, '').split('/');
  const slug = segments.slice(1).filter(Boolean).join('/');
  if (slug) return findStoreBySlug(database, slug);

  const [store] = await database
    .select(getTableColumns(stores))
    .from(defaultStore)
    .innerJoin(stores, eq(stores.id, defaultStore.storeId));
  return store;
}
