import { describe, expect, it } from 'vitest';
import { createQuote, getQuote } from '../../../tests/support/quote-factories.ts';
import { createTestStore, type TestStore } from '../../../tests/support/test-store.ts';

function requestEdit({ staff }: TestStore, quote: { id: string }, changes: object) {
  return staff.put(`/api/quotes/${quote.id}`).send({ ...quote, ...changes });
}

describe('PUT /api/quotes/:id', () => {
  it('replaces the lines and increments the version', async () => {
    const store = await createTestStore();
    const quote = await createQuote(store, { subtotal: 1000 });

    const response = await requestEdit(store, quote, {
      lines: [{ ...quote.lines[0], quantity: 3 }],
    });

    expect(response.body).toMatchObject({ version: 2, total: 3300, lines: [{ quantity: 3 }] });
  });

  it('returns a sent quote to in progress and clears sentAt', async () => {
    const store = await createTestStore();
    const quote = await createQuote(store, {}, ['send']);

    const response = await requestEdit(store, quote, { shippingAmount: 500 });

    expect(response.body).toMatchObject({ status: 'in_progress', sentAt: null });
  });

  it('rejects a stale version and keeps the first edit', async () => {
    const store = await createTestStore();
    const quote = await createQuote(store);
    await requestEdit(store, quote, { notes: 'First' }).expect(200);

    const response = await requestEdit(store, quote, { notes: 'Second' });

    expect(response.body).toMatchObject({ code: 'stale_version', details: { currentVersion: 2 } });
    expect((await getQuote(store, quote)).notes).toBe('First');
  });

  it.each(['accept', 'convert', 'cancel'])('rejects an edit after %s', async (action) => {
    const store = await createTestStore();
    const quote = await createQuote(store, {}, ['send', action]);

    const response = await requestEdit(store, quote, { shippingAmount: 500 });

    expect(response.body.code).toBe('quote_not_editable');
  });

  it('rejects a later expiry date for a quote whose date has passed', async () => {
    const store = await createTestStore({ now: '2026-10-21T15:00:00Z' });
    const quote = await createQuote(store, { expiresAt: '2026-10-22' });
    store.setNow('2026-10-23T15:00:00Z');

    const response = await requestEdit(store, quote, { expiresAt: '2026-12-01' });

    expect(response.body.code).toBe('quote_expired');
  });

  it('rejects an expiry date in the past', async () => {
    const store = await createTestStore({ now: '2026-10-21T15:00:00Z' });
    const quote = await createQuote(store);

    const response = await requestEdit(store, quote, { expiresAt: '2026-10-20' });

    expect(Object.keys(response.body.fieldErrors)).toEqual(['expiresAt']);
  });
});
