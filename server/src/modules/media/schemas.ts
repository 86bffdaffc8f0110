import { z } from 'zod';
import { countSchema } from '../../http/fields.ts';
import { fileFields } from '../../http/multipart.ts';
import { mediaKind } from './tables.ts';

export const MAX_UPLOAD_BYTES = 20 * 1024 * 1024;

export const uploadSchema = z.object(fileFields);
export type Upload = z.infer<typeof uploadSchema>;

export const attachmentSchema = z
  .object({
    id: z.string(),
    url: z.string().describe('A path on this server. Downloading it requires the access token.'),
    thumbnailUrl: z.string().nullable(),
    kind: z.enum(mediaKind.enumValues),
    name: z.string(),
    bytes: countSchema,
    width: countSchema.nullable(),
    height: countSchema.nullable(),
  })
  .meta({ id: 'Attachment' });
export type Attachment = z.infer<typeof attachmentSchema>;
