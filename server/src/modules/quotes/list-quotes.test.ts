import { describe, expect, it } from 'vitest';
import { createCompany } from '../../../tests/support/directory-factories.ts';
import { createCustomer, readBody } from '../../../tests/support/factories.ts';
import { buildQuoteInput, createQuote } from '../../../tests/support/quote-factories.ts';
import { createTestStore, type TestStore } from '../../../tests/support/test-store.ts';
import { expireStoreQuotes } from './expire-quotes.ts';

function listQuotes({ staff }: TestStore, query: object) {
  return readBody(staff.get('/api/quotes').query(query));
}

describe('GET /api/quotes', () => {
  it('filters by status', async () => {
    const store = await createTestStore();
    await createQuote(store);
    const { id } = await createQuote(store, {}, ['send']);

    expect((await listQuotes(store, { status: 'sent' })).items).toMatchObject([{ id }]);
  });

  it('filters by customer', async () => {
    const store = await createTestStore();
    await createQuote(store);
    const { id, customerId } = await createQuote(store);

    expect((await listQuotes(store, { customerId })).items).toMatchObject([{ id }]);
  });

  it("filters by the customer's company", async () => {
    const store = await createTestStore();
    const { id: companyId } = await createCompany(store);
    const contact = await createCustomer(store, { companyId });
    await createQuote(store);
    const { id } = await createQuote(store, { customerId: contact.id });

    expect((await listQuotes(store, { companyId })).items).toMatchObject([{ id }]);
  });

  it('pages 31 quotes of one instant without a repeat', async () => {
    const store = await createTestStore();
    const { customerId, lines } = await buildQuoteInput(store);
    await Promise.all(Array.from({ length: 31 }, () => createQuote(store, { customerId, lines })));

    const firstPage = await listQuotes(store, {});
    const secondPage = await listQuotes(store, { cursor: firstPage.nextCursor });

    expect(firstPage.items).toHaveLength(30);
    expect(secondPage.items).toHaveLength(1);
    expect(firstPage.items).not.toContainEqual(secondPage.items[0]);
  });
});

describe('GET /api/quotes/expiring', () => {
  it('lists the open quotes of today to 7 days ahead, soonest first, as the counts sum them', async () => {
    const store = await createTestStore({ now: '2026-10-01T15:00:00Z' });
    for (const expiresAt of ['2026-10-29', '2026-10-28', '2026-10-21', '2026-10-20']) {
      await createQuote(store, { expiresAt, subtotal: 1000 });
    }
    await createQuote(store, { expiresAt: '2026-10-23' }, ['cancel']);
    store.setNow('2026-10-21T15:00:00Z');

    const { items } = await readBody(store.staff.get('/api/quotes/expiring'));
    const { expiring } = await readBody(store.staff.get('/api/quotes/counts'));

    expect(items).toMatchObject([{ expiresAt: '2026-10-21' }, { expiresAt: '2026-10-28' }]);
    expect(expiring).toEqual({ count: 2, total: 2200 });
  });
});

describe('GET /api/quotes/counts', () => {
  it('follows every edit and status change', async () => {
    const store = await createTestStore({ now: '2026-10-21T15:00:00Z', taxPercent: 0 });
    const editedQuote = await createQuote(store, { subtotal: 100 }, ['send']);
    await readBody(
      store.staff.put(`/api/quotes/${editedQuote.id}`).send({ ...editedQuote, shippingAmount: 50 }),
    );
    await createQuote(store, { subtotal: 200 });
    await createQuote(store, { subtotal: 300 }, ['send', 'accept']);
    await createQuote(store, { subtotal: 400 }, ['send', 'convert']);
    await createQuote(store, { subtotal: 500, expiresAt: '2026-10-22' }, ['send']);
    await createQuote(store, { subtotal: 600 }, ['cancel']);
    store.setNow('2026-10-23T15:00:00Z');
    await expireStoreQuotes(store.getContext());

    const { groups } = await readBody(store.staff.get('/api/quotes/counts'));

    expect(groups).toEqual([
      { status: 'in_progress', count: 2, total: 350 },
      { status: 'sent', count: 0, total: 0 },
      { status: 'accepted', count: 1, total: 300 },
      { status: 'converted', count: 1, total: 400 },
      { status: 'expired', count: 1, total: 500 },
      { status: 'cancelled', count: 1, total: 600 },
    ]);
  });
});
