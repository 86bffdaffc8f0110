import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { StoreContext } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { type AttachmentRow, toAttachment } from './attachments.ts';
import { convertPhoto, isPhoto } from './convert-photo.ts';
import { getMediaPaths, type MediaPaths, removeMediaFiles } from './media-files.ts';
import type { Attachment, Upload } from './schemas.ts';
import { media } from './tables.ts';

/**
 * Stores an upload of `context.user`, or of the customer `customerId` when that is null.
 * The upload's temporary file is gone afterwards, also after a failure.
 */
export async function storeMedia(
  { database, store, user, now }: StoreContext,
  upload: Upload,
  { mediaDirectory, customerId }: { mediaDirectory: string; customerId?: string },
): Promise<Attachment> {
  const key = { storeId: store.id, id: randomUUID() };
  const paths = getMediaPaths(mediaDirectory, key);
  try {
    const content = await writeMediaFiles(upload, paths);
    await database
      .insert(media)
      .values({ ...key, ...content, userId: user?.id, customerId, createdAt: now });
    return toAttachment({ ...content, id: key.id });
  } catch (error) {
    await removeMediaFiles(paths);
    throw error;
  } finally {
    await rm(upload.file.path, { force: true });
  }
}

async function writeMediaFiles(
  { file, name: uploadedName = '' }: Upload,
  paths: MediaPaths,
): Promise<Omit<AttachmentRow, 'id'>> {
  if (file.size === 0) {
    throw new ApiError('invalid_file', 'file has bytes=0', { details: { reason: 'empty' } });
  }
  const name = sanitizeFileName(uploadedName);
  await mkdir(path.dirname(paths.full), { recursive: true });

  if (await isPhoto(file.path)) {
    const photo = await convertPhoto(file.path, paths);
    return { ...photo, kind: 'image', name: `${path.parse(name).name}.jpg` };
  }
  await rename(file.path, paths.full);
  return { kind: 'file', name, bytes: file.size, width: null, height: null };
}

/** Removes directories, and the invisible characters that can disguise an extension. */
function sanitizeFileName(name: string): string {
  return path.win32.basename(name).replaceAll(/[\p{Control}\p{Bidi_Control}]/gu, '') || 'file';
}
