import { randomUUID } from 'node:crypto';
import { createCustomer, createOrder, createPayment, readBody } from './factories.ts';
import { createTestStore, type TestStore } from './test-store.ts';

// A `request...` function returns the response, so that a test can check a rejection too.

type Identified = { id: string };
type Invoiced = { invoiceId: string };

/** Creates a store without tax, and one customer to whom orders and payments are added. */
export async function createTestAccount(settings: Parameters<typeof createTestStore>[0] = {}) {
  const store = await createTestStore({ taxPercent: 0, ...settings });
  const customerId = (await createCustomer(store)).id;
  return {
    store,
    customerId,
    addOrder: (subtotal: number) => createOrder(store, { customerId, subtotal }),
    addPayment: (amount: number, fields = {}) =>
      createPayment(store, { customerId, amount, ...fields }),
  };
}

export function requestAllocation(
  { finance }: TestStore,
  payment: Identified,
  amountsByOrder: [Invoiced, number][],
  id: string = randomUUID(),
) {
  const allocations = amountsByOrder.map(([{ invoiceId }, amount]) => ({ invoiceId, amount }));
  return finance.post('/api/allocations').send({ id, paymentId: payment.id, allocations });
}

export function requestAllocationReversal({ finance }: TestStore, allocation: Identified) {
  return finance.post(`/api/allocations/${allocation.id}/reverse`);
}

export function requestVoid(
  { finance }: TestStore,
  payment: Identified,
  reason = 'Entered by mistake',
) {
  return finance.post(`/api/payments/${payment.id}/void`).send({ reason });
}

export function requestPaymentRefund(
  { finance }: TestStore,
  payment: Identified,
  amount: number,
  fields = {},
) {
  return finance
    .post(`/api/payments/${payment.id}/refunds`)
    .send({ id: randomUUID(), amount, ...fields });
}

export function requestOrderRefund(
  { finance }: TestStore,
  order: Identified,
  amount: number,
  fields = {},
) {
  return finance
    .post(`/api/orders/${order.id}/refunds`)
    .send({ id: randomUUID(), amount, ...fields });
}

export function requestWriteOff(
  { finance }: TestStore,
  order: Invoiced,
  amount: number,
  fields = {},
) {
  return finance
    .post(`/api/invoices/${order.invoiceId}/write-offs`)
    .send({ id: randomUUID(), amount, ...fields });
}

export function requestWriteOffReversal({ finance }: TestStore, writeOff: Identified) {
  return finance.post(`/api/write-offs/${writeOff.id}/reverse`);
}

export function requestCancellation({ finance }: TestStore, order: Identified) {
  return finance.post(`/api/orders/${order.id}/status`).send({ status: 'cancelled' });
}

export function getPayment({ staff }: TestStore, payment: Identified) {
  return readBody(staff.get(`/api/payments/${payment.id}`));
}

export function getInvoice({ staff }: TestStore, order: Invoiced) {
  return readBody(staff.get(`/api/invoices/${order.invoiceId}`));
}

export function getPaymentTotals({ staff }: TestStore) {
  return readBody(staff.get('/api/payments/totals'));
}
