import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import type { TestStore } from './test-store.ts';

// Factories go through the API as the owner, and return the response body.

type Fields = Record<string, unknown>;

/** Returns the body of a successful response, and throws with the body of any other. */
export async function readBody(request: Test) {
  const response = await request;
  if (!response.ok)
    throw new Error(`Request failed with status=${response.status}: ${response.text}`);
  return response.body;
}

export function createCustomer({ owner }: TestStore, fields: Fields = {}) {
  const id = randomUUID();
  return readBody(
    owner
      .post('/api/customers')
      .send({ id, name: 'Ada Tools', email: `${id}@example.com`, ...fields }),
  );
}

export function createProduct({ owner }: TestStore, fields: Fields = {}) {
  const id = randomUUID();
  return readBody(
    owner
      .post('/api/products')
      .send({ id, sku: `SKU-${id}`, name: 'Cordless drill', price: 1000, ...fields }),
  );
}

/** Returns the body of an order or a quote: unless `lines` is given, one line worth `subtotal`. */
export async function buildDocumentInput(
  store: TestStore,
  { subtotal = 1000, ...fields }: Fields = {},
) {
  return {
    id: randomUUID(),
    customerId: fields.customerId ?? (await createCustomer(store)).id,
    lines: fields.lines ?? [
      { productId: (await createProduct(store)).id, quantity: 1, unitPrice: subtotal },
    ],
    ...fields,
  };
}

export async function createOrder(store: TestStore, fields: Fields = {}) {
  const input = await buildDocumentInput(store, fields);
  return readBody(store.owner.post('/api/orders').send(input));
}

export function changeOrderStatus({ owner }: TestStore, order: { id: string }, status: string) {
  return readBody(owner.post(`/api/orders/${order.id}/status`).send({ status }));
}

export function createPayment({ owner }: TestStore, fields: Fields) {
  return readBody(
    owner.post('/api/payments').send({ id: randomUUID(), method: 'Card', ...fields }),
  );
}

/** Records a payment against an order: by default, its total. */
export function payOrder(
  store: TestStore,
  order: { customerId: string; invoiceId: string; total: number },
  amount = order.total,
) {
  return createPayment(store, { customerId: order.customerId, invoiceId: order.invoiceId, amount });
}

export function getOrder({ owner }: TestStore, order: { id: string }) {
  return readBody(owner.get(`/api/orders/${order.id}`));
}

export function getMetrics({ owner }: TestStore, query: Fields = { period: 'all' }) {
  return readBody(owner.get('/api/metrics').query(query));
}
