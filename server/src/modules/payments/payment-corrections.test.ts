import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getMetrics, getOrder, payOrder } from '../../../tests/support/factories.ts';
import {
  createTestAccount,
  getInvoice,
  getPaymentTotals,
  requestAllocation,
  requestPaymentRefund,
  requestVoid,
} from '../../../tests/support/ledger-factories.ts';

describe('POST /api/payments/:id/void', () => {
  it('reverses every allocation, also two to one invoice', async () => {
    const { store, addOrder, addPayment } = await createTestAccount();
    const [orderA, orderB] = [await addOrder(50_000), await addOrder(100_000)];
    const payment = await addPayment(150_000);
    await requestAllocation(store, payment, [
      [orderA, 50_000],
      [orderB, 50_000],
      [orderB, 50_000],
    ]).expect(201);

    await requestVoid(store, payment);

    expect((await getInvoice(store, orderA)).amountDue).toBe(50_000);
    expect((await getInvoice(store, orderB)).amountDue).toBe(100_000);
  });

  it('removes the payment from every total', async () => {
    const { store, addOrder } = await createTestAccount();

    await requestVoid(store, await payOrder(store, await addOrder(600), 1000));

    expect(await getPaymentTotals(store)).toEqual({
      appliedTotal: 0,
      unapplied: 0,
      unappliedCount: 0,
    });
  });

  it.each([
    ['Bounced', 'failed'],
    ['Entered by mistake', 'unpaid'],
  ])('with reason=%s leaves the order with paymentStatus=%s', async (reason, paymentStatus) => {
    const { store, addOrder } = await createTestAccount();
    const order = await addOrder(1000);

    await requestVoid(store, await payOrder(store, order), reason);

    expect((await getOrder(store, order)).paymentStatus).toBe(paymentStatus);
  });

  it('clears the failure when the next payment is applied', async () => {
    const { store, addOrder } = await createTestAccount();
    const order = await addOrder(1000);
    await requestVoid(store, await payOrder(store, order), 'bounced');

    await payOrder(store, order, 400);

    expect((await getOrder(store, order)).paymentStatus).toBe('partially_paid');
  });

  it('answers a replay with the same payment', async () => {
    const { store, addOrder } = await createTestAccount();
    const payment = await payOrder(store, await addOrder(1000));

    const response = await requestVoid(store, payment).expect(200);
    const replay = await requestVoid(store, payment);

    expect(replay.body).toEqual(response.body);
  });

  it('rejects a partly refunded payment', async () => {
    const { store, addPayment } = await createTestAccount();
    const payment = await addPayment(1000);
    await requestPaymentRefund(store, payment, 1);

    const response = await requestVoid(store, payment);

    expect(response.body.code).toBe('payment_refunded');
  });
});

describe('POST /api/payments/:id/refunds', () => {
  it('returns unapplied money without changing the invoice or sales', async () => {
    const { store, addOrder } = await createTestAccount();
    const order = await addOrder(6000);

    const response = await requestPaymentRefund(store, await payOrder(store, order, 10_000), 4000);

    expect(response.body).toMatchObject({ unapplied: 0, refundedTotal: 4000, assignment: 'full' });
    expect((await getInvoice(store, order)).status).toBe('paid');
    expect(await getMetrics(store)).toMatchObject({ totalSales: 6000, paid: 6000 });
  });

  it('rejects more than is unapplied', async () => {
    const { store, addOrder } = await createTestAccount();
    const payment = await payOrder(store, await addOrder(6000), 10_000);

    const response = await requestPaymentRefund(store, payment, 4001);

    expect(response.body.code).toBe('exceeds_unapplied');
  });

  it('refunds once when the request is replayed', async () => {
    const { store, addPayment } = await createTestAccount();
    const [payment, id] = [await addPayment(1000), randomUUID()];

    await requestPaymentRefund(store, payment, 300, { id });
    const replay = await requestPaymentRefund(store, payment, 300, { id });

    expect(replay.body.refundedTotal).toBe(300);
  });
});
