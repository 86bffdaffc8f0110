import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import type { Test } from 'supertest';
import { expect, it } from 'vitest';
import { listPages } from '../../../tests/support/directory-factories.ts';
import {
  createCustomer,
  createOrder,
  createPayment,
  getMetrics,
} from '../../../tests/support/factories.ts';
import {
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
import { LedgerModel } from '../../../tests/support/ledger-model.ts';
import { createTestStore, type TestStore } from '../../../tests/support/test-store.ts';
import { addCalendarDays } from '../../calendar/dates.ts';
import { verifyLedger } from './verification/verify-ledger.ts';

interface Step {
  store: TestStore;
  model: LedgerModel;
  customerId: string;
  amount: number;
  /** Chooses one of the model's records, by the step's random index. */
  pickRecord: <Item>(records: Item[]) => Item | undefined;
}

async function expectOutcome(request: Test, isAccepted: boolean) {
  const response = await request;
  expect(response.status, response.text).toBeOneOf(isAccepted ? [200, 201] : [409]);
  return isAccepted;
}

/** Each operation runs on the server and on the model, and returns true if both accepted it. */
const OPERATIONS = {
  async createOrder({ store, model, customerId, amount }: Step) {
    const [subtotal, discount] = [amount * 5, amount % 97];
    const { id, invoiceId } = await createOrder(store, {
      customerId,
      subtotal,
      discountAmount: discount,
    });
    const total = subtotal - discount + Math.round((subtotal - discount) / 10);
    model.orders.push({
      id,
      invoiceId,
      customerId,
      total,
      discount,
      refunded: 0,
      isCancelled: false,
    });
    return true;
  },

  async recordPayment({ store, model, customerId, amount: baseAmount }: Step) {
    const amount = baseAmount * 4;
    const { id } = await createPayment(store, { customerId, amount });
    model.payments.push({ id, customerId, amount, refunded: 0, isVoided: false });
    return true;
  },

  async payInvoice({ store, model, amount, pickRecord }: Step) {
    const order = pickRecord(model.orders);
    if (!order) return false;
    const { customerId, invoiceId } = order;
    const { id } = await createPayment(store, { customerId, invoiceId, amount });
    const payment = { id, customerId, amount, refunded: 0, isVoided: false };
    model.payments.push(payment);
    return model.allocatePayment(payment, order, Math.min(amount, model.getAmountDue(order)));
  },

  async allocatePayment({ store, model, amount, pickRecord }: Step) {
    const [payment, order] = [pickRecord(model.payments), pickRecord(model.orders)];
    if (!payment || !order) return false;
    return expectOutcome(
      requestAllocation(store, payment, [[order, amount]]),
      model.allocatePayment(payment, order, amount),
    );
  },

  async reverseAllocation({ store, model, pickRecord }: Step) {
    const allocation = pickRecord(model.allocations.filter(({ amount }) => amount > 0));
    if (!allocation) return false;
    const index = model.listAllocations(allocation.payment).indexOf(allocation);
    const { allocations } = await getPayment(store, allocation.payment);
    allocation.amount = 0;
    return expectOutcome(requestAllocationReversal(store, allocations[index]), true);
  },

  async voidPayment({ store, model, amount, pickRecord }: Step) {
    const payment = pickRecord(model.payments);
    if (!payment) return false;
    const reason = amount % 2 === 0 ? 'Bounced' : 'Entered by mistake';
    return expectOutcome(requestVoid(store, payment, reason), model.voidPayment(payment));
  },

  async refundPayment({ store, model, amount, pickRecord }: Step) {
    const payment = pickRecord(model.payments);
    if (!payment) return false;
    return expectOutcome(
      requestPaymentRefund(store, payment, amount),
      model.refundPayment(payment, amount),
    );
  },

  async refundOrder({ store, model, amount, pickRecord }: Step) {
    const order = pickRecord(model.allocations)?.order;
    if (!order) return false;
    return expectOutcome(
      requestOrderRefund(store, order, amount),
      model.refundOrder(order, amount),
    );
  },

  async writeOffInvoice({ store, model, amount, pickRecord }: Step) {
    const [order, id] = [pickRecord(model.orders), randomUUID()];
    if (!order) return false;
    return expectOutcome(
      requestWriteOff(store, order, amount, { id }),
      model.addWriteOff({ id, order, amount }),
    );
  },

  async reverseWriteOff({ store, model, pickRecord }: Step) {
    const writeOff = pickRecord(model.writeOffs);
    if (!writeOff) return false;
    return expectOutcome(requestWriteOffReversal(store, writeOff), model.reverseWriteOff(writeOff));
  },

  async cancelOrder({ store, model, pickRecord }: Step) {
    const order = pickRecord(model.orders);
    if (!order) return false;
    return expectOutcome(requestCancellation(store, order), model.cancelOrder(order));
  },
};

const OPERATION_NAMES = Object.keys(OPERATIONS) as (keyof typeof OPERATIONS)[];

const stepArbitrary = fc.record({
  // Three operations that add records appear twice, so that corrections have something to correct.
  name: fc.constantFrom(...OPERATION_NAMES, 'createOrder', 'payInvoice', 'allocatePayment'),
  recordIndex: fc.nat(1000),
  customerIndex: fc.constantFrom(0, 0, 0, 1),
  amount: fc.integer({ min: 1, max: 5000 }),
  dayOffset: fc.nat(400),
});

async function expectAgreement(store: TestStore, model: LedgerModel) {
  const [metrics, monthMetrics, { unapplied }, invoicePages, paymentPages] = await Promise.all([
    getMetrics(store),
    getMetrics(store, { period: 'month' }),
    getPaymentTotals(store),
    listPages(store, '/api/invoices'),
    listPages(store, '/api/payments'),
  ]);

  expect({ ...metrics, unapplied }).toMatchObject(model.getTotals());
  expect(metrics.totalSales).toBe(metrics.paid + metrics.outstanding);
  expect(monthMetrics.totalSales).toBe(monthMetrics.paid + monthMetrics.outstanding);
  expect(new Map(invoicePages.flat().map((invoice) => [invoice.id, invoice.amountDue]))).toEqual(
    new Map(model.orders.map((order) => [order.invoiceId, model.getAmountDue(order)])),
  );
  expect(new Map(paymentPages.flat().map((payment) => [payment.id, payment.unapplied]))).toEqual(
    new Map(model.payments.map((payment) => [payment.id, model.getUnapplied(payment)])),
  );
}

it(
  'agrees with an independent model after each of a random sequence of money operations',
  { timeout: 300_000 },
  async () => {
    const acceptedNames = new Set<string>();
    const sequenceArbitrary = fc.array(stepArbitrary, {
      minLength: 20,
      maxLength: 60,
      size: 'max',
    });

    const property = fc.property(sequenceArbitrary, async (steps) => {
      const store = await createTestStore({ taxPercent: 10 });
      const customers = [await createCustomer(store), await createCustomer(store)];
      const model = new LedgerModel();

      for (const { name, recordIndex, customerIndex, amount, dayOffset } of steps) {
        // In the store timezone, 03:00 UTC is still the previous day.
        store.setNow(`${addCalendarDays('2026-01-01', dayOffset)}T03:00:00Z`);
        const isAccepted = await OPERATIONS[name]({
          store,
          model,
          amount,
          customerId: customers[customerIndex].id,
          pickRecord: (records) => records[recordIndex % records.length],
        });
        if (isAccepted) acceptedNames.add(name);
        await expectAgreement(store, model);
      }
      expect(await verifyLedger(store.getContext())).toEqual([]);
    });
    await fc.assert(property, { seed: 4, numRuns: 10 });

    expect(acceptedNames).toEqual(new Set(OPERATION_NAMES));
  },
);
