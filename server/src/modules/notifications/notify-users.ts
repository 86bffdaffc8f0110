import { and, count, eq, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { sessions } from '../auth/tables.ts';
import { announceChange } from '../stores/announce-change.ts';
import { users } from '../users/tables.ts';
import type { NotificationContent } from './schemas.ts';
import { installations, notificationPreferences, notifications, pendingPushes } from './tables.ts';

const preferenceCondition = and(
  eq(notificationPreferences.storeId, users.storeId),
  eq(notificationPreferences.userId, users.id),
  eq(notificationPreferences.type, sql.placeholder('type')),
);

// Drizzle's INSERT ... SELECT takes every column of the table, in order.
const notificationRows = sql`
  select ${users.storeId}, gen_random_uuid() as id, ${users.id} as user_id,
    ${sql.placeholder('content')} as content, ${sql.placeholder('now')} as created_at, null as read_at
  from ${users}
  left join ${notificationPreferences} on ${preferenceCondition}
  where ${users.storeId} = ${sql.placeholder('storeId')}
    and ${users.active}
    and ${users.id} is distinct from ${sql.placeholder('actorId')}
    and ${notificationPreferences.enabled} is not false`;

// The lock skips an installation that a concurrent sign-out deletes. Without it, the foreign key
// check would fail the transaction of the notification's cause.
const pushRows = sql`
  select created.store_id, ${installations.id}, created.id, null as batch_number
  from created
  join ${users} on ${matchRecord(users, sql`created.store_id`, sql`created.user_id`)}
  join ${sessions} on ${matchRecord(users, sessions.storeId, sessions.userId)}
  join ${installations} on ${matchRecord(sessions, installations.storeId, installations.sessionId)}
  where ${users.pushEnabled}
  for key share of ${installations}`;

const insertNotifications = definePreparedQuery('notify_users', (database) => {
  const created = database
    .$with('created')
    .as(database.insert(notifications).select(notificationRows).returning());
  const queued = database.$with('queued').as(database.insert(pendingPushes).select(pushRows));
  return database.with(created, queued).select({ rowCount: count() }).from(created);
});

/**
 * Notifies each active user who has the type enabled, except the user who caused it, and queues a
 * push for each of their installations.
 */
export async function notifyUsers(
  transaction: StoreContext,
  content: NotificationContent,
): Promise<void> {
  const { database, store, user, now } = transaction;
  const { rowCount } = await insertNotifications(database, {
    storeId: store.id,
    actorId: user?.id ?? null,
    type: content.type,
    content: JSON.stringify(content),
    now,
  }).then(getOnlyRow);
  if (rowCount > 0)
    await announceChange(transaction, { storeId: store.id, topic: 'notifications' });
}
