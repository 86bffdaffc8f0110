import { expect, test } from 'vitest';
import {
  changeOrderStatus,
  createOrder,
  getMetrics,
  payOrder,
} from '../../../tests/support/factories.ts';
import { createOrderAt } from '../../../tests/support/report-factories.ts';
import { createTestStore } from '../../../tests/support/test-store.ts';

test('a snapshot has the sales and traffic figures of its period', async () => {
  const store = await createTestStore();
  await payOrder(store, await createOrder(store, { subtotal: 10_000, discountAmount: 1000 }), 4000);

  expect(await getMetrics(store, { period: 'week' })).toEqual({
    period: 'week',
    from: '2026-10-19',
    to: '2026-10-25',
    totalSales: 9900,
    grossSales: 10_900,
    paid: 4000,
    outstanding: 5900,
    orderCount: 1,
    unpaidCount: 1,
    isTrafficSetUp: false,
    visits: 0,
    storefrontOrderCount: 0,
    conversionRate: 0,
    registeredUsers: 0,
    liveVisitors: 0,
  });
});

test.for(['day', 'week', 'month', 'quarter', 'year'])(
  'an order at 2024-01-01T01:50Z counts in the %s of 31 December in Chicago',
  async (period) => {
    const store = await createTestStore({ timezone: 'America/Chicago' });
    await createOrderAt(store, '2024-01-01T01:50Z');

    expect((await getMetrics(store, { period, referenceDate: '2023-12-31' })).totalSales).toBe(
      1100,
    );
    expect((await getMetrics(store, { period, referenceDate: '2024-01-01' })).totalSales).toBe(0);
  },
);

test('all time runs from the first order that is not cancelled to today', async () => {
  const store = await createTestStore();
  await changeOrderStatus(store, await createOrderAt(store, '2023-01-01T18:00Z'), 'cancelled');
  await createOrderAt(store, '2024-05-06T18:00Z');
  await createOrder(store);

  expect(await getMetrics(store, { period: 'all' })).toMatchObject({
    from: '2024-05-06',
    to: '2026-10-21',
    orderCount: 2,
  });
});

test('all time includes an order that is dated ahead', async () => {
  const store = await createTestStore();
  await createOrderAt(store, '2026-10-23T18:00Z');

  expect(await getMetrics(store, { period: 'all' })).toMatchObject({
    to: '2026-10-23',
    orderCount: 1,
  });
});

test('all time is today in an empty store', async () => {
  const metrics = await getMetrics(await createTestStore(), { period: 'all' });

  expect(metrics).toMatchObject({ from: '2026-10-21', to: '2026-10-21', totalSales: 0 });
});

test.for([
  ['period', { period: 'decade' }],
  ['referenceDate', { period: 'day', referenceDate: '2025-02-29' }],
] as const)('an invalid %s is named in the error', async ([field, query]) => {
  const { owner } = await createTestStore();

  const response = await owner.get('/api/metrics').query(query);

  expect(response.status).toBe(400);
  expect(response.body.fieldErrors).toHaveProperty(field);
});
