import { rm } from 'node:fs/promises';
import path from 'node:path';
import type { Media } from './tables.ts';

export type MediaVariant = 'full' | 'thumbnail';
export type MediaPaths = Record<MediaVariant, string>;

/** Holds uploads in progress. It shares the media's file system, so that a rename stores one. */
export function getIncomingDirectory(mediaDirectory: string): string {
  return path.join(mediaDirectory, 'incoming');
}

export function getStoreMediaDirectory(mediaDirectory: string, storeId: string): string {
  return path.join(mediaDirectory, storeId);
}

/** No part of a path comes from the uploader. */
export function getMediaPaths(
  mediaDirectory: string,
  { storeId, id }: Pick<Media, 'storeId' | 'id'>,
): MediaPaths {
  const fullPath = path.join(getStoreMediaDirectory(mediaDirectory, storeId), id);
  return { full: fullPath, thumbnail: `${fullPath}.thumbnail` };
}

export async function removeMediaFiles(paths: MediaPaths): Promise<void> {
  await Promise.all(Object.values(paths).map((filePath) => rm(filePath, { force: true })));
}
