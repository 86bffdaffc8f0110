import { expect, test } from 'vitest';
import { createStockedProduct } from '../../../tests/support/directory-factories.ts';
import {
  buildDocumentInput,
  createCustomer,
  createOrder,
  createPayment,
  createProduct,
  payOrder,
  readBody,
} from '../../../tests/support/factories.ts';
import { requestVoid } from '../../../tests/support/ledger-factories.ts';
import { createOrderAt, getOverview } from '../../../tests/support/report-factories.ts';
import { createTestStore } from '../../../tests/support/test-store.ts';

test('an empty store has zeros, nothing to attend to and no traffic', async () => {
  expect(await getOverview(await createTestStore())).toMatchObject({
    totalSales: 0,
    orderCount: 0,
    liveVisitors: null,
    attention: { overdueInvoiceCount: 0, oldestDueDate: null, lowStockCount: 0 },
    onboarding: { hasProducts: false, hasCustomers: false },
  });
});

test('onboarding reports the steps that are done', async () => {
  const store = await createTestStore();
  await createProduct(store);

  expect((await getOverview(store)).onboarding).toEqual({ hasProducts: true, hasCustomers: false });
});

test('onboarding ends with the first order, also in a period without orders', async () => {
  const store = await createTestStore();
  await createOrderAt(store, '2025-01-01T18:00Z');

  expect(await getOverview(store)).toMatchObject({ orderCount: 0, onboarding: null });
});

test('an invoice is overdue from the day after its due date, for what is still due', async () => {
  const store = await createTestStore({ now: '2026-10-21T15:00Z' });
  await payOrder(store, await createOrderAt(store, '2026-07-01T15:00Z'));
  await payOrder(store, await createOrderAt(store, '2026-08-01T15:00Z'), 100);
  await createOrderAt(store, '2026-09-20T15:00Z');
  await createOrderAt(store, '2026-09-21T15:00Z');

  expect((await getOverview(store, 'day')).attention).toMatchObject({
    overdueInvoiceCount: 2,
    overdueAmount: 2100,
    oldestDueDate: '2026-08-31',
  });
});

test('a bounced payment counts as a failed payment', async () => {
  const store = await createTestStore();
  const payment = await payOrder(store, await createOrder(store));
  await readBody(requestVoid(store, payment, 'bounced'));

  expect((await getOverview(store)).attention.failedPaymentCount).toBe(1);
});

test('a payment with unapplied money is to be assigned', async () => {
  const store = await createTestStore();
  await payOrder(store, await createOrder(store));
  await createPayment(store, { customerId: (await createCustomer(store)).id, amount: 4000 });

  expect((await getOverview(store)).attention).toMatchObject({
    unassignedPaymentCount: 1,
    unappliedAmount: 4000,
  });
});

test('a quote that expires within 7 days needs attention', async () => {
  const store = await createTestStore({ now: '2026-10-21T15:00Z' });
  for (const expiresAt of ['2026-10-28', '2026-10-29']) {
    const input = await buildDocumentInput(store, { expiresAt });
    await readBody(store.owner.post('/api/quotes').send(input));
  }

  expect((await getOverview(store)).attention).toMatchObject({
    expiringQuoteCount: 1,
    expiringQuoteTotal: 1100,
  });
});

test('a product below the low-stock threshold needs attention', async () => {
  const store = await createTestStore();
  await createStockedProduct(store, 2);
  await createStockedProduct(store, 50);

  expect((await getOverview(store)).attention.lowStockCount).toBe(1);
});

test("another store's records change nothing", async () => {
  const store = await createTestStore();
  const emptyOverview = await getOverview(store, 'all');

  await createOrderAt(await createTestStore(), '2025-01-01T18:00Z');

  expect(await getOverview(store, 'all')).toEqual(emptyOverview);
});
