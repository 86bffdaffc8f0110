import { expect, test } from 'vitest';
import {
  changeOrderStatus,
  createCustomer,
  createOrder,
  createPayment,
  payOrder,
  readBody,
} from '../../../tests/support/factories.ts';
import { requestAllocation, requestOrderRefund } from '../../../tests/support/ledger-factories.ts';
import { createOrderAt, getReport } from '../../../tests/support/report-factories.ts';
import { createTestStore } from '../../../tests/support/test-store.ts';

test('sales break down from gross to total after a discount, a cancellation and a refund', async () => {
  const store = await createTestStore();
  const { id: customerId } = await createCustomer(store);
  const orderA = await createOrder(store, {
    customerId,
    subtotal: 100_000,
    discountAmount: 10_000,
  });
  const orderB = await createOrder(store, { customerId, subtotal: 50_000 });
  const orderC = await createOrder(store, { customerId, subtotal: 20_000 });
  await payOrder(store, orderC, 10_000);
  await changeOrderStatus(store, orderC, 'cancelled');
  const payment = await createPayment(store, { customerId, amount: 120_000 });
  await readBody(requestAllocation(store, payment, [[orderA, 99_000]]));
  await readBody(requestAllocation(store, payment, [[orderB, 21_000]]));
  await readBody(requestOrderRefund(store, orderA, 11_000));

  expect(await getReport(store, 'sales', 'month')).toMatchObject({
    grossSales: 164_000,
    discounts: 10_000,
    refunds: 11_000,
    totalSales: 143_000,
    paid: 109_000,
    outstanding: 34_000,
    tax: 14_000,
    orderCount: 2,
    averageOrderValue: 71_500,
    moneyReceived: 130_000,
    moneyRefunded: 11_000,
  });
});

test('shipping is part of gross sales', async () => {
  const store = await createTestStore();
  await createOrder(store, { shippingAmount: 500 });

  expect(await getReport(store, 'sales', 'day')).toMatchObject({ shipping: 500, grossSales: 1600 });
});

test("a refund counts in its order's month, and its money in the month when it moved", async () => {
  const store = await createTestStore();
  const order = await createOrderAt(store, '2026-09-10T15:00Z');
  await payOrder(store, order);
  await readBody(requestOrderRefund(store, order, 300));

  const september = await getReport(store, 'sales', 'month', '2026-09-01');
  const october = await getReport(store, 'sales', 'month', '2026-10-01');

  expect(september).toMatchObject({ refunds: 300, paid: 800, moneyReceived: 0, moneyRefunded: 0 });
  expect(october).toMatchObject({ refunds: 0, paid: 0, moneyReceived: 1100, moneyRefunded: 300 });
});

test("a refund lowers the point of its order's hour", async () => {
  const store = await createTestStore({ now: '2026-10-21T15:00Z' });
  const order = await createOrder(store);
  await payOrder(store, order);
  await readBody(requestOrderRefund(store, order, 300));

  expect((await getReport(store, 'sales', 'day')).chart.points[10].value).toBe(800);
});

test('a period without orders has no average order', async () => {
  const report = await getReport(await createTestStore(), 'sales', 'year');

  expect(report.averageOrderValue).toBeNull();
});

test.for(['1970-01-01', '2999-12-31'])(
  'every period of referenceDate=%s has a summary',
  async (referenceDate) => {
    const { staff } = await createTestStore();

    for (const period of ['day', 'week', 'month', 'quarter', 'year', 'all']) {
      const summary = await readBody(staff.get('/api/reports').query({ period, referenceDate }));
      expect(summary).toMatchObject({ period, totalSales: 0, topProducts: [], topCustomers: [] });
    }
  },
);
