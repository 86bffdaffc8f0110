import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createCustomer, readBody } from '../../../tests/support/factories.ts';
import {
  createTestPortal,
  getLinksPath,
  openPortal,
  setPortalEnabled,
} from '../../../tests/support/portal-factories.ts';
import { createQuote } from '../../../tests/support/quote-factories.ts';
import { createStorefront } from '../../../tests/support/storefront-factories.ts';
import { createTestStore, database } from '../../../tests/support/test-store.ts';
import { createApp } from '../../create-app.ts';
import { createLogger } from '../../logger.ts';
import { portalLinks } from './tables.ts';

describe('portal links', () => {
  it('keeps an earlier link working after a new one is issued', async () => {
    const { store, customer, browser, token } = await createTestPortal();

    const second = await openPortal(store, customer);

    expect(second.token).not.toBe(token);
    expect((await browser.get('/')).status).toBe(200);
  });

  it('reports the number of links and the last visit', async () => {
    const { store, customer, browser } = await createTestPortal();
    await openPortal(store, customer);
    store.setNow('2026-10-22T09:00:00Z');

    await browser.get('/');

    expect(await readBody(store.staff.get(getLinksPath(customer)))).toEqual({
      enabled: true,
      linkCount: 2,
      lastOpenedAt: '2026-10-22T09:00:00.000Z',
    });
  });

  it("revokes all of one customer's links, and no other's", async () => {
    const { store, customer, readPage } = await createTestPortal();
    const second = await openPortal(store, customer);
    const other = await openPortal(store, await createCustomer(store));

    await readBody(store.staff.delete(getLinksPath(customer)));

    expect(await readPage('/')).toContain('This link no longer works');
    expect((await second.browser.get('/messages')).status).toBe(401);
    expect((await other.browser.get('/')).status).toBe(200);
  });

  it('suspends links only while the portal is disabled', async () => {
    const { store, readPage } = await createTestPortal();

    await setPortalEnabled(store, false);
    expect(await readPage('/')).toContain('This portal is turned off');

    await setPortalEnabled(store, true);
    expect(await readPage('/')).toContain('Ada Tools');
  });

  it('issues no link while the portal is disabled', async () => {
    const { store, customer } = await createTestPortal();
    await setPortalEnabled(store, false);

    expect((await store.staff.post(getLinksPath(customer))).body.code).toBe('portal_disabled');
  });

  it("issues no link to another customer's quote", async () => {
    const { store, customer } = await createTestPortal();
    const quoteId = (await createQuote(store, {}, ['send'])).id;

    expect((await store.staff.post(getLinksPath(customer)).send({ quoteId })).status).toBe(404);
  });

  it.each(['get', 'post', 'delete'] as const)(
    "answers %s for another store's customer with 404",
    async (method) => {
      const { customer } = await createTestPortal();
      const otherStore = await createTestStore();

      expect((await otherStore.owner[method](getLinksPath(customer))).status).toBe(404);
    },
  );

  it("gives the storefront a link by the customer's external id", async () => {
    const { client, putCustomer } = await createStorefront();
    const { id } = await readBody(putCustomer({ externalId: '7021' }));

    const { url } = await readBody(client.post('/customers/7021/portal-links'));

    expect(new URL(url).pathname).toBe(`/portal/${id}`);
    expect((await client.post('/customers/7022/portal-links')).status).toBe(404);
  });
});

describe("a link's token", () => {
  it('is stored only as a hash', async () => {
    const { store, token } = await createTestPortal();

    const rows = await database.select().from(portalLinks).where(eq(portalLinks.storeId, store.id));

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(token);
  });

  it('stays out of the log, the page and the referrer', async () => {
    const { store, customerId, token } = await createTestPortal();
    const logLines: string[] = [];
    const logger = createLogger('trace', { write: (line) => logLines.push(line) });
    const browser = supertest.agent(createApp({ ...store.dependencies, logger }));

    await browser.put(`/portal/${customerId}/token`).send({ token });
    const page = await browser.get(`/portal/${customerId}`);

    expect(page.status).toBe(200);
    expect(page.headers['referrer-policy']).toBe('no-referrer');
    expect(logLines).toHaveLength(2);
    expect(page.text + logLines.join()).not.toContain(token);
  });

  it("becomes a secure cookie for one customer's path", async () => {
    const { store, customerId, token } = await createTestPortal();
    const configuration = { ...store.dependencies.configuration, publicUrl: 'https://a.example' };

    const response = await supertest(createApp({ ...store.dependencies, configuration }))
      .put(`/portal/${customerId}/token`)
      .send({ token });

    expect(String(response.headers['set-cookie']).split('; ')).toEqual(
      expect.arrayContaining([`Path=/portal/${customerId}`, 'HttpOnly', 'Secure', 'SameSite=Lax']),
    );
  });

  it.each(['', '/quotes', '/invoices', '/statement', '/chat', '/messages'])(
    'is required for the path "%s"',
    async (path) => {
      const { store, customerId } = await createTestPortal();

      expect((await store.anonymous.get(`/portal/${customerId}${path}`)).status).toBe(401);
    },
  );

  it("does not open another customer's path", async () => {
    const { store, token } = await createTestPortal();

    const response = await store.anonymous
      .get(`/portal/${randomUUID()}`)
      .set('Cookie', `portal_token=${token}`);

    expect(response.status).toBe(401);
  });

  it('is not an access token of the API', async () => {
    const { store, token } = await createTestPortal();

    const response = await store.anonymous.get('/api/orders').auth(token, { type: 'bearer' });

    expect(response.status).toBe(401);
  });
});
