import { expect, test, vi } from 'vitest';
import { createStockedProduct, getProduct } from '../../../tests/support/directory-factories.ts';
import {
  createCustomer,
  createOrder,
  createProduct,
  getMetrics,
} from '../../../tests/support/factories.ts';
import {
  buildOrderBody,
  createStorefront,
  listItems,
  listOwnerNotifications,
  listPaymentAmounts,
} from '../../../tests/support/storefront-factories.ts';
import type { TestStore } from '../../../tests/support/test-store.ts';
import type { UpsertBatch } from './deliveries.ts';
import { runImportSync } from './run-import-sync.ts';
import { externalOrderSchema } from './schemas.ts';
import { upsertCustomers } from './upsert-customers.ts';
import { upsertOrders } from './upsert-orders.ts';
import { upsertProducts } from './upsert-products.ts';
import { upsertStockLevels } from './upsert-stock-levels.ts';

function buildOrder(externalId: string, fields = {}) {
  return externalOrderSchema.parse(buildOrderBody({ externalId, paidAmount: 10_000, ...fields }));
}

/** Returns the outcome of each record. */
async function importBatches<ExternalRecord>(
  store: TestStore,
  upsertBatch: UpsertBatch<ExternalRecord>,
  batches: ExternalRecord[][],
  isDryRun = false,
) {
  const outcomes: string[] = [];
  await runImportSync(store.getContext(), { isDryRun }, async (sync) => {
    for (const batch of batches)
      outcomes.push(...(await upsertBatch(sync, batch)).map((result) => result.outcome));
  });
  return outcomes;
}

test('batches add to the figures of past and current periods, and notify nobody', async () => {
  const { store } = await createStorefront();
  await createProduct(store, { sku: 'DRL-18V' });
  const oldOrder = { createdAt: '2024-03-01T15:00:00Z', paidAmount: 0 };
  await importBatches(store, upsertOrders, [[buildOrder('1', oldOrder)]]);

  await importBatches(store, upsertOrders, [
    [buildOrder('2', oldOrder), buildOrder('3')],
    [buildOrder('4', { refundedAmount: 500 })],
  ]);

  expect(await getMetrics(store)).toMatchObject({
    totalSales: 39_500,
    paid: 19_500,
    outstanding: 20_000,
  });
  expect(await listOwnerNotifications(store)).toEqual([]);
  const invoices: { number: string }[] = await listItems(store, 'invoices');
  expect(invoices.map(({ number }) => number).sort()).toEqual([
    'INV-1001',
    'INV-1002',
    'INV-1003',
    'INV-1004',
  ]);
});

test('a second import changes only the records that differ', async () => {
  const { store } = await createStorefront();
  await importBatches(store, upsertOrders, [[buildOrder('1'), buildOrder('2', { paidAmount: 0 })]]);

  const outcomes = await importBatches(store, upsertOrders, [
    ['1', '2', '3', '3'].map((id) => buildOrder(id)),
  ]);

  expect(outcomes).toEqual(['unchanged', 'updated', 'created', 'unchanged']);
  expect(await listPaymentAmounts(store)).toEqual([10_000, 10_000, 10_000]);
});

test('a dry run reports the outcomes, stores nothing and uses no invoice number', async () => {
  const { store } = await createStorefront();

  expect(await importBatches(store, upsertOrders, [[buildOrder('1')]], true)).toEqual(['created']);

  expect(await listItems(store, 'orders')).toEqual([]);
  expect((await createOrder(store)).invoiceNumber).toBe('INV-1001');
});

test('a rejected record rolls back every batch', async () => {
  const { store } = await createStorefront();

  const outcomes = await importBatches(store, upsertOrders, [
    [buildOrder('1')],
    [buildOrder('2', { currency: 'EUR' }), buildOrder('3')],
  ]);

  expect(outcomes).toEqual(['created', 'rejected', 'created']);
  expect(await listItems(store, 'orders')).toEqual([]);
});

test('the storefront continues an imported order, which a later file cannot overwrite', async () => {
  const { store, syncOrder } = await createStorefront();
  await importBatches(store, upsertOrders, [[buildOrder('1')]]);

  const order = await syncOrder({ status: 'completed', paidAmount: 10_000 });

  expect(order).toMatchObject({ source: 'import', status: 'completed' });
  expect(await importBatches(store, upsertOrders, [[buildOrder('1', { total: 1 })]])).toEqual([
    'unchanged',
  ]);
  expect(await listPaymentAmounts(store)).toEqual([10_000]);
});

test('the number of statements does not depend on the batch size', async () => {
  const { store } = await createStorefront();
  const statementCounts: number[] = [];

  await runImportSync(store.getContext(), { isDryRun: false }, async (sync) => {
    for (const size of [1, 50]) {
      const orders = Array.from({ length: size }, (_, index) =>
        buildOrder(`${size}-${index}`, {
          customer: { email: `${size}-${index}@example.com` },
          refundedAmount: 100,
        }),
      );
      const query = vi.spyOn(sync.transaction.database.$client, 'query');
      await upsertOrders(sync, orders);
      statementCounts.push(query.mock.calls.length);
      query.mockRestore();
    }
  });

  expect(statementCounts[1]).toBe(statementCounts[0]);
});

test('new orders for the same customer and product succeed during an import of orders', async () => {
  const { store, syncOrder } = await createStorefront();
  const { id: productId } = await createStockedProduct(store, 20, { sku: 'DRL-18V' });
  const { customerId } = await syncOrder();

  await runImportSync(store.getContext(), { isDryRun: false }, async (sync) => {
    await upsertOrders(sync, [
      buildOrder('2', { customer: { externalId: 'c1', email: 'ada@example.com' } }),
    ]);
    await createOrder(store, { customerId, lines: [{ productId, quantity: 1, unitPrice: 1000 }] });
    await syncOrder({ externalId: '3' });
  });

  expect((await getMetrics(store)).totalSales).toBe(31_100);
});

test('an order that makes stock low succeeds during an import of that product', async () => {
  const { store } = await createStorefront();
  const product = await createStockedProduct(store, 6, { sku: 'DRL-18V' });

  await runImportSync(store.getContext(), { isDryRun: false }, async (sync) => {
    await upsertProducts(sync, [{ sku: 'DRL-18V', name: 'Drill', currency: 'USD', price: 5500 }]);
    await upsertStockLevels(sync, [{ sku: 'DRL-18V', onHand: 30 }]);
    await createOrder(store, { lines: [{ productId: product.id, quantity: 4, unitPrice: 1000 }] });
  });

  expect(await getProduct(store, product)).toMatchObject({
    price: 5500,
    available: 26,
    isLowStock: false,
  });
});

test('a storefront request for an order that an import holds answers 429', async () => {
  const { store, putOrder } = await createStorefront();

  await runImportSync(store.getContext(), { isDryRun: false }, async (sync) => {
    await upsertOrders(sync, [buildOrder('1')]);
    expect(await putOrder()).toMatchObject({ status: 429, headers: { 'retry-after': '30' } });
  });

  expect((await putOrder()).body.outcome).toBe('unchanged');
});

test('a customer with only a phone number is matched by number and name', async () => {
  const { store } = await createStorefront();
  await createCustomer(store, { name: 'Ada Tools', email: null, phone: '(503) 555-0110' });

  const outcomes = await importBatches(store, upsertCustomers, [
    [
      { name: 'Ada Tools', phone: '+1 503 555 0110' },
      { name: 'Ada Rentals', phone: '+1 503 555 0110' },
      { name: 'No contact' },
    ],
  ]);

  expect(outcomes).toEqual(['updated', 'created', 'rejected']);
});
