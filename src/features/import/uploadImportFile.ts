import { createApiError, RequestError, sendUpload, type UploadOptions } from '@/api';
import type { DateOrder, DecimalSeparator, ImportEntityType, ImportRun } from '@/api/generated';
import { zImportRun } from '@/api/generated/zod.gen';
import type { LocalFile, Uploader } from '@/services';

export const MAX_FILE_MEGABYTES = 50;

export interface Conventions {
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
}

export interface ImportRequest {
  file: LocalFile;
  entityType: ImportEntityType;
  dryRun: boolean;
  conventions: Conventions;
}

export async function uploadImportFile(
  uploader: Uploader,
  {
    id,
    entityType,
    dryRun,
    conventions,
    ...options
  }: ImportRequest & UploadOptions & { id: string },
): Promise<ImportRun> {
  if (options.file.bytes > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new RequestError({
      ...createApiError('response'),
      status: 413,
      code: 'payload_too_large',
    });
  }
  const fields = {
    ...conventions,
    id,
    entityType,
    dryRun: String(dryRun),
    name: options.file.name,
  };
  return zImportRun.parse(await sendUpload(uploader, '/api/imports', { ...options, fields }));
}
