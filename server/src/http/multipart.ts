import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import multer, { MulterError } from 'multer';
import { z } from 'zod';
import { getIncomingDirectory } from '../modules/media/media-files.ts';
import { ApiError } from './api-error.ts';
import { createTextSchema } from './fields.ts';
import { parseInput } from './parse-input.ts';
import type { BodyFormat, Exchange } from './route.ts';

const MAX_FILE_NAME_LENGTH = 255;
/** Covers the boundaries, the part headers and the text fields. */
const MAX_OVERHEAD_BYTES = 64 * 1024;

export const fileFields = {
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
};

export function createFileSizeError(maxBytes: number): ApiError {
  return new ApiError('payload_too_large', `file exceeds maxBytes=${maxBytes}`, {
    details: { maxBytes },
  });
}

/** For a `bodySchema` with `fileFields`. The route's handler must move or remove `file.path`. */
export function createMultipartFormat(bodySchema: z.ZodType, maxBytes: number): BodyFormat {
  return {
    contentType: 'multipart/form-data',
    readBody: async (exchange) => {
      await streamToTemporaryFile(exchange, maxBytes);
      const { file } = exchange.request;
      const fields = exchange.request.body as Record<string, unknown> | undefined;
      const body = { name: file?.originalname, ...fields, file };
      try {
        parseInput(bodySchema, body, 'body');
        return body;
      } catch (error) {
        if (file) await rm(file.path, { force: true });
        throw error;
      }
    },
  };
}

async function streamToTemporaryFile(
  { request, response, dependencies }: Exchange,
  maxBytes: number,
): Promise<void> {
  if (Number(request.headers['content-length']) > maxBytes + MAX_OVERHEAD_BYTES) {
    throw createFileSizeError(maxBytes);
  }
  const parser = multer({
    dest: getIncomingDirectory(dependencies.configuration.mediaDirectory),
    defParamCharset: 'utf8',
    limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 4096 },
  });
  try {
    await promisify(parser.single('file'))(request, response);
  } catch (error) {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw createFileSizeError(maxBytes);
    }
    // A failed system call, such as a write to a full disk, is the server's fault.
    if (!(error instanceof Error) || 'syscall' in error) throw error;
    throw new ApiError('invalid_input', `Invalid multipart body: ${error.message}`);
  }
}
