import { expect, test } from 'vitest';
import {
  changeOrderStatus,
  createOrder,
  createProduct,
  readBody,
} from '../../../tests/support/factories.ts';
import { createOrderAt, getReport } from '../../../tests/support/report-factories.ts';
import { createTestStore, type TestStore } from '../../../tests/support/test-store.ts';

async function createLine(store: TestStore, name: string, quantity: number, unitPrice: number) {
  return { productId: (await createProduct(store, { name })).id, quantity, unitPrice };
}

function getProductReport({ staff }: TestStore, query: object) {
  return readBody(staff.get('/api/reports/products').query({ period: 'month', ...query }));
}

const DRILL = { name: 'Drill', units: 2, revenue: 20_000 };
const SCREW = { name: 'Screw', units: 50, revenue: 500 };

test.for([
  { sort: 'revenue', expected: [DRILL, SCREW] },
  { sort: 'units', expected: [SCREW, DRILL] },
])('products are ranked by $sort', async ({ sort, expected }) => {
  const store = await createTestStore();
  const lines = [
    await createLine(store, 'Drill', 2, 10_000),
    await createLine(store, 'Screw', 50, 10),
  ];
  await createOrder(store, { lines, discountAmount: 1000 });

  expect((await getProductReport(store, { sort })).items).toMatchObject(expected);
});

test('each period sums only its own orders', async () => {
  const store = await createTestStore({ now: '2026-11-18T15:00Z' });
  const lines = [await createLine(store, 'Drill', 1, 1000)];
  for (const date of [
    '2026-11-18',
    '2026-11-16',
    '2026-11-01',
    '2026-10-01',
    '2026-01-01',
    '2025-12-31',
  ]) {
    await createOrderAt(store, `${date}T15:00Z`, { lines });
  }

  const periods = ['day', 'week', 'month', 'quarter', 'year', 'all'];
  const reports = await Promise.all(periods.map((period) => getReport(store, 'products', period)));

  expect(reports.map((report) => report.items[0].units)).toEqual([1, 2, 3, 4, 5, 6]);
});

test('a product whose only order was cancelled is not ranked', async () => {
  const store = await createTestStore();
  await changeOrderStatus(store, await createOrder(store), 'cancelled');

  expect((await getReport(store, 'products', 'all')).items).toEqual([]);
});

test('products with equal revenue are paged without a repeat', async () => {
  const store = await createTestStore();
  const lines = await Promise.all(
    Array.from({ length: 35 }, () => createLine(store, 'Bolt', 1, 100)),
  );
  await createOrder(store, { lines });

  const firstPage = await getProductReport(store, {});
  const secondPage = await getProductReport(store, { cursor: firstPage.nextCursor });

  expect(secondPage.items).toHaveLength(5);
  expect(new Set([...firstPage.items, ...secondPage.items].map((item) => item.id)).size).toBe(35);
});

test('the summary has the three products with the most revenue', async () => {
  const store = await createTestStore();
  for (const subtotal of [100, 400, 200, 300]) await createOrder(store, { subtotal });

  const { topProducts } = await readBody(store.staff.get('/api/reports?period=day'));

  expect(topProducts).toMatchObject([{ revenue: 400 }, { revenue: 300 }, { revenue: 200 }]);
});
