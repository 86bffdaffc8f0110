import { and, eq, ne, or } from 'drizzle-orm';
import type { SessionContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import { sessions } from '../auth/tables.ts';
import { installations } from './tables.ts';

/**
 * Makes `id` the session's only installation. Repeating the call keeps its pending pushes; those
 * of an earlier session on the same device are deleted.
 */
export function registerInstallation(context: SessionContext, id: string): Promise<void> {
  return runInTransaction(context, async ({ database, store, sessionId }) => {
    const [session] = await database
      .select({ id: sessions.id })
      .from(sessions)
      .where(matchRecord(sessions, store.id, sessionId))
      .for('key share');
    if (!session) throw new ApiError('unauthenticated', `sessionId=${sessionId} was revoked`);

    const isReplaced = or(
      and(eq(installations.id, id), ne(installations.sessionId, sessionId)),
      and(ne(installations.id, id), eq(installations.sessionId, sessionId)),
    );
    await database
      .delete(installations)
      .where(and(eq(installations.storeId, store.id), isReplaced));
    await database
      .insert(installations)
      .values({ storeId: store.id, id, sessionId })
      .onConflictDoNothing();
  });
}
