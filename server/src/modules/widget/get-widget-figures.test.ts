import { expect, test } from 'vitest';
import {
  changeOrderStatus,
  createOrder,
  payOrder,
  readBody,
} from '../../../tests/support/factories.ts';
import { createTestStore } from '../../../tests/support/test-store.ts';

test("sums today's sales, and counts the unpaid orders of every date", async () => {
  const store = await createTestStore({ now: '2026-10-21T04:59:00Z' });
  await createOrder(store, { subtotal: 5000 });
  store.setNow('2026-10-21T05:00:00Z');
  await payOrder(store, await createOrder(store, { subtotal: 1000 }));
  await payOrder(store, await createOrder(store, { subtotal: 2000 }), 100);
  await changeOrderStatus(store, await createOrder(store), 'cancelled');

  const figures = await readBody(store.staff.get('/api/widget'));

  expect(figures).toMatchObject({ totalSales: 3300, unpaidCount: 2 });
});

test('a 25-hour day ends at midnight in the store timezone', async () => {
  const store = await createTestStore({ now: '2026-11-01T05:00:00Z' });

  const figures = await readBody(store.owner.get('/api/widget'));

  expect(figures.dayEndsAt).toBe('2026-11-02T06:00:00.000Z');
});
