import { subHours } from 'date-fns/subHours';
import { and, eq, isNull, lte } from 'drizzle-orm';
import type { Context, StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';
import { runForEach } from '../../jobs/run-for-each.ts';
import { changeStoreRecords } from '../stores/announce-change.ts';
import { stores } from '../stores/tables.ts';
import { assertNotLastOwner, lockTeam } from '../users/change-team.ts';
import { anonymizeUser } from './anonymize-user.ts';
import { COMPLETION_DELAY_HOURS } from './describe-deletion-request.ts';
import { deletionRequests } from './tables.ts';

/** Does nothing for a request that is already done. */
export function completeDeletionRequest(context: StoreContext, requestId: string): Promise<void> {
  return changeStoreRecords(context, async (transaction) => {
    const { database, store, now } = transaction;
    const team = await lockTeam(transaction);
    const condition = matchRecord(deletionRequests, store.id, requestId);
    const [request] = await database.select().from(deletionRequests).where(condition).for('update');
    if (!request) throw createNotFoundError('deletion_request', requestId);
    if (request.completedAt) return;

    assertNotLastOwner(team, request.userId);
    await anonymizeUser(transaction, request.userId);
    await database.update(deletionRequests).set({ completedAt: now }).where(condition);
  });
}

export async function completeDueDeletionRequests(context: Context): Promise<void> {
  const { id, storeId, requestedAt, completedAt } = deletionRequests;
  const dueRequests = await context.database
    .select({ requestId: id, store: stores })
    .from(deletionRequests)
    .innerJoin(stores, eq(stores.id, storeId))
    .where(
      and(isNull(completedAt), lte(requestedAt, subHours(context.now, COMPLETION_DELAY_HOURS))),
    )
    .orderBy(requestedAt);

  await runForEach(dueRequests, async ({ requestId, store }) => {
    try {
      await completeDeletionRequest({ ...context, store, user: null }, requestId);
    } catch (error) {
      // The request is the last owner's, or was withdrawn after the query above.
      const isSkipped =
        error instanceof ApiError && ['last_owner', 'not_found'].includes(error.code);
      if (!isSkipped) throw error;
    }
  });
}
