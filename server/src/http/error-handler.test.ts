import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import express, { type Response } from 'express';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createTestStore } from '../../tests/support/test-store.ts';
import { createLogger } from '../logger.ts';
import { handleError } from './error-handler.ts';
import { createRequestLogger } from './request-logger.ts';

/** Serves one request with `sendDownload`, which must fail, and returns the logged errors. */
async function listLoggedErrors(sendDownload: (response: Response) => Promise<unknown>) {
  const logLines: string[] = [];
  const logger = createLogger('error', { write: (line) => logLines.push(line) });
  const { promise: handled, resolve } = Promise.withResolvers();
  const app = express().use(createRequestLogger(logger), (request, response, next) => {
    resolve(
      sendDownload(response).catch((error: unknown) => handleError(error, request, response, next)),
    );
  });

  await expect(supertest(app).get('/')).rejects.toThrow();
  await handled;
  return logLines;
}

describe('the error handler', () => {
  it('answers 400 for malformed JSON', async () => {
    const store = await createTestStore();

    const response = await store.owner.post('/api/orders').type('json').send('{"id":');

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_input' } });
  });

  it('answers 413 for more than 1 MB of JSON', async () => {
    const store = await createTestStore();

    const response = await store.owner.post('/api/orders').send({ notes: 'x'.repeat(1_100_000) });

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });

  it('answers 400 for a path with invalid percent-encoding', async () => {
    const store = await createTestStore();

    expect((await store.owner.get('/api/orders/%E0%A4')).status).toBe(400);
  });

  it('answers an unknown path with a JSON 404', async () => {
    const store = await createTestStore();

    expect(await store.owner.get('/api/unknown')).toMatchObject({
      status: 404,
      body: { code: 'not_found' },
    });
  });
});

describe('an incomplete download', () => {
  it('is not logged when the connection closes during it', async () => {
    const errors = await listLoggedErrors((response) => {
      const download = pipeline(new PassThrough(), response);
      response.socket?.destroy();
      return download;
    });

    expect(errors).toEqual([]);
  });

  it('is not logged when the connection closes before it starts', async () => {
    const errors = await listLoggedErrors(async (response) => {
      response.socket?.destroy();
      await once(response, 'close');
      await pipeline(new PassThrough(), response);
    });

    expect(errors).toEqual([]);
  });

  it('is logged when its source fails', async () => {
    const errors = await listLoggedErrors((response) =>
      pipeline(new PassThrough().destroy(new Error('Read failed')), response),
    );

    expect(errors.join()).toContain('Read failed');
  });
});
