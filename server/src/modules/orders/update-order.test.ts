import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  changeOrderStatus,
  createCustomer,
  createOrder,
  createProduct,
  getMetrics,
  payOrder,
  readBody,
} from '../../../tests/support/factories.ts';
import { createTestStore, database, type TestStore } from '../../../tests/support/test-store.ts';
import { stores } from '../stores/tables.ts';
import type { OrderDetail } from './schemas.ts';

function editOrder(
  store: TestStore,
  { id, version, customerId, lines }: OrderDetail,
  changes = {},
) {
  return store.staff.put(`/api/orders/${id}`).send({ version, customerId, lines, ...changes });
}

describe('PUT /api/orders/:id', () => {
  it('carries the new total to the invoice and the figures', async () => {
    const store = await createTestStore();
    const order = await createOrder(store, { subtotal: 1000 });

    const editedOrder = await readBody(
      editOrder(store, order, { lines: [{ ...order.lines[0], quantity: 3 }] }),
    );

    expect(editedOrder).toMatchObject({ total: 3300, amountDue: 3300 });
    expect(await getMetrics(store)).toMatchObject({ totalSales: 3300, outstanding: 3300 });
  });

  it('keeps the order in the period of its creation', async () => {
    const store = await createTestStore({ now: '2026-10-21T15:00:00Z' });
    const order = await createOrder(store, { subtotal: 1000 });
    store.setNow('2026-11-05T15:00:00Z');

    await editOrder(store, order, { shippingAmount: 400 });

    expect(await getMetrics(store, { period: 'month', referenceDate: '2026-10-01' })).toMatchObject(
      { totalSales: 1500 },
    );
  });

  it("keeps the order's tax rate after the store's has changed", async () => {
    const store = await createTestStore({ taxPercent: 10 });
    const order = await createOrder(store, { subtotal: 1000 });
    await database.update(stores).set({ taxRatePpm: 200_000 }).where(eq(stores.id, store.id));

    expect((await editOrder(store, order)).body.tax).toBe(100);
  });

  it('moves the amount due to a new customer', async () => {
    const store = await createTestStore();
    const order = await createOrder(store, { subtotal: 1000 });
    const customer = await createCustomer(store, { taxExempt: true });

    const editedOrder = await readBody(editOrder(store, order, { customerId: customer.id }));

    expect(editedOrder.customer).toMatchObject({ id: customer.id, orderCount: 1, amountDue: 1000 });
  });

  it('keeps a line whose product has become inactive', async () => {
    const store = await createTestStore();
    const order = await createOrder(store);
    await createProduct(store, { sku: order.lines[0].sku, active: false });

    expect((await editOrder(store, order)).status).toBe(200);
  });

  it('accepts only one of two edits of the same version', async () => {
    const store = await createTestStore();
    const order = await createOrder(store);
    await editOrder(store, order, { notes: 'First' });

    const response = await editOrder(store, order, { notes: 'Second' });

    expect(response).toMatchObject({ status: 409, body: { code: 'stale_version' } });
  });

  it('rejects an edit once money is applied', async () => {
    const store = await createTestStore();
    const order = await createOrder(store);
    await payOrder(store, order, 1);

    expect((await editOrder(store, order)).body.code).toBe('order_not_editable');
  });

  it.each(['completed', 'cancelled'])('rejects an edit of a %s order', async (status) => {
    const store = await createTestStore();
    const order = await changeOrderStatus(store, await createOrder(store), status);

    expect((await editOrder(store, order)).body.code).toBe('order_not_editable');
  });
});
