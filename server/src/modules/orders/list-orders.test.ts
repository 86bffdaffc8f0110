import { randomUUID } from 'node:crypto';
import { sumBy } from 'es-toolkit/math';
import { describe, expect, it } from 'vitest';
import {
  buildDocumentInput,
  changeOrderStatus,
  createOrder,
  getMetrics,
  payOrder,
  readBody,
} from '../../../tests/support/factories.ts';
import { createTestStore, type TestStore } from '../../../tests/support/test-store.ts';
import type { Page } from '../../http/pagination.ts';
import type { OrderListItem } from './schemas.ts';

function listOrders(store: TestStore, query = {}): Promise<Page<OrderListItem>> {
  return readBody(store.staff.get('/api/orders').query(query));
}

async function listOrderIds(store: TestStore, query = {}) {
  const { items } = await listOrders(store, query);
  return items.map((item) => item.id);
}

async function createOrdersInEachState(store: TestStore) {
  const orders = {
    paid: await createOrder(store, { subtotal: 1000, discountAmount: 100 }),
    partiallyPaid: await createOrder(store, { subtotal: 2000 }),
    onHold: await createOrder(store, { subtotal: 4000 }),
    cancelled: await createOrder(store, { subtotal: 8000 }),
  };
  await payOrder(store, orders.paid);
  await payOrder(store, orders.partiallyPaid, 500);
  await changeOrderStatus(store, orders.onHold, 'on_hold');
  await changeOrderStatus(store, orders.cancelled, 'cancelled');
  return orders;
}

describe('GET /api/orders', () => {
  it('lists the newest order first', async () => {
    const store = await createTestStore({ now: '2026-10-21T15:00:00Z' });
    const olderOrder = await createOrder(store);
    store.setNow('2026-10-21T15:01:00Z');
    const newerOrder = await createOrder(store);

    expect(await listOrderIds(store)).toEqual([newerOrder.id, olderOrder.id]);
  });

  it('pages 65 orders of one instant as 30, 30 and 5 while a newer one arrives', async () => {
    const store = await createTestStore({ now: '2026-10-21T15:00:00Z' });
    const input = await buildDocumentInput(store);
    const orderIds = Array.from({ length: 65 }, () => randomUUID());
    for (const id of orderIds) await createOrder(store, { ...input, id });

    const firstPage = await listOrders(store);
    store.setNow('2026-10-21T15:01:00Z');
    await createOrder(store);
    const secondPage = await listOrders(store, { cursor: firstPage.nextCursor });
    const thirdPage = await listOrders(store, { cursor: secondPage.nextCursor });

    const pages = [firstPage.items, secondPage.items, thirdPage.items];
    expect(pages.map((items) => items.length)).toEqual([30, 30, 5]);
    expect(new Set(pages.flat().map((item) => item.id))).toEqual(new Set(orderIds));
    expect(thirdPage.nextCursor).toBeNull();
  });

  it('counts as unpaid every order with an amount due that is not cancelled', async () => {
    const store = await createTestStore();
    const { partiallyPaid, onHold } = await createOrdersInEachState(store);

    const ids = await listOrderIds(store, { status: 'unpaid' });

    expect(new Set(ids)).toEqual(new Set([partiallyPaid.id, onHold.id]));
  });

  it('filters orders on hold', async () => {
    const store = await createTestStore();
    const { onHold } = await createOrdersInEachState(store);

    expect(await listOrderIds(store, { status: 'on_hold' })).toEqual([onHold.id]);
  });

  it("filters one customer's orders", async () => {
    const store = await createTestStore();
    const { paid } = await createOrdersInEachState(store);

    expect(await listOrderIds(store, { customerId: paid.customerId })).toEqual([paid.id]);
  });

  it.each([
    ['totalSales', 7590],
    ['grossSales', 7690],
    ['paid', 1490],
    ['outstanding', 6100],
  ])('lists contributions that add up to %s', async (metric, expectedSum) => {
    const store = await createTestStore();
    await createOrdersInEachState(store);

    const { items } = await listOrders(store, { metric, period: 'day' });

    expect(sumBy(items, (item) => Number(item.contribution))).toBe(expectedSum);
    expect((await getMetrics(store, { period: 'day' }))[metric]).toBe(expectedSum);
  });

  it.each([
    ['America/Chicago', '2024-01-01T01:50:00Z', '2023-12-31', '2024-01-01'],
    ['America/New_York', '2019-11-04T04:30:00Z', '2019-11-03', '2019-11-04'],
  ])('in %s, lists an order of %s on %s only', async (timezone, now, localDate, nextDate) => {
    const store = await createTestStore({ timezone, now });
    const order = await createOrder(store);
    const query = { metric: 'totalSales', period: 'day' };

    expect(await listOrderIds(store, { ...query, referenceDate: localDate })).toEqual([order.id]);
    expect(await listOrderIds(store, { ...query, referenceDate: nextDate })).toEqual([]);
  });

  it('rejects a cursor that no page returned', async () => {
    const store = await createTestStore();

    const response = await store.staff.get('/api/orders').query({ cursor: 'abc' });

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.fieldErrors)).toEqual(['cursor']);
  });
});

describe('GET /api/orders/counts', () => {
  it('counts the orders of each filter', async () => {
    const store = await createTestStore();
    await createOrdersInEachState(store);

    const counts = await readBody(store.staff.get('/api/orders/counts'));

    expect(counts).toEqual({ unpaid: 2, onHold: 1, failedPayment: 0 });
  });
});
