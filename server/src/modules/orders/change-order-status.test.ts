import { describe, expect, it } from 'vitest';
import {
  changeOrderStatus,
  createOrder,
  getMetrics,
  payOrder,
  readBody,
} from '../../../tests/support/factories.ts';
import { createTestStore } from '../../../tests/support/test-store.ts';
import { getPayment } from '../payments/get-payment.ts';

describe('POST /api/orders/:id/status', () => {
  it.each([
    ['completed', 'cancelled'],
    ['completed', 'pending'],
    ['cancelled', 'processing'],
  ])('rejects a change from %s to %s', async (currentStatus, status) => {
    const store = await createTestStore();
    const order = await createOrder(store);
    await changeOrderStatus(store, order, currentStatus);

    const response = await store.owner.post(`/api/orders/${order.id}/status`).send({ status });

    expect(response).toMatchObject({ status: 409, body: { code: 'invalid_transition' } });
  });

  it('offers a completed order only the way back to processing', async () => {
    const store = await createTestStore();

    const order = await changeOrderStatus(store, await createOrder(store), 'completed');

    expect(order.nextStatuses).toEqual(['processing']);
  });

  it('treats a repeated change as done', async () => {
    const store = await createTestStore();
    const order = await changeOrderStatus(store, await createOrder(store), 'cancelled');

    expect(await changeOrderStatus(store, order, 'cancelled')).toEqual(order);
  });

  it('shows a cancelled order as cancelled, with nothing due', async () => {
    const store = await createTestStore();

    const order = await changeOrderStatus(store, await createOrder(store), 'cancelled');

    expect(order).toMatchObject({ displayedPaymentStatus: 'cancelled', amountDue: 0 });
  });

  it('removes a cancelled order from every figure', async () => {
    const store = await createTestStore();
    const order = await createOrder(store);
    await payOrder(store, order, 300);

    await changeOrderStatus(store, order, 'cancelled');

    expect(await getMetrics(store)).toMatchObject({
      totalSales: 0,
      grossSales: 0,
      paid: 0,
      outstanding: 0,
    });
  });

  it("returns a cancelled order's deposit to its payment", async () => {
    const store = await createTestStore();
    const order = await createOrder(store);
    const payment = await payOrder(store, order, 300);

    await changeOrderStatus(store, order, 'cancelled');

    expect(await getPayment(store.getContext(), payment.id)).toMatchObject({
      unapplied: 300,
      assignment: 'unassigned',
    });
  });

  it('lets staff cancel an order without money applied', async () => {
    const store = await createTestStore();
    const order = await createOrder(store);

    const response = await store.staff
      .post(`/api/orders/${order.id}/status`)
      .send({ status: 'cancelled' });

    expect(response.body.status).toBe('cancelled');
  });

  it('forbids staff to cancel an order with money applied', async () => {
    const store = await createTestStore();
    const order = await createOrder(store);
    await payOrder(store, order, 300);

    const response = await store.staff
      .post(`/api/orders/${order.id}/status`)
      .send({ status: 'cancelled' });

    expect(response.status).toBe(403);
  });

  it('does not offer staff a cancellation that it would forbid', async () => {
    const store = await createTestStore();
    const order = await createOrder(store);
    await payOrder(store, order, 300);

    const { nextStatuses } = await readBody(store.staff.get(`/api/orders/${order.id}`));

    expect(nextStatuses).toEqual(['processing', 'on_hold', 'completed']);
  });
});
