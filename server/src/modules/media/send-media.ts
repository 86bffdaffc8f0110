import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { and, eq } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { Exchange } from '../../http/route.ts';
import { getMediaPaths, type MediaVariant } from './media-files.ts';
import { type Media, media } from './tables.ts';

interface Download {
  id: string;
  variant: MediaVariant;
  /** The customer who asks, or null for a user, who may download any file of the store. */
  customerId: string | null;
}

/** Streams a stored file with headers that keep any browser from rendering it as a page. */
export async function sendMedia(
  context: StoreContext,
  { response, dependencies }: Exchange,
  download: Download,
): Promise<void> {
  const record = await getDownloadableMedia(context, download);
  const paths = getMediaPaths(dependencies.configuration.mediaDirectory, record);
  const file = await open(paths[download.variant]);
  try {
    response.attachment(record.name).set({
      'Content-Type': record.kind === 'image' ? 'image/jpeg' : 'application/octet-stream',
      'Content-Length': String((await file.stat()).size),
      'Content-Security-Policy': "sandbox; default-src 'none'",
      'Cache-Control': 'private, max-age=86400, immutable',
    });
    await pipeline(file.createReadStream(), response);
  } finally {
    await file.close();
  }
}

export async function getDownloadableMedia(
  { database, store }: StoreContext,
  { id, variant, customerId }: Download,
): Promise<Media> {
  const [record] = await database
    .select()
    .from(media)
    .where(
      and(
        matchRecord(media, store.id, id),
        customerId === null ? undefined : eq(media.customerId, customerId),
        variant === 'thumbnail' ? eq(media.kind, 'image') : undefined,
      ),
    );
  if (!record) throw createNotFoundError('media', id);
  return record;
}
