import { randomUUID } from 'node:crypto';
import {
  createCustomer,
  createOrder,
  createPayment,
  payOrder,
  readBody,
} from '../../support/factories.ts';
import { requestWriteOff } from '../../support/ledger-factories.ts';
import type { TestStore } from '../../support/test-store.ts';
import { defineRecordExample, type Examples } from './define-example.ts';

const amount = 100;

async function createUnappliedPayment(store: TestStore) {
  return createPayment(store, { customerId: (await createCustomer(store)).id, amount });
}

async function createInvoice(store: TestStore) {
  return { id: (await createOrder(store)).invoiceId };
}

async function createPaidOrder(store: TestStore) {
  const order = await createOrder(store);
  return { ...order, payment: await payOrder(store, order) };
}

function buildCorrectionBody() {
  return { id: randomUUID(), amount, reason: 'Damaged' };
}

function buildPeriodExample() {
  return { query: { period: 'week' } };
}

export const financeExamples: Examples = {
  listPayments: async (store) => ({
    query: { customerId: (await createUnappliedPayment(store)).customerId },
  }),
  getPayment: defineRecordExample(createUnappliedPayment),
  createPayment: async (store) => {
    const { customerId, invoiceId } = await createOrder(store);
    return { body: { id: randomUUID(), customerId, invoiceId, amount, method: 'Card' } };
  },
  voidPayment: defineRecordExample(createUnappliedPayment, () => ({ reason: 'Bounced' })),
  refundPayment: defineRecordExample(createUnappliedPayment, buildCorrectionBody),
  refundOrder: defineRecordExample(createPaidOrder, buildCorrectionBody),

  getAllocationProposal: defineRecordExample(createUnappliedPayment),
  createAllocation: async (store) => {
    const { customerId, invoiceId } = await createOrder(store);
    const { id: paymentId } = await createPayment(store, { customerId, amount });
    return { body: { id: randomUUID(), paymentId, allocations: [{ invoiceId, amount }] } };
  },
  reverseAllocation: defineRecordExample(
    async (store) => (await createPaidOrder(store)).payment.allocations[0],
  ),

  listInvoices: async (store) => ({ query: { customerId: (await createOrder(store)).customerId } }),
  getInvoice: defineRecordExample(createInvoice),
  getInvoiceDocument: defineRecordExample(createInvoice),
  createWriteOff: defineRecordExample(createInvoice, buildCorrectionBody),
  reverseWriteOff: defineRecordExample(async (store) => {
    const invoice = await readBody(requestWriteOff(store, await createOrder(store), amount));
    return invoice.writeOffs[0];
  }),

  listReceivables: () => ({}),
  getReceivable: async (store) => ({ path: { customerId: (await createCustomer(store)).id } }),
  getStatementDocument: defineRecordExample(createCustomer),

  getMetrics: buildPeriodExample,
  getOverview: buildPeriodExample,
  getReportSummary: buildPeriodExample,
  getSalesReport: buildPeriodExample,
  getProductReport: buildPeriodExample,
  getCustomerReport: buildPeriodExample,
  getTrafficReport: buildPeriodExample,
  exportRecords: () => ({ ...buildPeriodExample(), path: { recordType: 'orders' } }),
};
