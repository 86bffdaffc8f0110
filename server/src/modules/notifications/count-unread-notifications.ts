import { and, eq, isNull } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { notifications } from './tables.ts';

/** A badge shows "99+" from here, and stopping keeps the cost independent of the history. */
const MAX_UNREAD_COUNT = 100;

export async function countUnreadNotifications({
  database,
  store,
  user,
}: UserContext): Promise<number> {
  const unreadRows = database
    .select({ userId: notifications.userId })
    .from(notifications)
    .where(
      and(
        eq(notifications.storeId, store.id),
        eq(notifications.userId, user.id),
        isNull(notifications.readAt),
      ),
    )
    .limit(MAX_UNREAD_COUNT);
  return database.$count(unreadRows.as('unread'));
}
