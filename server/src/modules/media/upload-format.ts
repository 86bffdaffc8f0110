import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import multer, { MulterError } from 'multer';
import { ApiError } from '../../http/api-error.ts';
import { parseInput } from '../../http/parse-input.ts';
import type { BodyFormat, Exchange } from '../../http/route.ts';
import { getIncomingDirectory } from './media-files.ts';
import { MAX_UPLOAD_BYTES, type Upload, uploadSchema } from './schemas.ts';

/** For a route with `body: uploadSchema`, whose handler must pass the body to `storeMedia`. */
export const uploadFormat: BodyFormat = {
  contentType: 'multipart/form-data',
  readBody: readUpload,
};

async function readUpload(exchange: Exchange): Promise<Upload> {
  await streamToTemporaryFile(exchange);
  const { file } = exchange.request;
  const fields = exchange.request.body as Record<string, unknown> | undefined;
  try {
    return parseInput(uploadSchema, { file, name: fields?.name ?? file?.originalname }, 'body');
  } catch (error) {
    if (file) await rm(file.path, { force: true });
    throw error;
  }
}

async function streamToTemporaryFile({ request, response, dependencies }: Exchange): Promise<void> {
  const parser = multer({
    dest: getIncomingDirectory(dependencies.configuration.mediaDirectory),
    defParamCharset: 'utf8',
    limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 5, fieldSize: 4096 },
  });
  try {
    await promisify(parser.single('file'))(request, response);
  } catch (error) {
    throw toUploadError(error);
  }
}

function toUploadError(error: unknown): unknown {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError('payload_too_large', `file exceeds maxBytes=${MAX_UPLOAD_BYTES}`, {
      details: { maxBytes: MAX_UPLOAD_BYTES },
    });
  }
  // A failed system call, such as a write to a full disk, is the server's fault.
  if (!(error instanceof Error) || 'syscall' in error) return error;
  return new ApiError('invalid_input', `Invalid multipart body: ${error.message}`);
}
