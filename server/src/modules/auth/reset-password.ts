import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { users } from '../users/tables.ts';
import { hashPassword } from './passwords.ts';
import { revokeUserSessions } from './sessions.ts';

/** Sets a user's password and revokes their sessions, except the one with `keptSessionId`. */
export async function resetPassword(
  context: StoreContext,
  userId: string,
  password: string,
  keptSessionId?: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await runInTransaction(context, async (transaction) => {
    const { rowCount } = await transaction.database
      .update(users)
      .set({ passwordHash })
      .where(matchRecord(users, context.store.id, userId));
    if (rowCount === 0) throw createNotFoundError('user', userId);
    await revokeUserSessions(transaction, userId, keptSessionId);
  });
}
