import { and, count, desc, eq, isNull, lte, type SQL, sql } from 'drizzle-orm';
import type { Context, SessionContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { PAGE_SIZE } from '../../http/pagination.ts';
import type { NotificationBatch, NotificationType } from './schemas.ts';
import { installations, notifications, pendingPushes } from './tables.ts';

/**
 * Returns the unread notifications that the installation has not acknowledged, so a lost response
 * is repeated. A push gets its batch number here rather than on insertion: an acknowledgement then
 * never covers a push whose transaction committed after the batch was read.
 */
export function createBatch(
  context: SessionContext,
  installationId: string,
  acknowledgedBatchNumber: number,
): Promise<NotificationBatch> {
  const isForInstallation = and(
    eq(pendingPushes.storeId, context.store.id),
    eq(pendingPushes.installationId, installationId),
  );
  return runInTransaction(context, async (transaction) => {
    const batchNumber = await issueBatchNumber(transaction, installationId);
    await transaction.database
      .delete(pendingPushes)
      .where(and(isForInstallation, lte(pendingPushes.batchNumber, acknowledgedBatchNumber)));
    await transaction.database
      .update(pendingPushes)
      .set({ batchNumber })
      .where(and(isForInstallation, isNull(pendingPushes.batchNumber)));

    const isInBatch = and(isForInstallation, lte(pendingPushes.batchNumber, batchNumber));
    return { batchNumber, ...(await readBatchContent(transaction, isInBatch)) };
  });
}

/** The row lock also serializes the installation's batches. */
async function issueBatchNumber(
  { database, store, sessionId }: SessionContext,
  id: string,
): Promise<number> {
  const [installation] = await database
    .update(installations)
    .set({ lastBatchNumber: sql`${installations.lastBatchNumber} + 1` })
    .where(and(matchRecord(installations, store.id, id), eq(installations.sessionId, sessionId)))
    .returning();
  if (!installation) throw createNotFoundError('installation', id);
  return installation.lastBatchNumber;
}

async function readBatchContent(
  { database }: Context,
  isInBatch: SQL | undefined,
): Promise<Omit<NotificationBatch, 'batchNumber'>> {
  const { id, content, createdAt, readAt } = notifications;
  const batch = database
    .select({ id, content, createdAt, readAt })
    .from(pendingPushes)
    .innerJoin(
      notifications,
      matchRecord(notifications, pendingPushes.storeId, pendingPushes.notificationId),
    )
    .where(and(isInBatch, isNull(readAt)))
    .as('batch');
  const items = await database.select().from(batch).orderBy(desc(batch.createdAt)).limit(PAGE_SIZE);
  if (items.length === 0) return { items, counts: [] };

  const type = sql<NotificationType>`${batch.content} ->> 'type'`;
  const counts = await database
    .select({ type, count: count() })
    .from(batch)
    .groupBy(type)
    .orderBy(desc(count()), type);
  return { items, counts };
}
