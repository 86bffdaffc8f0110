import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { listPages } from '../../../tests/support/directory-factories.ts';
import { createOrder, payOrder } from '../../../tests/support/factories.ts';
import {
  createTestAccount,
  getPaymentTotals,
  requestVoid,
} from '../../../tests/support/ledger-factories.ts';

describe('POST /api/payments', () => {
  it("keeps the excess over an invoice's amount due unapplied", async () => {
    const { store, addOrder } = await createTestAccount();

    const payment = await payOrder(store, await addOrder(600), 1000);

    expect(payment).toMatchObject({ appliedTotal: 600, unapplied: 400, assignment: 'partial' });
  });

  it('rejects a date after today in the store timezone', async () => {
    const { store, customerId } = await createTestAccount({ now: '2026-10-21T15:00:00Z' });

    const response = await store.finance.post('/api/payments').send({
      id: randomUUID(),
      customerId,
      amount: 100,
      method: 'Cash',
      receivedAt: '2026-10-22T05:00:00Z',
    });

    expect(response.body.fieldErrors).toEqual({ receivedAt: 'must not be after today' });
  });

  it('records one payment however often the request is replayed', async () => {
    const { store, addOrder, addPayment } = await createTestAccount();
    const fields = { id: randomUUID(), invoiceId: (await addOrder(600)).invoiceId };

    for (let attempt = 0; attempt < 3; attempt++) await addPayment(1000, fields);

    expect(await getPaymentTotals(store)).toEqual({
      appliedTotal: 600,
      unapplied: 400,
      unappliedCount: 1,
    });
  });
});

describe('GET /api/payments', () => {
  it('lists the most recently received payment first', async () => {
    const { store, addPayment } = await createTestAccount();
    await addPayment(100);
    await addPayment(200, { receivedAt: '2026-10-01T12:00:00Z' });

    const [items] = await listPages(store, '/api/payments');

    expect(items).toMatchObject([{ amount: 100, customerName: 'Ada Tools' }, { amount: 200 }]);
  });

  it('filters to the payments with money left to assign', async () => {
    const { store, addOrder, addPayment } = await createTestAccount();
    await addPayment(100, { receivedAt: '2026-10-01T12:00:00Z' });
    await payOrder(store, await addOrder(150), 200);
    await payOrder(store, await addOrder(300));
    await requestVoid(store, await addPayment(400));

    const [items] = await listPages(store, '/api/payments', { filter: 'unassigned' });

    expect(items).toMatchObject([{ assignment: 'partial' }, { assignment: 'unassigned' }]);
  });

  it('filters by customer', async () => {
    const { store, customerId, addPayment } = await createTestAccount();
    const payment = await addPayment(100);
    await payOrder(store, await createOrder(store));

    expect(await listPages(store, '/api/payments', { customerId })).toMatchObject([
      [{ id: payment.id }],
    ]);
  });

  it('pages through payments that share one instant', async () => {
    const { store, addPayment } = await createTestAccount();
    await Promise.all(Array.from({ length: 35 }, () => addPayment(100)));

    const pages = await listPages(store, '/api/payments');

    expect(pages.map((items) => items.length)).toEqual([30, 5]);
    expect(new Set(pages.flat().map((payment) => payment.id)).size).toBe(35);
  });
});
