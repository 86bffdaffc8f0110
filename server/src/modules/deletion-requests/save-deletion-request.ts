import { and, eq, isNull } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';
import { changeStoreRecords } from '../stores/announce-change.ts';
import { listDeletionRequests } from './list-deletion-requests.ts';
import type { DeletionRequestDetail } from './schemas.ts';
import { deletionRequests } from './tables.ts';

/** A user has at most one request, so a replay or a second request returns the first. */
export async function createDeletionRequest(
  context: UserContext,
  requestId: string,
): Promise<DeletionRequestDetail> {
  await changeStoreRecords(context, ({ database, store, user, now }) =>
    database
      .insert(deletionRequests)
      .values({ storeId: store.id, id: requestId, userId: user.id, requestedAt: now })
      .onConflictDoNothing(),
  );
  const [request] = await listDeletionRequests(context, context.user.id);
  if (!request) {
    throw new ApiError('id_conflict', `deletion_request with id=${requestId} is another user's`);
  }
  return request;
}

/** Deletes the user's own pending request. */
export async function withdrawDeletionRequest(
  context: UserContext,
  requestId: string,
): Promise<void> {
  await changeStoreRecords(context, async ({ database, store, user }) => {
    const { rowCount } = await database
      .delete(deletionRequests)
      .where(
        and(
          matchRecord(deletionRequests, store.id, requestId),
          eq(deletionRequests.userId, user.id),
          isNull(deletionRequests.completedAt),
        ),
      );
    if (rowCount === 0) throw createNotFoundError('deletion_request', requestId);
  });
}
