import { and, eq } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { revokeUserSessions } from '../auth/sessions.ts';
import { unreadMessages } from '../chat/tables.ts';
import { requestHashes } from '../idempotency/tables.ts';
import { notificationPreferences, notifications } from '../notifications/tables.ts';
import { USER_RECORD_TYPE } from '../users/create-user.ts';
import { updateUserColumns } from '../users/update-user.ts';

/** Deletes a user's personal data. Records refer to their author by id only, so they remain. */
export async function anonymizeUser(transaction: StoreContext, userId: string): Promise<void> {
  const { database, store } = transaction;
  await updateUserColumns(transaction, userId, {
    name: 'Deleted user',
    // Unique in the store, and no valid address, so that it cannot collide with a user's.
    email: userId,
    passwordHash: '',
    active: false,
    isAnonymized: true,
    pushEnabled: false,
  });

  // Access tokens, installations and pending pushes cascade from the sessions.
  await revokeUserSessions(transaction, userId);
  for (const table of [notifications, notificationPreferences, unreadMessages]) {
    await database.delete(table).where(and(eq(table.storeId, store.id), eq(table.userId, userId)));
  }

  // The hash of the request that created the user derives from their name, e-mail and password.
  await database
    .delete(requestHashes)
    .where(
      and(
        matchRecord(requestHashes, store.id, userId),
        eq(requestHashes.recordType, USER_RECORD_TYPE),
      ),
    );
}
