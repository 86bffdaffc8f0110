import { randomBytes, randomUUID } from 'node:crypto';
import type { Context } from '../src/context.ts';
import { getOnlyRow } from '../src/db/rows.ts';
import { hashPassword } from '../src/modules/auth/passwords.ts';
import { createStore } from '../src/modules/stores/create-store.ts';
import type { NewStore } from '../src/modules/stores/schemas.ts';
import type { Store } from '../src/modules/stores/tables.ts';
import type { Role } from '../src/modules/users/roles.ts';
import { type User, users } from '../src/modules/users/tables.ts';

export const SAMPLE_PASSWORD = 'tillside-demo';
const passwordHash = await hashPassword(SAMPLE_PASSWORD);

const USER_NAMES: Record<Role, string> = {
  owner: 'Maren Holt',
  finance: 'Felix Okafor',
  staff: 'Sana Reyes',
};

export interface SampleStore {
  store: Store;
  users: Record<Role, User>;
}

export function getSampleEmail(role: Role): string {
  return `${role}@harborsupply.example`;
}

/** Creates a store without records, with one user per role. */
export async function createSampleStore(
  context: Context,
  settings: Partial<NewStore> = {},
): Promise<SampleStore> {
  const { store, owner } = await createStore(
    context,
    {
      name: 'Harbor Supply Co.',
      slug: `store-${randomBytes(6).toString('hex')}`,
      currency: 'USD',
      timezone: 'America/Chicago',
      country: 'US',
      taxPercent: 10,
      ...settings,
    },
    describeUser('owner'),
  );

  function insertUser(role: Role): Promise<User> {
    return context.database
      .insert(users)
      .values({
        ...describeUser(role),
        storeId: store.id,
        id: randomUUID(),
        role,
        createdAt: context.now,
      })
      .returning()
      .then(getOnlyRow);
  }

  return {
    store,
    users: { owner, finance: await insertUser('finance'), staff: await insertUser('staff') },
  };
}

function describeUser(role: Role): Pick<User, 'name' | 'email' | 'passwordHash'> {
  return { name: USER_NAMES[role], email: getSampleEmail(role), passwordHash };
}
