import { randomUUID } from 'node:crypto';
import currencyCodes from 'currency-codes';
import type { Context } from '../../context.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { createInputError } from '../../http/api-error.ts';
import { integrations } from '../integrations/tables.ts';
import { locations } from '../locations/tables.ts';
import { type User, users } from '../users/tables.ts';
import type { NewStore } from './schemas.ts';
import { defaultStore, type Store, stores } from './tables.ts';

const PPM_PER_PERCENT = 10_000;

/** Creates a store with its first location, its customer portal and its owner. */
export async function createStore(
  context: Context,
  { taxPercent, ...newStore }: NewStore,
  newOwner: Pick<User, 'name' | 'email' | 'passwordHash'>,
): Promise<{ store: Store; owner: User }> {
  const currency = currencyCodes.code(newStore.currency);
  if (!currency) throw createInputError({ currency: 'must be an ISO 4217 code' });

  return runInTransaction(context, async ({ database, now }) => {
    const [store] = await database
      .insert(stores)
      .values({
        ...newStore,
        id: randomUUID(),
        currencyExponent: currency.digits,
        taxRatePpm: Math.round(taxPercent * PPM_PER_PERCENT),
        createdAt: now,
      })
      .onConflictDoNothing()
      .returning();
    if (!store) throw createInputError({ slug: `a store with slug=${newStore.slug} exists` });

    const ownership = { storeId: store.id, createdAt: now };
    await database.insert(defaultStore).values({ storeId: store.id }).onConflictDoNothing();
    await database
      .insert(locations)
      .values({ ...ownership, id: randomUUID(), name: 'Main location' });
    await database
      .insert(integrations)
      .values({ ...ownership, id: randomUUID(), kind: 'customer_portal' });
    const owner = await database
      .insert(users)
      .values({ ...newOwner, ...ownership, id: randomUUID(), role: 'owner' })
      .returning()
      .then(getOnlyRow);
    return { store, owner };
  });
}
