import { z } from 'zod';

import type { LocalFile } from '@/services';
import { formatFileSize } from '@/utils';

export const MAX_ATTACHMENT_COUNT = 5;
const MAX_ATTACHMENT_BYTES = 20 * 1024 * 1024;

export const COUNT_LIMIT_MESSAGE = `A message can have up to ${MAX_ATTACHMENT_COUNT} attachments.`;
export const SIZE_LIMIT_LABEL = formatFileSize(MAX_ATTACHMENT_BYTES);

export const localFileSchema = z.object({
  uri: z.string(),
  name: z.string(),
  mimeType: z.string(),
  bytes: z.number(),
});

export function isPhoto({ mimeType }: LocalFile): boolean {
  return /^image\/(jpeg|png|webp|avif)$/.test(mimeType);
}

export function isHeicPhoto({ mimeType, name }: LocalFile): boolean {
  return /^image\/hei[cf]/.test(mimeType) || /\.hei[cf]$/i.test(name);
}

function findFileProblem({ name, bytes }: LocalFile): string | undefined {
  if (bytes > MAX_ATTACHMENT_BYTES) return `"${name}" is over the ${SIZE_LIMIT_LABEL} limit.`;
  return bytes === 0 ? `"${name}" is empty.` : undefined;
}

/** Adds the picked files that are within the limits. `problem` says why any other was left out. */
export function addWithinLimits(
  attachedFiles: LocalFile[],
  pickedFiles: LocalFile[],
): { files: LocalFile[]; problem: string } {
  const files = [...attachedFiles, ...pickedFiles.filter((file) => !findFileProblem(file))];
  const problems = pickedFiles.flatMap((file) => findFileProblem(file) ?? []);
  if (files.length > MAX_ATTACHMENT_COUNT) problems.push(COUNT_LIMIT_MESSAGE);
  return { files: files.slice(0, MAX_ATTACHMENT_COUNT), problem: problems.join(' ') };
}
