import { and, eq, sql } from 'drizzle-orm';
import { matchRecord, selectChildRows } from '../../db/expressions.ts';
import { customers } from '../customers/tables.ts';
import { type AttachmentRow, attachmentColumns, toAttachment } from '../media/attachments.ts';
import { media } from '../media/tables.ts';
import { users } from '../users/tables.ts';
import type { Message } from './schemas.ts';
import { messages } from './tables.ts';

export const messageCustomerCondition = matchRecord(
  customers,
  messages.storeId,
  messages.conversationId,
);

const userName = sql`(select ${users.name} from ${users} where ${matchRecord(users, messages.storeId, messages.userId)})`;

/** For a query that joins `messages` and `customers`. */
export const messageColumns = {
  id: messages.id,
  conversationId: messages.conversationId,
  sequence: messages.sequence,
  userId: messages.userId,
  senderName: sql<string>`coalesce(${userName}, ${customers.name})`,
  text: messages.text,
  quote: messages.quote,
  sentAt: messages.sentAt,
  attachments: selectChildRows(attachmentColumns, {
    from: media,
    where: and(eq(media.storeId, messages.storeId), eq(media.messageId, messages.id)),
    orderBy: media.position,
  }),
};

type MessageRow = Omit<typeof messages.$inferSelect, 'storeId'> & {
  senderName: string;
  attachments: AttachmentRow[];
};

export function toMessage({ userId, attachments, ...row }: MessageRow): Message {
  return {
    ...row,
    senderType: userId === null ? 'customer' : 'user',
    senderId: userId ?? row.conversationId,
    attachments: attachments.map(toAttachment),
    state: 'sent',
  };
}
