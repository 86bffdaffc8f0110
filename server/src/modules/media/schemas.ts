import { z } from 'zod';
import { countSchema, createTextSchema } from '../../http/fields.ts';
import { mediaKind } from './tables.ts';

export const MAX_UPLOAD_BYTES = 20 * 1024 * 1024;
const MAX_FILE_NAME_LENGTH = 255;

export const uploadSchema = z.object({
  file: z.object({ path: z.string(), size: z.number() }, 'must be a file').meta({
    override: ({ jsonSchema }) => {
      Object.assign(jsonSchema, {
        type: 'string',
        format: 'binary',
        properties: undefined,
        required: undefined,
      });
    },
  }),
  name: createTextSchema(MAX_FILE_NAME_LENGTH)
    .optional()
    .describe('By default, the file name of the `file` part.'),
});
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
