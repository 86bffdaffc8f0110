import { describe, expect, it } from 'vitest';
import { getMetrics } from '../../../tests/support/factories.ts';
import { buildQuoteInput, createQuote } from '../../../tests/support/quote-factories.ts';
import { createTestStore } from '../../../tests/support/test-store.ts';

describe('POST /api/quotes', () => {
  it('creates a numbered quote in progress, with tax and its author', async () => {
    const store = await createTestStore({ taxPercent: 10 });

    const quote = await createQuote(store, { subtotal: 2000 });

    expect(quote).toMatchObject({
      number: 'Q-1001',
      status: 'in_progress',
      total: 2200,
      sentAt: null,
      orderId: null,
      permittedActions: ['edit', 'send', 'cancel'],
      history: [{ type: 'created', authorName: store.owner.user.name }],
    });
  });

  it('does not count as a sale', async () => {
    const store = await createTestStore();

    await createQuote(store);

    expect(await getMetrics(store)).toMatchObject({ totalSales: 0, orderCount: 0 });
  });

  it.each(['2026-10-20', '2026-10-21'])('rejects expiresAt=%s on 2026-10-21', async (expiresAt) => {
    const store = await createTestStore({ now: '2026-10-21T15:00:00Z' });
    const input = await buildQuoteInput(store, { expiresAt });

    const response = await store.staff.post('/api/quotes').send(input);

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.fieldErrors)).toEqual(['expiresAt']);
  });

  it("accepts the store's tomorrow when it is already that date in UTC", async () => {
    const store = await createTestStore({
      now: '2026-10-22T02:00:00Z',
      timezone: 'America/Chicago',
    });

    const quote = await createQuote(store, { expiresAt: '2026-10-22' });

    expect(quote.expiresAt).toBe('2026-10-22');
  });

  it('answers a replay with the stored quote, even after its expiry date', async () => {
    const store = await createTestStore({ now: '2026-10-21T15:00:00Z' });
    const input = await buildQuoteInput(store, { expiresAt: '2026-10-22' });
    await store.staff.post('/api/quotes').send(input).expect(201);
    store.setNow('2026-10-25T15:00:00Z');

    const replay = await store.staff.post('/api/quotes').send(input);

    expect(replay.body).toMatchObject({ id: input.id, number: 'Q-1001' });
  });
});
