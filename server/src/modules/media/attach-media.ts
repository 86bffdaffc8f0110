import { and, eq, isNull } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { type AttachmentRow, attachmentColumns } from './attachments.ts';
import { media } from './tables.ts';

/** Attaches uploads to a message. Each must be the sender's own, and not sent before. */
export async function attachMedia(
  { database, store, user }: StoreContext,
  message: { id: string; conversationId: string },
  mediaIds: string[],
): Promise<AttachmentRow[]> {
  const customerId = message.conversationId;
  const isOwnUpload = user ? eq(media.userId, user.id) : eq(media.customerId, customerId);
  const attachments: AttachmentRow[] = [];

  for (const [position, mediaId] of mediaIds.entries()) {
    const [attachment] = await database
      .update(media)
      .set({ messageId: message.id, customerId, position })
      .where(and(matchRecord(media, store.id, mediaId), isNull(media.messageId), isOwnUpload))
      .returning(attachmentColumns);
    if (!attachment) throw createNotFoundError('upload', mediaId, `attachmentIds.${position}`);
    attachments.push(attachment);
  }
  return attachments;
}
