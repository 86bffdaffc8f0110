import { and, eq, sql } from 'drizzle-orm';
import type { Context, SessionContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { ApiError } from '../../http/api-error.ts';
import { stores } from '../stores/tables.ts';
import { users } from '../users/tables.ts';
import { accessTokens, sessions } from './tables.ts';
import { hashToken } from './tokens.ts';

const selectTokenHolder = definePreparedQuery('select_token_holder', (database) =>
  database
    .select({
      user: users,
      store: stores,
      sessionId: sessions.id,
      expiresAt: accessTokens.expiresAt,
    })
    .from(accessTokens)
    .innerJoin(sessions, matchRecord(sessions, accessTokens.storeId, accessTokens.sessionId))
    .innerJoin(users, matchRecord(users, sessions.storeId, sessions.userId))
    .innerJoin(stores, eq(stores.id, users.storeId))
    .where(and(eq(accessTokens.tokenHash, sql.placeholder('tokenHash')), eq(users.active, true))),
);

/** Reads the user on every call, so that a revocation or a role change applies at once. */
export async function authenticateAccessToken(
  context: Context,
  accessToken: string,
): Promise<SessionContext> {
  const [holder] = await selectTokenHolder(context.database, { tokenHash: hashToken(accessToken) });
  if (!holder || holder.expiresAt <= context.now) {
    throw new ApiError('unauthenticated', 'accessToken is unknown or expired');
  }
  return { ...context, store: holder.store, user: holder.user, sessionId: holder.sessionId };
}
