import { and, type Column, eq, type SQL, sql } from 'drizzle-orm';
import type { StoreContext, UserContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { users } from '../users/tables.ts';
import { MAX_UNREAD_COUNT } from '../unread-counts/max-unread-count.ts';
import { unreadMessages } from './tables.ts';

/** A subquery that counts a user's unread messages, in one conversation or in all. */
export function selectUnreadCount(
  storeId: string,
  userId: string | Column,
  conversationId?: string | Column,
): SQL<number> {
  const condition = and(
    eq(unreadMessages.storeId, storeId),
    eq(unreadMessages.userId, userId),
    conversationId === undefined ? undefined : eq(unreadMessages.conversationId, conversationId),
  );
  // The order makes PostgreSQL use the primary key. A bare LIMIT invites a sequential scan.
  return sql<number>`(
    select count(*)::integer
    from (
      select from ${unreadMessages}
      where ${condition}
      order by ${unreadMessages.conversationId}, ${unreadMessages.sequence}
      limit ${MAX_UNREAD_COUNT}
    ) as unread)`;
}

export async function countUnreadMessages(
  { database, store, user }: UserContext,
  conversationId?: string,
): Promise<number> {
  const { rows } = await database.execute<{ unread: number }>(
    sql`select ${selectUnreadCount(store.id, user.id, conversationId)} as unread`,
  );
  return getOnlyRow(rows).unread;
}

export function countUnreadMessagesPerUser(
  database: Database,
  storeId: string,
  conversationId: string,
): Promise<{ userId: string; unread: number }[]> {
  return database
    .select({ userId: users.id, unread: selectUnreadCount(storeId, users.id, conversationId) })
    .from(users)
    .where(and(eq(users.storeId, storeId), eq(users.active, true)));
}

/** Makes a customer's message unread for every active user. */
export async function markMessageUnread(
  { database, store, now }: StoreContext,
  conversationId: string,
  sequence: number,
): Promise<void> {
  await database.execute(sql`
    insert into ${unreadMessages} (store_id, user_id, conversation_id, sequence, created_at)
    select ${users.storeId}, ${users.id}, ${conversationId}, ${sequence}, ${now}
    from ${users}
    where ${users.storeId} = ${store.id} and ${users.active}`);
}
