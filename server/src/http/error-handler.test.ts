import { describe, expect, it } from 'vitest';
import { createTestStore } from '../../tests/support/test-store.ts';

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
