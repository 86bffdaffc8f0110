import { expect, test } from 'vitest';
import {
  createCustomer,
  createOrder,
  getMetrics,
  readBody,
} from '../../../tests/support/factories.ts';
import { createSite } from '../../../tests/support/report-factories.ts';
import { createStorefront } from '../../../tests/support/storefront-factories.ts';

const TODAY_INSTANT = '2026-10-21T14:00:00Z';

async function createStorefrontWithVisits(visitCount: number) {
  const storefront = await createStorefront();
  const site = await createSite(storefront.store);
  for (let index = 0; index < visitCount; index++) await site.sendEvent(`Browser ${index}`);
  return storefront;
}

test('the conversion rate counts storefront orders, and none made in the app', async () => {
  const { store, syncOrder } = await createStorefrontWithVisits(4);
  await syncOrder({ createdAt: TODAY_INSTANT });
  await createOrder(store);

  expect(await getMetrics(store, { period: 'day' })).toMatchObject({
    storefrontOrderCount: 1,
    conversionRate: 0.25,
  });
});

test('a cancelled storefront order is no conversion', async () => {
  const { store, syncOrder } = await createStorefrontWithVisits(1);
  await syncOrder({ createdAt: TODAY_INSTANT });

  await syncOrder({ createdAt: TODAY_INSTANT, status: 'cancelled' });

  expect((await getMetrics(store)).conversionRate).toBe(0);
});

test('orders from before the first visit are left out of the conversion rate', async () => {
  const { store, syncOrder } = await createStorefrontWithVisits(1);
  await syncOrder({ createdAt: '2026-10-20T15:00:00Z' });

  expect(await getMetrics(store)).toMatchObject({ orderCount: 1, conversionRate: 0 });
});

test('registered users are the storefront accounts opened in the period', async () => {
  const { store, putCustomer } = await createStorefront({ timezone: 'America/Chicago' });
  await createCustomer(store);
  await readBody(putCustomer({ registeredAt: '2026-10-01T04:59:00Z' }));
  await readBody(
    putCustomer({ externalId: '2', email: 'lu@example.com', registeredAt: '2026-10-01T05:00:00Z' }),
  );

  expect((await getMetrics(store, { period: 'month' })).registeredUsers).toBe(1);
  expect((await getMetrics(store, { period: 'all' })).registeredUsers).toBe(2);
});

test('a corrected registration date moves the user to its period', async () => {
  const { store, putCustomer } = await createStorefront();
  await readBody(putCustomer({ registeredAt: '2026-10-02T12:00:00Z' }));

  await readBody(putCustomer({ registeredAt: '2026-09-02T12:00:00Z' }));

  expect((await getMetrics(store, { period: 'month' })).registeredUsers).toBe(0);
  expect((await getMetrics(store, { period: 'all' })).registeredUsers).toBe(1);
});
