import { and, eq, gt } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { createKeyset, type Page, toPage } from '../../http/pagination.ts';
import { customers } from '../customers/tables.ts';
import { getCustomerName } from './get-customer-name.ts';
import { messageColumns, messageCustomerCondition, toMessage } from './message-columns.ts';
import type { Message, MessageListQuery } from './schemas.ts';
import { messages } from './tables.ts';

/** Lists a conversation's messages, newest first. */
export async function listMessages(
  context: StoreContext,
  conversationId: string,
  { cursor, afterId }: MessageListQuery,
): Promise<Page<Message>> {
  const afterSequence = afterId ? await getSequence(context, conversationId, afterId) : 0;
  const keyset = createKeyset({
    sortColumn: messages.sequence,
    sortType: 'integer',
    idColumn: messages.id,
    direction: 'descending',
    cursor,
  });
  const rows = await context.database
    .select(messageColumns)
    .from(messages)
    .innerJoin(customers, messageCustomerCondition)
    .where(
      and(
        eq(messages.storeId, context.store.id),
        eq(messages.conversationId, conversationId),
        gt(messages.sequence, afterSequence),
        keyset.condition,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);

  // Throws for an unknown customer, which an empty result does not tell from a new conversation.
  if (rows.length === 0) await getCustomerName(context, conversationId);
  return toPage(rows.map(toMessage), (message) => message.sequence);
}

async function getSequence(
  { database, store }: StoreContext,
  conversationId: string,
  messageId: string,
): Promise<number> {
  const [message] = await database
    .select({ sequence: messages.sequence })
    .from(messages)
    .where(
      and(matchRecord(messages, store.id, messageId), eq(messages.conversationId, conversationId)),
    );
  if (!message) throw createNotFoundError('message', messageId, 'afterId');
  return message.sequence;
}
