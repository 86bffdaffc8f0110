import type { Attachment } from './schemas.ts';
import { type Media, media } from './tables.ts';

export const attachmentColumns = {
  id: media.id,
  kind: media.kind,
  name: media.name,
  bytes: media.bytes,
  width: media.width,
  height: media.height,
};

export type AttachmentRow = Pick<Media, keyof typeof attachmentColumns>;

export function toAttachment(row: AttachmentRow): Attachment {
  const url = `/media/${row.id}`;
  return { ...row, url, thumbnailUrl: row.kind === 'image' ? `${url}/thumbnail` : null };
}
