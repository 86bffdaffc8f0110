import { and, eq, isNull, lte, type SQL } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { announceChange } from '../stores/announce-change.ts';
import { matchUserNotifications } from './list-notifications.ts';
import { notifications } from './tables.ts';

/** Marks the user's unread notifications that meet `condition` as read. */
export async function markNotificationsRead(
  context: UserContext,
  condition: SQL | undefined,
): Promise<void> {
  const { database, store, now } = context;
  const { rowCount } = await database
    .update(notifications)
    .set({ readAt: now })
    .where(and(matchUserNotifications(context), isNull(notifications.readAt), condition));
  if (rowCount) await announceChange(context, { storeId: store.id, topic: 'notifications' });
}

export async function markNotificationRead(context: UserContext, id: string): Promise<void> {
  const hasId = eq(notifications.id, id);
  const rowCount = await context.database.$count(
    notifications,
    and(matchUserNotifications(context), hasId),
  );
  if (rowCount === 0) throw createNotFoundError('notification', id);
  await markNotificationsRead(context, hasId);
}

export function markAllNotificationsRead(context: UserContext, createdUntil?: Date): Promise<void> {
  return markNotificationsRead(context, createdUntil && lte(notifications.createdAt, createdUntil));
}
