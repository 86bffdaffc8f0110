import { sendUpload, type UploadOptions } from '@/api';
import type { Attachment } from '@/api/generated';
import { zAttachment } from '@/api/generated/zod.gen';
import type { Uploader } from '@/services';

export async function uploadFile(uploader: Uploader, options: UploadOptions): Promise<Attachment> {
  const request = { ...options, fields: { name: options.file.name } };
  return zAttachment.parse(await sendUpload(uploader, '/media', request));
}
