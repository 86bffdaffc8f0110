import { and, eq, type SQL } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { createKeyset, type Page, toPage } from '../../http/pagination.ts';
import type { UserNotification } from './schemas.ts';
import { notifications } from './tables.ts';

export function matchUserNotifications({ store, user }: UserContext): SQL | undefined {
  return and(eq(notifications.storeId, store.id), eq(notifications.userId, user.id));
}

export async function listNotifications(
  context: UserContext,
  cursor: string | undefined,
): Promise<Page<UserNotification>> {
  const keyset = createKeyset({
    sortColumn: notifications.createdAt,
    sortType: 'instant',
    idColumn: notifications.id,
    direction: 'descending',
    cursor,
  });
  const rows = await context.database
    .select()
    .from(notifications)
    .where(and(matchUserNotifications(context), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
  return toPage(rows, (row) => row.createdAt);
}
