import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { readBody } from '../../../tests/support/factories.ts';
import {
  createIntegration,
  createStorefront,
  listItems,
} from '../../../tests/support/storefront-factories.ts';
import { createTestStore, database, type TestStore } from '../../../tests/support/test-store.ts';
import { integrations } from './tables.ts';

function getIntegration({ owner }: TestStore, integration: { id: string }) {
  return readBody(owner.get(`/api/integrations/${integration.id}`));
}

function requestStore({ anonymous }: TestStore, key: string) {
  return anonymous.get('/storefront/v1/store').auth(key, { type: 'bearer' });
}

describe('management', () => {
  test('a new store has only an enabled customer portal', async () => {
    const store = await createTestStore();

    expect(await listItems(store, 'integrations')).toMatchObject([
      { kind: 'customer_portal', enabled: true, status: 'ok', lastSyncAt: null, lastError: null },
    ]);
  });

  test('a second integration of one kind is rejected', async () => {
    const { store } = await createStorefront();

    const response = await store.owner
      .post('/api/integrations')
      .send({ id: randomUUID(), kind: 'storefront_api' });

    expect(response).toMatchObject({ status: 409, body: { code: 'integration_exists' } });
  });

  test.each(['staff', 'finance'] as const)(
    '%s can neither read nor change integrations',
    async (role) => {
      const { store, integration } = await createStorefront();
      const path = `/api/integrations/${integration.id}`;

      const responses = await Promise.all([
        store[role].get('/api/integrations'),
        store[role].get(path),
        store[role].post('/api/integrations').send({ id: randomUUID(), kind: 'site_analytics' }),
        store[role].patch(path).send({ enabled: false }),
        store[role].post(`${path}/key`),
      ]);

      expect(responses.map((response) => response.status)).toEqual([403, 403, 403, 403, 403]);
    },
  );

  test("another store's integration answers 404", async () => {
    const { integration } = await createStorefront();
    const { owner } = await createTestStore();
    const path = `/api/integrations/${integration.id}`;

    const responses = await Promise.all([
      owner.get(path),
      owner.patch(path).send({ enabled: false }),
      owner.post(`${path}/key`),
    ]);

    expect(responses.map((response) => response.status)).toEqual([404, 404, 404]);
  });

  test('a disabled integration rejects requests until it is enabled again', async () => {
    const { store, integration, putOrder } = await createStorefront();
    const path = `/api/integrations/${integration.id}`;

    await store.owner.patch(path).send({ enabled: false });
    expect(await putOrder()).toMatchObject({ status: 403, body: { code: 'integration_disabled' } });

    await store.owner.patch(path).send({ enabled: true });
    expect((await putOrder()).body.outcome).toBe('created');
  });
});

describe('keys', () => {
  test('the storefront key is neither stored nor returned again', async () => {
    const { store, integration } = await createStorefront();

    const rows = await database
      .select()
      .from(integrations)
      .where(eq(integrations.storeId, store.id));
    const detail = await getIntegration(store, integration);

    expect(JSON.stringify([rows, detail])).not.toContain(integration.key);
    expect(detail.keySuffix).toBe(integration.key.slice(-4));
  });

  test('a replayed create returns no key and keeps the first one valid', async () => {
    const { store, integration } = await createStorefront();

    const replay = await readBody(
      store.owner.post('/api/integrations').send({ id: integration.id, kind: 'storefront_api' }),
    );

    expect(replay).toMatchObject({ id: integration.id, key: null });
    expect((await requestStore(store, integration.key)).status).toBe(200);
  });

  test('replacing the key revokes the previous one', async () => {
    const { store, integration } = await createStorefront();

    const { key } = await readBody(store.owner.post(`/api/integrations/${integration.id}/key`));

    expect((await requestStore(store, integration.key)).status).toBe(401);
    expect((await requestStore(store, key)).body).toEqual({
      name: 'Harbor Supply Co.',
      currency: 'USD',
      currencyExponent: 2,
      locationNames: ['Main location'],
    });
  });

  test('the public site key stays readable in the script tag', async () => {
    const store = await createTestStore();
    const integration = await createIntegration(store, 'site_analytics');

    const { scriptTag } = await getIntegration(store, integration);

    expect(scriptTag).toContain(`data-site-key="${integration.key}"`);
  });

  test('a key or token works only on its own interface', async () => {
    const { store, integration } = await createStorefront();
    const site = await createIntegration(store, 'site_analytics');

    const responses = await Promise.all([
      requestStore(store, site.key),
      requestStore(store, store.owner.accessToken),
      store.anonymous.get('/storefront/v1/store'),
      store.anonymous.get('/api/orders').auth(integration.key, { type: 'bearer' }),
    ]);

    expect(responses.map((response) => response.status)).toEqual([401, 401, 401, 401]);
  });

  test('the customer portal has no key to replace', async () => {
    const store = await createTestStore();
    const [portal] = await listItems(store, 'integrations');

    expect((await store.owner.post(`/api/integrations/${portal.id}/key`)).status).toBe(400);
  });
});

describe('status', () => {
  test('a rejected request sets the error status with its cause', async () => {
    const { store, integration, putOrder } = await createStorefront();

    await putOrder({ currency: 'EUR' });

    expect(await getIntegration(store, integration)).toMatchObject({
      status: 'error',
      lastSyncAt: null,
      lastError: {
        occurredAt: '2026-10-21T15:00:00.000Z',
        code: 'currency_mismatch',
        message: "currency=EUR is not the store's currency=USD",
        request: 'PUT /storefront/v1/orders/1',
      },
    });
  });

  test('malformed JSON is recorded as an error', async () => {
    const { store, integration, client } = await createStorefront();

    const response = await client.put('/orders/1').type('json').send('{"number":\0}');

    expect(response.status).toBe(400);
    expect((await getIntegration(store, integration)).lastError.code).toBe('invalid_input');
  });

  test('a later success restores the status and keeps the last error', async () => {
    const { store, integration, putOrder } = await createStorefront();
    await putOrder();
    await putOrder({ total: -1 });

    await putOrder();

    expect(await getIntegration(store, integration)).toMatchObject({
      status: 'ok',
      lastError: { code: 'invalid_input' },
    });
  });

  test('lastSyncAt follows the latest successful request', async () => {
    const { store, integration, putOrder } = await createStorefront();
    await putOrder();
    store.setNow('2026-10-21T15:01:00Z');

    await putOrder();

    expect((await getIntegration(store, integration)).lastSyncAt).toBe('2026-10-21T15:01:00.000Z');
  });
});
