import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  buildDocumentInput,
  createCustomer,
  createOrder,
  createProduct,
  getMetrics,
  getOrder,
} from '../../../tests/support/factories.ts';
import { createTestStore } from '../../../tests/support/test-store.ts';

describe('POST /api/orders', () => {
  it('computes the totals from the lines, discount, shipping and tax rate', async () => {
    const store = await createTestStore({ taxPercent: 10 });
    const product = await createProduct(store);

    const order = await createOrder(store, {
      lines: [{ productId: product.id, quantity: 3, unitPrice: 1000 }],
      discountAmount: 500,
      shippingAmount: 400,
    });

    expect(order).toMatchObject({ itemCount: 3, subtotal: 3000, tax: 250, total: 3150 });
  });

  it('starts pending and unpaid, with an invoice due after the store terms', async () => {
    const store = await createTestStore({ now: '2026-10-21T15:00:00Z' });

    const order = await createOrder(store, { subtotal: 1000 });

    expect(order).toMatchObject({
      status: 'pending',
      paymentStatus: 'unpaid',
      amountDue: 1100,
      dueDate: '2026-11-20',
    });
  });

  it('numbers simultaneous orders and their invoices without gaps', async () => {
    const store = await createTestStore();

    const orders = await Promise.all([createOrder(store), createOrder(store), createOrder(store)]);

    expect(orders.map((order) => `${order.number} ${order.invoiceNumber}`).sort()).toEqual([
      'SO-1001 INV-1001',
      'SO-1002 INV-1002',
      'SO-1003 INV-1003',
    ]);
  });

  it('charges a tax-exempt customer no tax', async () => {
    const store = await createTestStore();
    const customer = await createCustomer(store, { taxExempt: true });

    const order = await createOrder(store, { customerId: customer.id, subtotal: 1000 });

    expect(order).toMatchObject({ tax: 0, total: 1000 });
  });

  it("copies the customer's addresses unless the request gives its own", async () => {
    const store = await createTestStore();
    const customer = await createCustomer(store, {
      billingAddress: '1 Office Road',
      shippingAddress: '2 Yard Road',
    });

    const order = await createOrder(store, {
      customerId: customer.id,
      shippingAddress: '3 Site Road',
    });

    expect(order).toMatchObject({
      billingAddress: '1 Office Road',
      shippingAddress: '3 Site Road',
    });
  });

  it('keeps the product name that was current when it was created', async () => {
    const store = await createTestStore();
    const product = await createProduct(store, { sku: 'DRL', name: 'Drill' });
    const order = await createOrder(store, {
      lines: [{ productId: product.id, quantity: 1, unitPrice: 1 }],
    });

    await createProduct(store, { sku: 'DRL', name: 'Hammer drill' });

    expect((await getOrder(store, order)).lines).toMatchObject([{ productName: 'Drill' }]);
  });

  it('creates one order when the same request arrives several times at once', async () => {
    const store = await createTestStore();
    const input = await buildDocumentInput(store, { subtotal: 1000 });

    const responses = await Promise.all(
      [1, 2, 3].map(() => store.staff.post('/api/orders').send(input)),
    );

    expect(responses.map(({ body }) => body.invoiceNumber)).toEqual([
      'INV-1001',
      'INV-1001',
      'INV-1001',
    ]);
    expect(await getMetrics(store)).toMatchObject({ orderCount: 1, totalSales: 1100 });
  });

  it('answers a replay with the stored order after its product became inactive', async () => {
    const store = await createTestStore();
    const product = await createProduct(store, { sku: 'DRL' });
    const input = await buildDocumentInput(store, {
      lines: [{ productId: product.id, quantity: 1, unitPrice: 1 }],
    });
    await createOrder(store, input);
    await createProduct(store, { sku: 'DRL', active: false });

    const response = await store.owner.post('/api/orders').send(input);

    expect(response).toMatchObject({ status: 201, body: { id: input.id } });
  });

  it('rejects a known id with a different payload', async () => {
    const store = await createTestStore();
    const input = await buildDocumentInput(store);
    await createOrder(store, input);

    const response = await store.owner.post('/api/orders').send({ ...input, notes: 'Changed' });

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });

  it('rejects an expectedTotal that differs, and reports the actual total', async () => {
    const store = await createTestStore();
    const input = await buildDocumentInput(store, { subtotal: 1000, expectedTotal: 1080 });

    const response = await store.owner.post('/api/orders').send(input);

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'total_mismatch', details: { total: 1100 } },
    });
  });

  it('accepts a corrected request with the id and the number of a rejected one', async () => {
    const store = await createTestStore();
    const input = await buildDocumentInput(store, { subtotal: 1000 });
    await store.owner.post('/api/orders').send({ ...input, expectedTotal: 1 });

    const order = await createOrder(store, { ...input, expectedTotal: 1100 });

    expect(order).toMatchObject({ id: input.id, number: 'SO-1001' });
  });

  it('rejects an inactive product and names its SKU', async () => {
    const store = await createTestStore();
    const product = await createProduct(store, { sku: 'BLD-165', active: false });
    const input = await buildDocumentInput(store, {
      lines: [{ productId: product.id, quantity: 1, unitPrice: 1 }],
    });

    const response = await store.owner.post('/api/orders').send(input);

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'product_inactive', details: { sku: 'BLD-165' } },
    });
  });

  it("answers 404 for another store's customer", async () => {
    const [store, otherStore] = await Promise.all([createTestStore(), createTestStore()]);
    const customer = await createCustomer(otherStore);
    const input = await buildDocumentInput(store, { customerId: customer.id });

    const response = await store.owner.post('/api/orders').send(input);

    expect(response.status).toBe(404);
    expect(Object.keys(response.body.fieldErrors)).toEqual(['customerId']);
  });

  it.each([
    ['lines.0.quantity', { quantity: 0 }],
    ['lines.0.quantity', { quantity: 10_000 }],
    ['lines.0.unitPrice', { unitPrice: -1 }],
    ['lines.0.unitPrice', { unitPrice: 19.99 }],
    ['lines', { quantity: 9999, unitPrice: 10 ** 12 }],
  ])('names %s for the line %j', async (field, lineFields) => {
    const store = await createTestStore();
    const product = await createProduct(store);
    const input = await buildDocumentInput(store, {
      lines: [{ productId: product.id, quantity: 1, unitPrice: 1, ...lineFields }],
    });

    const response = await store.owner.post('/api/orders').send(input);

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });

  it.each([
    ['lines', []],
    ['discountAmount', 1001],
    ['notes', 'a\0b'],
    ['id', 'SO-1001'],
  ])('names %s when it is %j', async (field, value) => {
    const store = await createTestStore();
    const input = await buildDocumentInput(store, {
      id: randomUUID(),
      subtotal: 1000,
      [field]: value,
    });

    const response = await store.owner.post('/api/orders').send(input);

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });
});
