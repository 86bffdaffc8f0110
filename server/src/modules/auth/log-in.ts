import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import {
  assertBelowRateLimit,
  consumeRateLimit,
  type RateLimit,
} from '../rate-limits/rate-limit.ts';
import { findStoreByAddress } from '../stores/find-store.ts';
import { findUserByEmail } from '../users/find-user-by-email.ts';
import { type User, users } from '../users/tables.ts';
import { verifyPassword } from './passwords.ts';
import type { Credentials, LoginResult, Tokens } from './schemas.ts';
import { createSession } from './sessions.ts';

export async function logIn(
  context: Context,
  { storeAddress, email, password }: Credentials,
  ipAddress: string,
): Promise<LoginResult> {
  const store = await findStoreByAddress(context.database, storeAddress);
  const user = store && (await findUserByEmail(context.database, store.id, email));
  const limits = listFailureLimits(`${store?.id ?? storeAddress} ${email}`, ipAddress);

  await Promise.all(limits.map((limit) => assertBelowRateLimit(context, limit)));
  const isPasswordCorrect = await verifyPassword(password, user?.passwordHash);
  if (!store || !user || !isPasswordCorrect) {
    await Promise.all(limits.map((limit) => consumeRateLimit(context, limit)));
    throw createCredentialsError();
  }
  // Parallel attempts all pass the first check. The second keeps a correct one among them hidden.
  await Promise.all(limits.map((limit) => assertBelowRateLimit(context, limit)));

  return { ...(await createVerifiedSession(context, user)), user, store };
}

/** The strictest limit includes the IP address, so that one client cannot lock an account. */
function listFailureLimits(account: string, ipAddress: string): RateLimit[] {
  const windowSeconds = 15 * 60;
  return [
    { name: 'login-client', subject: `${account} ${ipAddress}`, maxEventCount: 10, windowSeconds },
    { name: 'login-account', subject: account, maxEventCount: 100, windowSeconds },
    { name: 'login-address', subject: ipAddress, maxEventCount: 200, windowSeconds },
  ];
}

/** Locks the user, so that a concurrent password reset or removal cannot miss the new session. */
function createVerifiedSession(
  context: Context,
  { storeId, id, passwordHash }: User,
): Promise<Tokens> {
  return runInTransaction(context, async (transaction) => {
    const [user] = await transaction.database
      .select()
      .from(users)
      .where(and(matchRecord(users, storeId, id), eq(users.passwordHash, passwordHash)))
      .for('share');
    if (!user) throw createCredentialsError();
    if (!user.active)
      throw new ApiError('access_removed', `The access of userId=${id} was removed`);
    return createSession(transaction, user);
  });
}

function createCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'storeAddress, email or password is incorrect');
}
