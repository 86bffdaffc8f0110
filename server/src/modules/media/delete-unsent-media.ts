import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { subHours } from 'date-fns/subHours';
import { and, isNull, lt } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getIncomingDirectory, getMediaPaths, removeMediaFiles } from './media-files.ts';
import { media } from './tables.ts';

const UNSENT_MEDIA_LIFETIME_HOURS = 24;

export async function deleteUnsentMedia(
  { database, now }: Context,
  mediaDirectory: string,
): Promise<void> {
  const cutoff = subHours(now, UNSENT_MEDIA_LIFETIME_HOURS);
  // Rows go first, so that no message can attach a file that is about to be removed.
  const deletedRows = await database
    .delete(media)
    .where(and(isNull(media.messageId), lt(media.createdAt, cutoff)))
    .returning({ storeId: media.storeId, id: media.id });
  for (const row of deletedRows) await removeMediaFiles(getMediaPaths(mediaDirectory, row));

  await removeTemporaryFiles(getIncomingDirectory(mediaDirectory), cutoff);
}

/** A process that is killed during an upload leaves its temporary file behind. */
async function removeTemporaryFiles(directory: string, cutoff: Date): Promise<void> {
  await mkdir(directory, { recursive: true });
  for (const fileName of await readdir(directory)) {
    const filePath = path.join(directory, fileName);
    // An upload that completes meanwhile removes its own file.
    const stats = await stat(filePath).catch(() => null);
    if (stats && stats.mtime < cutoff) await rm(filePath, { force: true });
  }
}
