import { sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';

export const CHAT_EVENT_CHANNEL = 'chat_events';

export type ChatEvent = { storeId: string; conversationId: string } & (
  { type: 'message'; messageId: string } | { type: 'read'; userId: string }
);

/** PostgreSQL delivers it to every server process when the transaction commits, in commit order. */
export async function announceChatEvent({ database }: Context, event: ChatEvent): Promise<void> {
  await database.execute(sql`select pg_notify(${CHAT_EVENT_CHANNEL}, ${JSON.stringify(event)})`);
}
