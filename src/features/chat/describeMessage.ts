import type { Message } from '@/api/generated';
import { formatCount } from '@/utils';

function describeContent({ text, quote, attachments }: Message): string {
  if (text) return text.replace(/\s+/g, ' ');
  if (quote) return `Quote ${quote.number}`;

  const [attachment] = attachments;
  if (attachment && attachments.length === 1) {
    return attachment.kind === 'image' ? 'Photo' : attachment.name;
  }
  const arePhotos = attachments.every(({ kind }) => kind === 'image');
  return formatCount(attachments.length, arePhotos ? 'photo' : 'attachment');
}

/** Returns the preview of a message in the conversation list of the user `userId`. */
export function describeMessage(message: Message, userId: string): string {
  const content = describeContent(message);
  if (message.senderType === 'customer') return content;
  const [firstName] = message.senderName.split(' ');
  return `${message.senderId === userId ? 'You' : firstName}: ${content}`;
}
