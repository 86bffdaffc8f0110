import { and, desc, eq, ne, notInArray, sql } from 'drizzle-orm';
import { notifications } from '../../src/modules/notifications/tables.ts';
import type { DemoStore } from './demo-store.ts';

/**
 * The earlier steps created the notifications. This leaves each user's newest of each type unread;
 * those of chat messages already follow the read state of their messages.
 */
export async function seedNotifications({ dependencies, store, now }: DemoStore): Promise<void> {
  const { database } = dependencies;
  const { storeId, id, userId, content, createdAt } = notifications;
  const type = sql`${content} ->> 'type'`;
  const newestIds = database
    .selectDistinctOn([userId, type], { id })
    .from(notifications)
    .where(eq(storeId, store.id))
    .orderBy(userId, type, desc(createdAt));

  await database
    .update(notifications)
    .set({ readAt: now })
    .where(and(eq(storeId, store.id), ne(type, 'new_chat_message'), notInArray(id, newestIds)));
}
