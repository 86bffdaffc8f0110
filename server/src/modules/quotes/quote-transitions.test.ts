import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createProduct, getMetrics, getOrder, readBody } from '../../../tests/support/factories.ts';
import {
  createQuote,
  getQuote,
  requestQuoteAction,
} from '../../../tests/support/quote-factories.ts';
import { createTestStore, database } from '../../../tests/support/test-store.ts';
import { stores } from '../stores/tables.ts';
import { acceptQuote } from './quote-transitions.ts';

describe('quote actions', () => {
  it('records each step in the history, newest first', async () => {
    const store = await createTestStore();

    const quote = await createQuote(store, {}, ['send', 'accept', 'convert']);

    expect(quote.history).toMatchObject([
      { type: 'converted' },
      { type: 'accepted' },
      { type: 'sent' },
      { type: 'created' },
    ]);
  });

  it('changes nothing when a send is repeated', async () => {
    const store = await createTestStore({ now: '2026-10-21T15:00:00Z' });
    const quote = await createQuote(store, {}, ['send']);
    store.setNow('2026-10-21T16:00:00Z');

    const response = await requestQuoteAction(store, quote, 'send');

    expect(response.body).toMatchObject({
      sentAt: '2026-10-21T15:00:00.000Z',
      history: quote.history,
    });
  });

  it("posts a sent quote in the customer's chat once", async () => {
    const store = await createTestStore();

    const { id, customerId } = await createQuote(store, {}, ['send', 'send']);

    const { items } = await readBody(store.staff.get(`/api/conversations/${customerId}/messages`));
    expect(items).toMatchObject([{ quote: { id } }]);
  });

  it.each([
    { earlierActions: [], action: 'accept' },
    { earlierActions: [], action: 'convert' },
    { earlierActions: ['send', 'accept'], action: 'send' },
    { earlierActions: ['send', 'convert'], action: 'cancel' },
    { earlierActions: ['send', 'cancel'], action: 'convert' },
  ])('rejects $action after $earlierActions', async ({ earlierActions, action }) => {
    const store = await createTestStore();
    const quote = await createQuote(store, {}, earlierActions);

    const response = await requestQuoteAction(store, quote, action);

    expect(response.body).toMatchObject({
      code: 'invalid_transition',
      details: { status: quote.status },
    });
  });

  it.each(['send', 'accept', 'cancel'])('rejects %s after the expiry date', async (action) => {
    const store = await createTestStore({ now: '2026-10-21T15:00:00Z' });
    const quote = await createQuote(store, { expiresAt: '2026-10-22' }, ['send']);
    store.setNow('2026-10-23T15:00:00Z');

    const response = await requestQuoteAction(store, quote, action);

    expect(response.body.code).toBe('quote_expired');
  });

  it('records an acceptance without a user with no author', async () => {
    const store = await createTestStore();
    const { id, version } = await createQuote(store, {}, ['send']);

    const quote = await acceptQuote(store.getContext(), id, { version });

    expect(quote.history[0]).toMatchObject({ type: 'accepted', authorName: null });
  });

  it('rejects the acceptance of a version that was edited and sent again', async () => {
    const store = await createTestStore();
    const quote = await createQuote(store, {}, ['send']);
    await readBody(
      store.staff.put(`/api/quotes/${quote.id}`).send({ ...quote, shippingAmount: 900 }),
    );
    await readBody(requestQuoteAction(store, quote, 'send'));

    const response = await requestQuoteAction(store, quote, 'accept').send({
      version: quote.version,
    });

    expect(response.body.code).toBe('stale_version');
  });

  it("answers 404 for another store's quote", async () => {
    const quote = await createQuote(await createTestStore());

    const response = await requestQuoteAction(await createTestStore(), quote, 'cancel');

    expect(response.status).toBe(404);
  });
});

describe('POST /api/quotes/:id/convert', () => {
  it('creates a linked order with the same content', async () => {
    const store = await createTestStore();
    const lines = [
      { productId: (await createProduct(store)).id, quantity: 2, unitPrice: 900 },
      { productId: (await createProduct(store)).id, quantity: 5, unitPrice: 120 },
    ];
    const content = {
      lines,
      discountAmount: 400,
      shippingAmount: 250,
      shippingAddress: 'Dock 4',
      notes: 'Urgent',
    };

    const quote = await createQuote(store, content, ['send', 'convert']);

    expect(quote).toMatchObject({
      status: 'converted',
      orderNumber: 'SO-1001',
      permittedActions: [],
    });
    expect(await getOrder(store, { id: quote.orderId })).toMatchObject({
      ...content,
      quoteId: quote.id,
      amountDue: 2450,
    });
  });

  it('keeps the quoted price and tax after both have changed', async () => {
    const store = await createTestStore({ taxPercent: 10 });
    const quote = await createQuote(store, { subtotal: 1000 }, ['send']);
    await createProduct(store, { sku: quote.lines[0].sku, price: 5000 });
    await database.update(stores).set({ taxRatePpm: 250_000 }).where(eq(stores.id, store.id));

    const { orderId } = await readBody(requestQuoteAction(store, quote, 'convert'));

    expect(await getOrder(store, { id: orderId })).toMatchObject({ subtotal: 1000, tax: 100 });
  });

  it('creates one order from 20 simultaneous requests', async () => {
    const store = await createTestStore();
    const quote = await createQuote(store, {}, ['send']);

    const results = await Promise.all(
      Array.from({ length: 20 }, () => readBody(requestQuoteAction(store, quote, 'convert'))),
    );

    expect(new Set(results.map((result) => result.orderNumber))).toEqual(new Set(['SO-1001']));
    expect(await getMetrics(store)).toMatchObject({ orderCount: 1, totalSales: quote.total });
  });

  it('leaves the quote sent when the order cannot be created', async () => {
    const store = await createTestStore();
    const quote = await createQuote(store, {}, ['send']);

    await requestQuoteAction(store, quote, 'convert')
      .send({ locationId: randomUUID() })
      .expect(404);

    expect(await getQuote(store, quote)).toMatchObject({ status: 'sent', orderId: null });
  });

  it.each([
    { now: '2026-03-10T23:59:00-05:00', status: 200, orderCount: 1 },
    { now: '2026-03-11T00:00:00-05:00', status: 409, orderCount: 0 },
  ])(
    'answers $status at $now for expiresAt=2026-03-10, before the job has run',
    async ({ now, status, orderCount }) => {
      const store = await createTestStore({
        now: '2026-03-01T15:00:00Z',
        timezone: 'America/Chicago',
      });
      const quote = await createQuote(store, { expiresAt: '2026-03-10' }, ['send']);
      store.setNow(now);

      const response = await requestQuoteAction(store, quote, 'convert');

      expect(response.status).toBe(status);
      expect(await getMetrics(store)).toMatchObject({ orderCount });
    },
  );
});
