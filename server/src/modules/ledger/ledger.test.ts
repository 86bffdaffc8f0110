import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  changeOrderStatus,
  createOrder,
  getMetrics,
  payOrder,
} from '../../../tests/support/factories.ts';
import {
  createTestAccount,
  getInvoice,
  getPayment,
  getPaymentTotals,
  requestAllocation,
  requestAllocationReversal,
  requestCancellation,
  requestOrderRefund,
  requestPaymentRefund,
  requestVoid,
  requestWriteOff,
  requestWriteOffReversal,
} from '../../../tests/support/ledger-factories.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { allocatePayment } from './allocations.ts';
import { changeLedger } from './change-ledger.ts';
import { refundInvoice } from './corrections.ts';
import { lockInvoice } from './locks.ts';
import { receivePayment } from './new-records.ts';
import { verifyLedger } from './verification/verify-ledger.ts';

describe('the ledger', () => {
  it('reconciles a discount, a cancelled deposit, a split payment and a refund', async () => {
    const { store, customerId, addOrder, addPayment } = await createTestAccount({ taxPercent: 10 });
    const orderA = await createOrder(store, {
      customerId,
      subtotal: 100_000,
      discountAmount: 10_000,
    });
    const orderB = await addOrder(50_000);
    const orderC = await addOrder(20_000);

    await payOrder(store, orderC, 10_000);
    await changeOrderStatus(store, orderC, 'cancelled');
    await requestAllocation(store, await addPayment(120_000), [
      [orderA, 99_000],
      [orderB, 21_000],
    ]);
    await requestOrderRefund(store, orderA, 11_000);

    expect(await getMetrics(store)).toMatchObject({
      grossSales: 164_000,
      totalSales: 143_000,
      paid: 109_000,
      outstanding: 34_000,
    });
    expect((await getPaymentTotals(store)).unapplied).toBe(10_000);
  });

  it('lets a refund see the unsaved allocations and reversals of its draft', async () => {
    const { store, customerId, addOrder } = await createTestAccount();
    const order = await addOrder(1000);
    await payOrder(store, order, 600);

    await runInTransaction(store.getContext(), (transaction) =>
      changeLedger(transaction, async (draft) => {
        const invoice = await lockInvoice(draft, order.invoiceId);
        const fields = {
          id: randomUUID(),
          customerId,
          method: 'Card',
          receivedAt: transaction.now,
        };
        allocatePayment(draft, receivePayment(draft, { ...fields, amount: 400 }), invoice, 400);
        await refundInvoice(draft, invoice, { amount: 300 });
        await refundInvoice(draft, invoice, { amount: 300 });
      }),
    );

    expect((await getInvoice(store, order)).allocations).toMatchObject([{ amount: 400 }]);
    expect(await verifyLedger(store.getContext())).toEqual([]);
  });
});

describe('access to money operations', () => {
  it.each([
    '/api/payments',
    '/api/payments/:id/void',
    '/api/payments/:id/refunds',
    '/api/allocations',
    '/api/allocations/:id/reverse',
    '/api/invoices/:id/write-offs',
    '/api/write-offs/:id/reverse',
    '/api/orders/:id/refunds',
  ])('answers 403 to staff for POST %s', async (path) => {
    const { store } = await createTestAccount();

    const response = await store.staff.post(path.replace(':id', randomUUID()));

    expect(response.status).toBe(403);
  });

  it("answers 404 for another store's records", async () => {
    const { store: otherStore, customerId, addOrder } = await createTestAccount();
    const order = await addOrder(1000);
    const payment = await payOrder(otherStore, order, 500);
    const [writeOff] = (await requestWriteOff(otherStore, order, 100)).body.writeOffs;
    const { store } = await createTestAccount();

    const responses = await Promise.all([
      store.owner.get(`/api/payments/${payment.id}`),
      store.owner.get(`/api/payments/${payment.id}/proposal`),
      store.owner.get(`/api/invoices/${order.invoiceId}`),
      store.owner.get(`/api/receivables/${customerId}`),
      requestVoid(store, payment),
      requestPaymentRefund(store, payment, 1),
      requestOrderRefund(store, order, 1),
      requestWriteOff(store, order, 1),
      requestWriteOffReversal(store, writeOff),
      requestAllocationReversal(store, payment.allocations[0]),
    ]);

    expect(responses.map((response) => response.status)).toEqual(responses.map(() => 404));
  });
});

describe('50 simultaneous allocations', () => {
  it('take no more than a payment holds', async () => {
    const { store, addOrder, addPayment } = await createTestAccount();
    const orders = await Promise.all(Array.from({ length: 5 }, () => addOrder(10_000)));
    const payment = await addPayment(1000);

    const responses = await Promise.all(
      Array.from({ length: 50 }, (_, index) =>
        requestAllocation(store, payment, [[orders[index % 5], 70]]),
      ),
    );

    expect(responses.filter((response) => response.status === 201)).toHaveLength(14);
    expect(responses.filter((response) => response.status === 409)).toHaveLength(36);
    expect((await getPayment(store, payment)).unapplied).toBe(20);
  });

  it('pay no more than an invoice is due', async () => {
    const { store, addOrder, addPayment } = await createTestAccount();
    const payments = await Promise.all(Array.from({ length: 5 }, () => addPayment(10_000)));
    const order = await addOrder(1000);

    const responses = await Promise.all(
      Array.from({ length: 50 }, (_, index) =>
        requestAllocation(store, payments[index % 5], [[order, 70]]),
      ),
    );

    expect(responses.filter((response) => response.status === 409)).toHaveLength(36);
    expect((await getInvoice(store, order)).amountDue).toBe(20);
  });

  it('stay consistent when mixed with cancellations, voids and refunds', async () => {
    const { store, addOrder, addPayment } = await createTestAccount();
    const orders = await Promise.all(Array.from({ length: 7 }, () => addOrder(1000)));
    const payments = await Promise.all(Array.from({ length: 5 }, () => addPayment(1500)));

    const requests = Array.from({ length: 50 }, (_, index) =>
      requestAllocation(store, payments[index % 5], [
        [orders[index % 7], 120],
        [orders[(index * 3 + 1) % 7], 90],
      ]),
    );
    for (const index of [0, 1, 2]) {
      requests.splice(
        8 + index * 14,
        0,
        requestVoid(store, payments[index], 'bounced'),
        requestCancellation(store, orders[index]),
        requestOrderRefund(store, orders[index + 3], 50),
      );
    }
    const responses = await Promise.all(requests);

    expect(new Set(responses.map((response) => response.status))).toEqual(new Set([200, 201, 409]));
    expect(await verifyLedger(store.getContext())).toEqual([]);
  });
});
