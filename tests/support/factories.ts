import { randomUUID } from 'node:crypto';

import {
  createCustomer,
  createOrder,
  createPayment,
  createProduct,
  type NewCustomer,
  type NewOrder,
  type NewPayment,
  type NewProduct,
  type Order,
} from '@/api/generated';

import type { TestStore } from './testStore';

export async function addCustomer({ client }: TestStore, overrides: Partial<NewCustomer> = {}) {
  const id = randomUUID();
  const body = { id, name: 'Ada Tools', email: `${id.slice(0, 8)}@example.com`, ...overrides };
  return (await createCustomer({ client, body })).data;
}

export async function addProduct({ client }: TestStore, overrides: Partial<NewProduct> = {}) {
  const id = randomUUID();
  const body = { id, sku: `SKU-${id.slice(0, 8)}`, name: 'Claw hammer', price: 1000, ...overrides };
  return (await createProduct({ client, body })).data;
}

/** The input of an order or quote. It defaults to a new customer and one new product at 10.00. */
export async function buildDocumentInput(store: TestStore, overrides: Partial<NewOrder> = {}) {
  const customerId = overrides.customerId ?? (await addCustomer(store)).id;
  const lines = overrides.lines ?? [
    { productId: (await addProduct(store)).id, quantity: 1, unitPrice: 1000 },
  ];
  return { id: randomUUID(), ...overrides, customerId, lines };
}

export async function addOrder(store: TestStore, overrides: Partial<NewOrder> = {}) {
  const body = await buildDocumentInput(store, overrides);
  return (await createOrder({ client: store.client, body })).data;
}

/** Defaults to an unassigned payment of 100.00 from a new customer. */
export async function addPayment(store: TestStore, overrides: Partial<NewPayment> = {}) {
  const customerId = overrides.customerId ?? (await addCustomer(store)).id;
  const body = {
    id: randomUUID(),
    amount: 10_000,
    method: 'Bank transfer',
    ...overrides,
    customerId,
  };
  return (await createPayment({ client: store.client, body })).data;
}

export function payOrder(store: TestStore, order: Order, amount = order.amountDue) {
  return addPayment(store, { customerId: order.customerId, invoiceId: order.invoiceId, amount });
}
