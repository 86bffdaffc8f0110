import type { SessionContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import { verifyPassword } from '../auth/passwords.ts';
import { resetPassword } from '../auth/reset-password.ts';
import { consumeRateLimit } from '../rate-limits/rate-limit.ts';
import type { PasswordChange } from './schemas.ts';
import { users } from './tables.ts';

const ATTEMPT_LIMIT = { name: 'change-password', maxEventCount: 10, windowSeconds: 15 * 60 };

/** Sets the user's own password, and revokes all their sessions except the current one. */
export async function changePassword(
  context: SessionContext,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const { store, user, sessionId } = context;
  // Counted before the verification, so that parallel attempts cannot exceed the limit.
  await consumeRateLimit(context, { ...ATTEMPT_LIMIT, subject: `${store.id} ${user.id}` });
  if (!(await verifyPassword(currentPassword, user.passwordHash))) throw createPasswordError();

  await runInTransaction(context, async (transaction) => {
    const [lockedUser] = await transaction.database
      .select({ passwordHash: users.passwordHash })
      .from(users)
      .where(matchRecord(users, store.id, user.id))
      .for('no key update');
    // A reset since the verification must not be overwritten.
    if (lockedUser?.passwordHash !== user.passwordHash) throw createPasswordError();
    await resetPassword(transaction, user.id, newPassword, sessionId);
  });
}

/** Not a 401, which would sign the app out. */
function createPasswordError(): ApiError {
  return new ApiError('incorrect_password', 'currentPassword is incorrect', {
    fieldErrors: { currentPassword: "must be the user's current password" },
  });
}
