import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { StoreContext, UserContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { claimRequestId } from '../idempotency/create-once.ts';
import { attachMedia } from '../media/attach-media.ts';
import type { AttachmentRow } from '../media/attachments.ts';
import { notifyUsers } from '../notifications/notify-users.ts';
import { announceChatEvent } from './announce-chat-event.ts';
import { getCustomerName } from './get-customer-name.ts';
import { getMessage } from './get-message.ts';
import type { Message, NewMessage } from './schemas.ts';
import { conversations, messages, type QuoteSnapshot } from './tables.ts';
import { markMessageUnread } from './unread-messages.ts';

const MAX_PREVIEW_LENGTH = 140;

/** Sends a message as `context.user`, or as the conversation's customer when that is null. */
export async function sendMessage(context: StoreContext, input: NewMessage): Promise<Message> {
  await runInTransaction(context, (transaction) => storeMessageOnce(transaction, input));
  return getMessage(context.database, context.store.id, input.id);
}

/** Posts a quote in its customer's conversation. It is delivered when `transaction` commits. */
export function postQuoteMessage(
  transaction: UserContext,
  { id, number, total, expiresAt, customerId }: QuoteSnapshot & { customerId: string },
): Promise<void> {
  return storeMessageOnce(transaction, {
    id: randomUUID(),
    conversationId: customerId,
    quote: { id, number, total, expiresAt },
  });
}

// The row lock lasts until the commit, so sequence numbers have no gaps and follow commit order.
const advanceConversation = definePreparedQuery('advance_conversation', (database) =>
  database
    .insert(conversations)
    .values({
      storeId: sql.placeholder('storeId'),
      id: sql.placeholder('conversationId'),
      lastSequence: 1,
      lastMessageAt: sql.placeholder('now'),
    })
    .onConflictDoUpdate({
      target: [conversations.storeId, conversations.id],
      set: {
        lastSequence: sql`${conversations.lastSequence} + 1`,
        lastMessageAt: sql`greatest(${conversations.lastMessageAt}, excluded.last_message_at)`,
      },
    })
    .returning({ sequence: conversations.lastSequence, sentAt: conversations.lastMessageAt }),
);

async function storeMessageOnce(
  transaction: StoreContext,
  input: NewMessage & { quote?: QuoteSnapshot },
): Promise<void> {
  const { database, store, user, now } = transaction;
  const { id, conversationId, text = '', attachmentIds = [], quote } = input;
  const conversationKey = { storeId: store.id, conversationId };
  const message = { ...conversationKey, id, userId: user?.id, text: text || null, quote };
  if (!(await claimRequestId(transaction, 'message', { ...message, attachmentIds }))) return;

  const customerName = await getCustomerName(transaction, conversationId);
  const { sequence, sentAt } = getOnlyRow(
    await advanceConversation(database, { ...conversationKey, now }),
  );
  await database.insert(messages).values({ ...message, sequence, sentAt });
  const attachments = await attachMedia(transaction, message, attachmentIds);
  await announceChatEvent(transaction, { ...conversationKey, type: 'message', messageId: id });
  if (user) return;

  await markMessageUnread(transaction, conversationId, sequence);
  await notifyUsers(transaction, {
    type: 'new_chat_message',
    customerId: conversationId,
    customerName,
    preview: createPreview(text, attachments),
  });
}

function createPreview(text: string, attachments: AttachmentRow[]): string {
  const preview =
    text.replaceAll(/\s+/g, ' ') ||
    attachments.map(({ kind, name }) => (kind === 'image' ? 'Photo' : name)).join(', ');
  const codePoints = Array.from(preview);
  return codePoints.length > MAX_PREVIEW_LENGTH
    ? `${codePoints.slice(0, MAX_PREVIEW_LENGTH - 1).join('')}…`
    : preview;
}
