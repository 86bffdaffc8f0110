import { and, eq, isNull } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { MAX_UNREAD_COUNT } from '../unread-counts/max-unread-count.ts';
import { notifications } from './tables.ts';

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
