import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { changeOrderStatus, getMetrics, payOrder } from '../../../tests/support/factories.ts';
import {
  createTestAccount,
  getPayment,
  requestOrderRefund,
  requestWriteOff,
  requestWriteOffReversal,
} from '../../../tests/support/ledger-factories.ts';

describe('write-offs', () => {
  it('lower the amount due and total sales, but not gross sales', async () => {
    const { store, addOrder } = await createTestAccount();

    const response = await requestWriteOff(store, await addOrder(1000), 300, {
      reason: 'Disputed',
    });

    expect(response.body).toMatchObject({
      amountDue: 700,
      writeOffs: [{ amount: 300, reason: 'Disputed' }],
    });
    expect(await getMetrics(store)).toMatchObject({
      grossSales: 1000,
      totalSales: 700,
      outstanding: 700,
    });
  });

  it('show a fully credited invoice as written off', async () => {
    const { store, addOrder } = await createTestAccount();

    const response = await requestWriteOff(store, await addOrder(1000), 1000);

    expect(response.body.displayedPaymentStatus).toBe('written_off');
  });

  it('cannot exceed the amount due', async () => {
    const { store, addOrder } = await createTestAccount();
    const order = await addOrder(1000);
    await payOrder(store, order, 400);

    const response = await requestWriteOff(store, order, 601);

    expect(response.body).toMatchObject({
      code: 'exceeds_amount_due',
      details: { amountDue: 600 },
    });
  });

  it('apply once when the request is replayed', async () => {
    const { store, addOrder } = await createTestAccount();
    const [order, id] = [await addOrder(1000), randomUUID()];

    await requestWriteOff(store, order, 300, { id });
    const replay = await requestWriteOff(store, order, 300, { id });

    expect(replay.body.writtenOffTotal).toBe(300);
  });

  it('are reversed individually, and once', async () => {
    const { store, addOrder } = await createTestAccount();
    const [order, id] = [await addOrder(1000), randomUUID()];
    await requestWriteOff(store, order, 300, { id });
    await requestWriteOff(store, order, 400);

    await requestWriteOffReversal(store, { id });
    const replay = await requestWriteOffReversal(store, { id });

    expect(replay.body).toMatchObject({ amountDue: 600, writeOffs: [{ amount: 400 }] });
  });

  it('cannot be reversed after the order is cancelled', async () => {
    const { store, addOrder } = await createTestAccount();
    const [order, id] = [await addOrder(1000), randomUUID()];
    await requestWriteOff(store, order, 300, { id });
    await changeOrderStatus(store, order, 'cancelled');

    const response = await requestWriteOffReversal(store, { id });

    expect(response.body.code).toBe('invoice_void');
  });

  it("answer 404 for the reversal of an allocation's id", async () => {
    const { store, addOrder } = await createTestAccount();
    const [allocation] = (await payOrder(store, await addOrder(1000))).allocations;

    const response = await requestWriteOffReversal(store, allocation);

    expect(response.status).toBe(404);
  });
});

describe('POST /api/orders/:id/refunds', () => {
  it('takes the money from the newest allocations first', async () => {
    const { store, addOrder } = await createTestAccount();
    const order = await addOrder(1000);
    const firstPayment = await payOrder(store, order, 600);
    const secondPayment = await payOrder(store, order, 400);

    const response = await requestOrderRefund(store, order, 500);

    expect(response.body).toMatchObject({ appliedTotal: 500, refundedTotal: 500, amountDue: 0 });
    expect(await getPayment(store, secondPayment)).toMatchObject({
      refundedTotal: 400,
      unapplied: 0,
      allocations: [],
    });
    expect(await getPayment(store, firstPayment)).toMatchObject({
      refundedTotal: 100,
      unapplied: 0,
      allocations: [{ amount: 500 }],
    });
  });

  it('rejects more than is applied', async () => {
    const { store, addOrder } = await createTestAccount();
    const order = await addOrder(1000);
    await payOrder(store, order, 600);

    const response = await requestOrderRefund(store, order, 601);

    expect(response.body).toMatchObject({
      code: 'exceeds_applied',
      details: { appliedTotal: 600 },
    });
  });

  it('answers the replay of a full refund with the refunded order', async () => {
    const { store, addOrder } = await createTestAccount();
    const [order, id] = [await addOrder(1000), randomUUID()];
    await payOrder(store, order);

    await requestOrderRefund(store, order, 1000, { id });
    const replay = await requestOrderRefund(store, order, 1000, { id });

    expect(replay.body).toMatchObject({ refundedTotal: 1000, displayedPaymentStatus: 'refunded' });
  });

  it("counts in the order's period, not in that of the refund", async () => {
    const { store, addOrder } = await createTestAccount({ now: '2026-09-10T15:00:00Z' });
    const order = await addOrder(1000);
    await payOrder(store, order);
    store.setNow('2026-10-21T15:00:00Z');

    await requestOrderRefund(store, order, 300);

    expect(
      (await getMetrics(store, { period: 'month', referenceDate: '2026-09-10' })).totalSales,
    ).toBe(700);
    expect((await getMetrics(store, { period: 'month' })).totalSales).toBe(0);
  });
});
