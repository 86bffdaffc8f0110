import { and, eq } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { createKeyset, type Page, toPage } from '../../http/pagination.ts';
import { customers } from '../customers/tables.ts';
import { messageColumns, messageCustomerCondition, toMessage } from './message-columns.ts';
import type { ConversationSummary } from './schemas.ts';
import { conversations, messages } from './tables.ts';
import { selectUnreadCount } from './unread-messages.ts';

const lastMessageCondition = and(
  eq(messages.storeId, conversations.storeId),
  eq(messages.conversationId, conversations.id),
  eq(messages.sequence, conversations.lastSequence),
);

export async function listConversations(
  { database, store, user }: UserContext,
  cursor: string | undefined,
): Promise<Page<ConversationSummary>> {
  const keyset = createKeyset({
    sortColumn: conversations.lastMessageAt,
    sortType: 'instant',
    idColumn: conversations.id,
    direction: 'descending',
    cursor,
  });
  const rows = await database
    .select({
      ...messageColumns,
      customerName: customers.name,
      unread: selectUnreadCount(store.id, user.id, conversations.id),
    })
    .from(conversations)
    .innerJoin(messages, lastMessageCondition)
    .innerJoin(customers, messageCustomerCondition)
    .where(and(eq(conversations.storeId, store.id), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);

  const items = rows.map(({ customerName, unread, ...message }) => ({
    id: message.conversationId,
    customerId: message.conversationId,
    customerName,
    unread,
    lastMessageAt: message.sentAt,
    lastMessage: toMessage(message),
  }));
  return toPage(items, (item) => item.lastMessageAt);
}
