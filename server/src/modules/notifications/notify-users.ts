import { sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { announceChange } from '../stores/announce-change.ts';
import { users } from '../users/tables.ts';
import type { NotificationContent } from './schemas.ts';
import { notificationPreferences, notifications } from './tables.ts';

/** Notifies each active user who has the type enabled, except the user who caused it. */
export async function notifyUsers(
  transaction: StoreContext,
  content: NotificationContent,
): Promise<void> {
  const { database, store, user, now } = transaction;
  const { rowCount } = await database.execute(sql`
    insert into ${notifications} (store_id, user_id, content, created_at)
    select ${users.storeId}, ${users.id}, ${JSON.stringify(content)}, ${now}
    from ${users}
    left join ${notificationPreferences}
      on ${notificationPreferences.storeId} = ${users.storeId}
      and ${notificationPreferences.userId} = ${users.id}
      and ${notificationPreferences.type} = ${content.type}
    where ${users.storeId} = ${store.id}
      and ${users.active}
      and ${users.id} is distinct from ${user?.id ?? null}
      and ${notificationPreferences.enabled} is not false`);
  if (rowCount) await announceChange(transaction, { storeId: store.id, topic: 'notifications' });
}
