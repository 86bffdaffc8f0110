import { and, desc, eq } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { matchTeam } from '../users/change-team.ts';
import { users } from '../users/tables.ts';
import { describeDeletionRequest } from './describe-deletion-request.ts';
import type { DeletionRequestDetail } from './schemas.ts';
import { deletionRequests } from './tables.ts';

/** Returns the store's requests, newest first, or only that of `userId`. */
export async function listDeletionRequests(
  { database, store }: StoreContext,
  userId?: string,
): Promise<DeletionRequestDetail[]> {
  const userCondition = userId ? eq(deletionRequests.userId, userId) : undefined;
  const [requests, team] = await Promise.all([
    database
      .select()
      .from(deletionRequests)
      .where(and(eq(deletionRequests.storeId, store.id), userCondition))
      .orderBy(desc(deletionRequests.requestedAt), deletionRequests.id),
    database.select().from(users).where(matchTeam(store.id)),
  ]);
  return requests.map((request) => describeDeletionRequest(request, team));
}

export async function getDeletionRequest(
  context: StoreContext,
  requestId: string,
): Promise<DeletionRequestDetail> {
  const request = (await listDeletionRequests(context)).find(({ id }) => id === requestId);
  if (!request) throw createNotFoundError('deletion_request', requestId);
  return request;
}
