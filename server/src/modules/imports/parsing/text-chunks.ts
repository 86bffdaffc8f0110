import { createReadStream } from 'node:fs';
import { RejectionError } from '../rejections.ts';

const CHUNK_BYTES = 64 * 1024;

/** Yields the file's text with LF line endings. Streaming keeps a large file out of memory. */
export async function* iterateTextChunks(filePath: string): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  /** Without `bytes`, checks that the file does not end inside a character. */
  const decodeBytes = (bytes?: Buffer): string => {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined });
    } catch {
      throw new RejectionError('not_utf8');
    }
  };

  let followsCarriageReturn = false;
  for await (const bytes of createReadStream(filePath, { highWaterMark: CHUNK_BYTES })) {
    const text = decodeBytes(bytes as Buffer);
    yield (followsCarriageReturn ? text.replace(/^\n/, '') : text).replaceAll(/\r\n?/g, '\n');
    followsCarriageReturn = text.endsWith('\r');
  }
  decodeBytes();
}

export async function readFirstChunk(filePath: string): Promise<string> {
  for await (const text of iterateTextChunks(filePath)) return text;
  return '';
}
