import { and, eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { MAX_AMOUNT } from '../src/http/fields.ts';
import { dailyTotals } from '../src/modules/rollups/tables.ts';
import { changeOrderStatus, createOrder } from './support/factories.ts';
import { getOverview } from './support/report-factories.ts';
import { createTestStore, database } from './support/test-store.ts';

test('a sum above 2^53 is served, and is exact again once it falls below', async () => {
  const store = await createTestStore({ taxPercent: 0 });
  await createOrder(store);
  // Stands for about 9,000 orders of the largest amount.
  await database
    .update(dailyTotals)
    .set({ grossSales: Number.MAX_SAFE_INTEGER })
    .where(and(eq(dailyTotals.storeId, store.id), eq(dailyTotals.orderCount, 1)));

  const order = await createOrder(store, { subtotal: MAX_AMOUNT });
  expect((await getOverview(store)).grossSales).toBe(Number.MAX_SAFE_INTEGER + MAX_AMOUNT);

  await changeOrderStatus(store, order, 'cancelled');
  expect((await getOverview(store)).grossSales).toBe(Number.MAX_SAFE_INTEGER);
});
