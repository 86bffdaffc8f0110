import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../src/db/rows.ts';
import { createDeletionRequest } from '../../src/modules/deletion-requests/save-deletion-request.ts';
import { type User, users } from '../../src/modules/users/tables.ts';
import { createPastContext, type DemoStore } from './demo-store.ts';

/** Adds a user whose access was removed, and one with a pending deletion request. */
export async function seedTeam(demo: DemoStore): Promise<void> {
  // The sample users must predate the order history that they authored.
  const { database, store, now } = createPastContext(demo, 'owner', 760);
  await database.update(users).set({ createdAt: now }).where(eq(users.storeId, store.id));

  await insertStaffUser(demo, {
    name: 'Tomas Lind',
    email: 'tomas@harborsupply.example',
    active: false,
  });
  const user = await insertStaffUser(demo, {
    name: 'Priya Nair',
    email: 'priya@harborsupply.example',
  });
  await createDeletionRequest({ ...createPastContext(demo, 'staff', 6), user }, randomUUID());
}

function insertStaffUser(demo: DemoStore, columns: Partial<User>): Promise<User> {
  const { database, user, now } = createPastContext(demo, 'staff', 240);
  return database
    .insert(users)
    .values({ ...user, id: randomUUID(), createdAt: now, ...columns })
    .returning()
    .then(getOnlyRow);
}
