import { and, eq, lte, sql } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { equalsAny } from '../../db/expressions.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { markNotificationsRead } from '../notifications/mark-notifications-read.ts';
import { notifications } from '../notifications/tables.ts';
import { announceChatEvent } from './announce-chat-event.ts';
import { getCustomerName } from './get-customer-name.ts';
import type { ConversationUnread } from './schemas.ts';
import { unreadMessages } from './tables.ts';
import { countUnreadMessages } from './unread-messages.ts';

/** Marks the messages up to `sequence` as read by the user. Newer ones stay unread. */
export async function markConversationRead(
  context: UserContext,
  conversationId: string,
  sequence: number,
): Promise<ConversationUnread> {
  const storeId = context.store.id;
  const userId = context.user.id;
  await getCustomerName(context, conversationId);

  await runInTransaction(context, async (transaction) => {
    const readMessages = await transaction.database
      .delete(unreadMessages)
      .where(
        and(
          eq(unreadMessages.storeId, storeId),
          eq(unreadMessages.userId, userId),
          eq(unreadMessages.conversationId, conversationId),
          lte(unreadMessages.sequence, sequence),
        ),
      )
      .returning({ createdAt: unreadMessages.createdAt });
    if (readMessages.length === 0) return;

    const creationInstants = readMessages.map(({ createdAt }) => createdAt.toISOString());
    await markChatNotificationsRead(transaction, conversationId, creationInstants);
    await announceChatEvent(transaction, { type: 'read', storeId, conversationId, userId });
  });
  return { conversationId, unread: await countUnreadMessages(context, conversationId) };
}

/** An unread message and its notification share their creation instant, which is indexed. */
async function markChatNotificationsRead(
  transaction: UserContext,
  customerId: string,
  creationInstants: string[],
): Promise<void> {
  const content = JSON.stringify({ type: 'new_chat_message', customerId });
  await markNotificationsRead(
    transaction,
    and(
      equalsAny(notifications.createdAt, creationInstants),
      sql`${notifications.content} @> ${content}`,
    ),
  );
}
