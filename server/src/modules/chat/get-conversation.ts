import { desc, eq } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { customers } from '../customers/tables.ts';
import { selectOrderSummaries } from '../orders/order-summaries.ts';
import { orders } from '../orders/tables.ts';
import type { Conversation } from './schemas.ts';
import { conversations } from './tables.ts';
import { selectUnreadCount } from './unread-messages.ts';

/** Every customer has a conversation, although its row appears only with the first message. */
export async function getConversation(context: UserContext, id: string): Promise<Conversation> {
  const { database, store, user } = context;
  const [[conversation], [latestOrder = null]] = await Promise.all([
    database
      .select({
        customerName: customers.name,
        lastMessageAt: conversations.lastMessageAt,
        unread: selectUnreadCount(store.id, user.id, id),
      })
      .from(customers)
      .leftJoin(conversations, matchRecord(conversations, customers.storeId, customers.id))
      .where(matchRecord(customers, store.id, id)),
    selectOrderSummaries(context, {
      condition: eq(orders.customerId, id),
      orderBy: [desc(orders.createdAt), desc(orders.id)],
      limit: 1,
    }),
  ]);
  if (!conversation) throw createNotFoundError('conversation', id);
  return { ...conversation, id, customerId: id, latestOrder };
}
