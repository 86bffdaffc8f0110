import { describe, expect, it } from 'vitest';
import { listPages } from '../../../tests/support/directory-factories.ts';
import { changeOrderStatus, createOrder, payOrder } from '../../../tests/support/factories.ts';
import { createTestAccount, requestWriteOff } from '../../../tests/support/ledger-factories.ts';

/** Each state has its own total, and the states are issued in the order of their totals. */
async function createInvoicesInEveryState() {
  const { store, addOrder } = await createTestAccount({ now: '2026-08-01T15:00:00Z' });
  await addOrder(100);
  store.setNow('2026-10-01T15:00:00Z');
  await payOrder(store, await addOrder(200), 50);
  store.setNow('2026-10-02T15:00:00Z');
  await payOrder(store, await addOrder(300));
  store.setNow('2026-10-03T15:00:00Z');
  await requestWriteOff(store, await addOrder(400), 400);
  store.setNow('2026-10-04T15:00:00Z');
  await changeOrderStatus(store, await addOrder(500), 'cancelled');
  return store;
}

describe('GET /api/invoices', () => {
  it('lists every invoice with its status, newest first', async () => {
    const [items] = await listPages(await createInvoicesInEveryState(), '/api/invoices');

    expect(items).toMatchObject([
      { total: 500, amountDue: 0, status: 'void' },
      { total: 400, amountDue: 0, displayedPaymentStatus: 'written_off' },
      { total: 300, amountDue: 0, status: 'paid' },
      { total: 200, amountDue: 150, status: 'partially_paid', daysOverdue: 0 },
      { total: 100, amountDue: 100, status: 'open', dueDate: '2026-08-31', daysOverdue: 34 },
    ]);
  });

  it.each([
    ['open', [100, 200]],
    ['overdue', [100]],
    ['paid', [300]],
  ])('with filter=%s lists the totals %j', async (filter, totals) => {
    const pages = await listPages(await createInvoicesInEveryState(), '/api/invoices', { filter });

    expect(pages.flat().map((invoice) => invoice.total)).toEqual(totals);
  });

  it.each([
    ['2026-11-21T05:59:00Z', 0],
    ['2026-11-21T06:00:00Z', 1],
  ])('counts overdue from midnight in the store timezone: now=%s', async (now, overdueCount) => {
    const { store, addOrder } = await createTestAccount({ now: '2026-10-21T15:00:00Z' });
    await addOrder(100);
    store.setNow(now);

    const [items] = await listPages(store, '/api/invoices', { filter: 'overdue' });

    expect(items).toHaveLength(overdueCount);
  });

  it.each([undefined, 'open'])(
    "pages through one customer's invoices with filter=%s",
    async (filter) => {
      const { store, customerId, addOrder } = await createTestAccount();
      await Promise.all(Array.from({ length: 33 }, () => addOrder(100)));
      await createOrder(store);

      const pages = await listPages(store, '/api/invoices', { filter, customerId });

      expect(pages.map((items) => items.length)).toEqual([30, 3]);
      expect(new Set(pages.flat().map((invoice) => invoice.id)).size).toBe(33);
    },
  );
});
