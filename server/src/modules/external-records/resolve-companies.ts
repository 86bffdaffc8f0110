import { randomUUID } from 'node:crypto';
import { and, desc, eq } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit/array';
import type { StoreContext } from '../../context.ts';
import { insertRows } from '../../db/bulk-writes.ts';
import { equalsAny } from '../../db/expressions.ts';
import { deriveCompanyColumns } from '../companies/derive-company-columns.ts';
import { companies } from '../companies/tables.ts';
import { claimLookupKeys } from './external-versions.ts';

/** Returns company ids by lowercase name, and creates the companies that do not exist. */
export async function resolveCompanies(
  transaction: StoreContext,
  names: string[],
): Promise<Map<string, string>> {
  if (names.length === 0) return new Map();
  const { database, store, now } = transaction;
  const candidates = uniqBy(names, (name) => name.toLowerCase()).map((name) => ({
    ...deriveCompanyColumns({ name }),
    storeId: store.id,
    id: randomUUID(),
    name,
    lastUsedAt: now,
    createdAt: now,
  }));
  const sortNames = candidates.map((company) => company.sortName);

  await claimLookupKeys(
    transaction,
    sortNames.map((sortName) => `company:${sortName}`),
  );
  const storedCompanies = await database
    .select({ id: companies.id, name: companies.name })
    .from(companies)
    .where(and(eq(companies.storeId, store.id), equalsAny(companies.sortName, sortNames)))
    .orderBy(desc(companies.createdAt), companies.id);

  // A later entry replaces an earlier one, so the oldest stored company of a name wins.
  const idsByName = new Map(
    [...candidates, ...storedCompanies].map(({ name, id }) => [name.toLowerCase(), id]),
  );
  await insertRows(
    database,
    companies,
    candidates.filter(({ name, id }) => idsByName.get(name.toLowerCase()) === id),
  );
  return idsByName;
}
