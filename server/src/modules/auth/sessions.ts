import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { addSeconds } from 'date-fns/addSeconds';
import { and, eq, gt, ne } from 'drizzle-orm';
import type { Context, StoreContext } from '../../context.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import { announceChange } from '../stores/announce-change.ts';
import type { User } from '../users/tables.ts';
import type { Tokens } from './schemas.ts';
import { accessTokens, sessions } from './tables.ts';
import { generateToken, hashToken } from './tokens.ts';

const ACCESS_TOKEN_LIFETIME_SECONDS = 3600;
const SESSION_IDLE_TIMEOUT_DAYS = 90;

export function createSession(context: Context, user: User): Promise<Tokens> {
  const refreshToken = generateToken();
  const session = {
    storeId: user.storeId,
    id: randomUUID(),
    userId: user.id,
    refreshTokenHash: hashToken(refreshToken),
    expiresAt: addDays(context.now, SESSION_IDLE_TIMEOUT_DAYS),
  };
  return runInTransaction(context, async (transaction) => {
    await transaction.database.insert(sessions).values(session);
    return issueTokens(transaction, session, refreshToken);
  });
}

/** The refresh token does not rotate, so a client that loses the response can send it again. */
export function refreshSession(context: Context, refreshToken: string): Promise<Tokens> {
  return runInTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    const [session] = await database
      .update(sessions)
      .set({ expiresAt: addDays(now, SESSION_IDLE_TIMEOUT_DAYS) })
      .where(
        and(eq(sessions.refreshTokenHash, hashToken(refreshToken)), gt(sessions.expiresAt, now)),
      )
      .returning();
    if (!session) throw new ApiError('unauthenticated', 'refreshToken is unknown or expired');
    return issueTokens(transaction, session, refreshToken);
  });
}

export async function revokeSession(context: Context, refreshToken: string): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const [session] = await transaction.database
      .delete(sessions)
      .where(eq(sessions.refreshTokenHash, hashToken(refreshToken)))
      .returning();
    if (session) await announceChange(transaction, { storeId: session.storeId, topic: 'access' });
  });
}

/** Signs a user out on every device, except the one with `keptSessionId`. */
export async function revokeUserSessions(
  transaction: StoreContext,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  const storeId = transaction.store.id;
  const isOtherSession = keptSessionId ? ne(sessions.id, keptSessionId) : undefined;
  await transaction.database
    .delete(sessions)
    .where(and(eq(sessions.storeId, storeId), eq(sessions.userId, userId), isOtherSession));
  await announceChange(transaction, { storeId, topic: 'access' });
}

async function issueTokens(
  { database, now }: Context,
  session: { storeId: string; id: string },
  refreshToken: string,
): Promise<Tokens> {
  const accessToken = generateToken();
  await database.insert(accessTokens).values({
    tokenHash: hashToken(accessToken),
    storeId: session.storeId,
    sessionId: session.id,
    expiresAt: addSeconds(now, ACCESS_TOKEN_LIFETIME_SECONDS),
  });
  return { accessToken, refreshToken, expiresInSeconds: ACCESS_TOKEN_LIFETIME_SECONDS };
}
