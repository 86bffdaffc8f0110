import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createCompany } from '../../../tests/support/directory-factories.ts';
import {
  changeOrderStatus,
  createCustomer,
  createOrder,
  createPayment,
  payOrder,
} from '../../../tests/support/factories.ts';
import {
  createTestAccount,
  getInvoice,
  getPayment,
  requestAllocation,
  requestAllocationReversal,
  requestOrderRefund,
  requestVoid,
} from '../../../tests/support/ledger-factories.ts';

describe('POST /api/allocations', () => {
  it('leaves 40.00 of 100.00 unapplied after paying an invoice of 60.00', async () => {
    const { store, addOrder, addPayment } = await createTestAccount();
    const order = await addOrder(6000);

    const response = await requestAllocation(store, await addPayment(10_000), [[order, 6000]]);

    expect(response.body).toMatchObject({
      assignment: 'partial',
      appliedTotal: 6000,
      unapplied: 4000,
      allocations: [{ invoiceNumber: order.invoiceNumber, amount: 6000 }],
    });
    expect(await getInvoice(store, order)).toMatchObject({ status: 'paid', amountDue: 0 });
  });

  it('rejects 50.00 when only 40.00 is unapplied', async () => {
    const { store, addOrder } = await createTestAccount();
    const payment = await payOrder(store, await addOrder(6000), 10_000);

    const response = await requestAllocation(store, payment, [[await addOrder(8000), 5000]]);

    expect(response.status).toBe(409);
    expect(response.body).toMatchObject({
      code: 'exceeds_unapplied',
      details: { unapplied: 4000 },
    });
  });

  it('names the stored balance when several amounts exceed it together', async () => {
    const { store, addOrder, addPayment } = await createTestAccount();

    const response = await requestAllocation(store, await addPayment(1000), [
      [await addOrder(700), 700],
      [await addOrder(700), 700],
    ]);

    expect(response.body.message).toBe('amount=1400 exceeds unapplied=1000');
  });

  it('allocates nothing when one amount exceeds its amount due', async () => {
    const { store, addOrder, addPayment } = await createTestAccount();
    const payment = await addPayment(5000);

    const response = await requestAllocation(store, payment, [
      [await addOrder(700), 700],
      [await addOrder(700), 701],
    ]);

    expect(response.body).toMatchObject({
      code: 'exceeds_amount_due',
      details: { amountDue: 700, invoiceNumber: 'INV-1002' },
    });
    expect(await getPayment(store, payment)).toMatchObject({ unapplied: 5000, history: [] });
  });

  it.each([0, -1, 0.5])('rejects amount=%d', async (amount) => {
    const { store, addOrder, addPayment } = await createTestAccount();

    const response = await requestAllocation(store, await addPayment(1000), [
      [await addOrder(1000), amount],
    ]);

    expect(response.status).toBe(400);
    expect(response.body.fieldErrors).toHaveProperty(['allocations.0.amount']);
  });

  it('allocates once when a request races with its replay', async () => {
    const { store, addOrder, addPayment } = await createTestAccount();
    const [order, payment, id] = [await addOrder(1000), await addPayment(1000), randomUUID()];
    const sendRequest = () => requestAllocation(store, payment, [[order, 300]], id);

    const responses = await Promise.all([sendRequest(), sendRequest()]);

    expect(responses.map((response) => response.body.appliedTotal)).toEqual([300, 300]);
  });

  it("pays an invoice of another customer in the payer's company", async () => {
    const { store } = await createTestAccount();
    const companyId = (await createCompany(store)).id;
    const payer = await createCustomer(store, { companyId });
    const buyer = await createCustomer(store, { companyId });
    const order = await createOrder(store, { customerId: buyer.id, subtotal: 1000 });
    const payment = await createPayment(store, { customerId: payer.id, amount: 1000 });

    const proposal = await store.finance.get(`/api/payments/${payment.id}/proposal`);
    const { unappliedPayments } = await getInvoice(store, order);
    const response = await requestAllocation(store, payment, [[order, 1000]]);

    expect(proposal.body.invoices).toMatchObject([{ id: order.invoiceId }]);
    expect(unappliedPayments).toMatchObject([{ id: payment.id }]);
    expect(response.body.assignment).toBe('full');
  });

  it("rejects an unrelated customer's invoice", async () => {
    const { store, addPayment } = await createTestAccount();

    const response = await requestAllocation(store, await addPayment(1000), [
      [await createOrder(store), 100],
    ]);

    expect(response.body.code).toBe('customer_mismatch');
  });

  it("answers 404 for another store's invoice", async () => {
    const { store, addPayment } = await createTestAccount();
    const otherAccount = await createTestAccount();

    const response = await requestAllocation(store, await addPayment(1000), [
      [await otherAccount.addOrder(1000), 100],
    ]);

    expect(response.status).toBe(404);
  });

  it('rejects a void invoice', async () => {
    const { store, addOrder, addPayment } = await createTestAccount();
    const order = await changeOrderStatus(store, await addOrder(1000), 'cancelled');

    const response = await requestAllocation(store, await addPayment(1000), [[order, 100]]);

    expect(response.body.code).toBe('invoice_void');
  });

  it('rejects a voided payment', async () => {
    const { store, addOrder, addPayment } = await createTestAccount();
    const payment = await addPayment(1000);
    await requestVoid(store, payment);

    const response = await requestAllocation(store, payment, [[await addOrder(1000), 100]]);

    expect(response.body.code).toBe('payment_voided');
  });
});

describe('POST /api/allocations/:id/reverse', () => {
  it('returns the money to the payment once, and records the author', async () => {
    const { store, addOrder } = await createTestAccount();
    const order = await addOrder(1000);
    const [allocation] = (await payOrder(store, order)).allocations;

    await requestAllocationReversal(store, allocation);
    const replay = await requestAllocationReversal(store, allocation);

    expect(replay.body).toMatchObject({
      assignment: 'unassigned',
      unapplied: 1000,
      allocations: [],
      history: [
        { type: 'allocation_reversal', amount: 1000, authorName: store.finance.user.name },
        { type: 'allocation' },
      ],
    });
    expect(await getInvoice(store, order)).toMatchObject({ status: 'open', amountDue: 1000 });
  });

  it('reverses only what an order refund has left', async () => {
    const { store, addOrder } = await createTestAccount();
    const order = await addOrder(1000);
    const [allocation] = (await payOrder(store, order)).allocations;
    await requestOrderRefund(store, order, 300);

    const response = await requestAllocationReversal(store, allocation);

    expect(response.body).toMatchObject({ unapplied: 700, refundedTotal: 300, appliedTotal: 0 });
  });
});
