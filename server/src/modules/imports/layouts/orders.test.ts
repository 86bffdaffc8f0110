import { expect, test } from 'vitest';
import { getMetrics, getOrder } from '../../../../tests/support/factories.ts';
import { createImportStore } from '../../../../tests/support/import-factories.ts';
import {
  listItems,
  listOwnerNotifications,
  listPaymentAmounts,
} from '../../../../tests/support/storefront-factories.ts';

const HEADER = 'Order number,Date,SKU,Quantity,Unit price,Shipping,Total,Payment status';
const SHOPIFY_HEADER =
  'Name,Id,Email,Financial Status,Currency,Subtotal,Discount Amount,Total,Outstanding Balance,Refunded Amount,Cancelled at,Created at,Lineitem quantity,Lineitem name,Lineitem price';
const INSTANT = '2025-05-11 09:55:16 -0400';
const SHOPIFY_ORDER = [
  `#1001,77,ada@example.com,paid,USD,90.00,10.00,90.00,0.01,0.00,,${INSTANT},1,Drill,60.00`,
  `#1001,,ada@example.com,,,,,,,,,${INSTANT},2,Saw,20.00`,
];

test('orders keep their numbers, dates and totals, move no stock and notify nobody', async () => {
  const { store, importFile } = await createImportStore();
  await importFile('products', ['SKU,Name,Price,Stock', 'DRL,Drill,50,40']);

  await importFile('orders', [
    HEADER,
    'A-1,2025-01-31,DRL,2,50.00,9.00,130.00,Paid',
    'A-2,2025-02-01 14:30,DRL,1,50.00,5.00,,',
    'A-1,,GIFT,1,20.00,,,',
  ]);

  expect(await listItems(store, 'orders')).toMatchObject([
    { number: 'A-2', createdAt: '2025-02-01T20:30:00.000Z', total: 5500, paymentStatus: 'unpaid' },
    { number: 'A-1', itemCount: 3, total: 13_000, paymentStatus: 'paid' },
  ]);
  expect(await listItems(store, 'products')).toMatchObject([{ available: 40 }]);
  expect(await listOwnerNotifications(store)).toEqual([]);
});

test.each([
  ['conflicting_value', 3, 'Date', ['A-1,2025-02-01,SAW,1,5,,,']],
  ['out_of_range', 3, 'Quantity', ['A-1,,SAW,0,5,,,']],
  ['required', 3, 'Unit price', ['A-1,,SAW,1,,,,']],
  ['required', 3, 'Order number', [',2025-01-31,SAW,1,5,,,']],
  ['line_total', 2, 'Total', ['A-1,,SAW,1,50,,50,']],
  ['future_date', 3, 'Date', ['A-2,2031-01-31,SAW,1,5,,,']],
  ['unknown_status', 3, 'Payment status', ['A-2,2025-01-31,SAW,1,5,,,Soon']],
  ['required', 3, 'Paid amount', ['A-2,2025-01-31,SAW,1,5,,,Partially paid']],
  ['duplicate', 4, null, ['A-2,2025-01-31,SAW,1,5,,,', 'A-1,2025-01-31,DRL,1,50,,50,']],
])('an order is rejected with %s in row %i, column %s', async (reason, row, column, rows) => {
  const { previewFile } = await createImportStore();

  const run = await previewFile('orders', [HEADER, 'A-1,2025-01-31,DRL,1,50,,50,', ...rows]);

  expect(run.rejections).toMatchObject([{ reason, row, column }]);
});

test('the rows of an order may differ in whitespace', async () => {
  const { previewFile } = await createImportStore();

  const run = await previewFile('orders', [
    HEADER,
    'A-1,31 Jan 2025,DRL,1,50,,,',
    'A-1,31\u00a0Jan 2025,SAW,1,5,,,',
  ]);

  expect(run).toMatchObject({ createdCount: 1, totalAmount: 5500 });
});

test("an order without an id cannot repeat a storefront order's number", async () => {
  const { previewFile, syncOrder } = await createImportStore();
  await syncOrder({ number: '#5001' });

  const run = await previewFile('orders', [HEADER, '#5001,2025-01-31,DRL,2,50,,,']);

  expect(run).toMatchObject({
    status: 'rejected',
    rejections: [{ reason: 'number_taken', value: '#5001' }],
  });
});

test('a Shopify order takes its totals from its first row, with the subtotal before the discount', async () => {
  const { store, importFile } = await createImportStore();

  await importFile('orders', [SHOPIFY_HEADER, ...SHOPIFY_ORDER]);

  const [order] = await listItems(store, 'orders');
  expect(await getOrder(store, order)).toMatchObject({
    number: '#1001',
    createdAt: '2025-05-11T13:55:16.000Z',
    subtotal: 10_000,
    discountAmount: 1000,
    total: 9000,
    paymentStatus: 'paid',
  });
});

test.each([
  ['pending', '100.00,0.00,', { totalSales: 10_000, paid: 0 }],
  ['partially_paid', '30.00,0.00,', { totalSales: 10_000, paid: 7000 }],
  ['partially_refunded', '0.00,25.00,', { totalSales: 7500, paid: 7500 }],
  ['refunded', `0.00,100.00,${INSTANT}`, { totalSales: 0, paid: 0 }],
  ['voided', `0.00,0.00,${INSTANT}`, { totalSales: 0, outstanding: 0 }],
])(
  "a Shopify guest's order with the status %s counts in the figures",
  async (status, cells, expected) => {
    const { store, importFile } = await createImportStore();

    await importFile('orders', [
      SHOPIFY_HEADER,
      `#1002,78,,${status},USD,100,0,100,${cells},${INSTANT},1,Drill,100`,
    ]);

    expect(await getMetrics(store)).toMatchObject(expected);
  },
);

test.each([
  ['is cancelled', `0.00,40.00,${INSTANT}`],
  ['has an outstanding balance', '60.00,40.00,'],
])('a refunded deposit is the only payment of a Shopify order that %s', async (_state, cells) => {
  const { store, importFile } = await createImportStore();

  await importFile('orders', [
    SHOPIFY_HEADER,
    `#1002,78,,refunded,USD,100,0,100,${cells},${INSTANT},1,Drill,100`,
  ]);

  expect(await listItems(store, 'payments')).toMatchObject([
    { amount: 4000, refundedTotal: 4000, unapplied: 0 },
  ]);
});

test.each([
  ['excludes', '5.00'],
  ['includes', '15.00'],
])(
  'a Shopify line discount counts once when Discount Amount %s it',
  async (_relation, discount) => {
    const { store, importFile } = await createImportStore();

    await importFile('orders', [
      `${SHOPIFY_HEADER},Lineitem discount`,
      `#1002,78,,paid,USD,85.00,${discount},85.00,0,0,,${INSTANT},1,Drill,60.00,0.00`,
      `#1002,,,,,,,,,,,${INSTANT},2,Saw,20.00,10.00`,
    ]);

    expect(await getMetrics(store)).toMatchObject({ grossSales: 10_000, totalSales: 8500 });
  },
);

test('neither a second import nor the storefront API duplicates an imported order', async () => {
  const { store, importFile, syncOrder } = await createImportStore();
  await importFile('orders', [SHOPIFY_HEADER, ...SHOPIFY_ORDER]);

  const run = await importFile('orders', [SHOPIFY_HEADER, ...SHOPIFY_ORDER]);
  await syncOrder({ externalId: '77', number: '#1001', total: 9000, paidAmount: 9000 });

  expect(run).toMatchObject({ createdCount: 0, updatedCount: 0, unchangedCount: 1 });
  expect(await listItems(store, 'orders')).toHaveLength(1);
  expect(await listPaymentAmounts(store)).toEqual([9000]);
});

test('an order that a Shopify file repeats is rejected', async () => {
  const { previewFile } = await createImportStore();

  const run = await previewFile('orders', [SHOPIFY_HEADER, ...SHOPIFY_ORDER, ...SHOPIFY_ORDER]);

  expect(run.rejections).toMatchObject([{ reason: 'duplicate', row: 4 }]);
});

test('an order in another currency is rejected', async () => {
  const { previewFile } = await createImportStore({ currency: 'EUR' });

  const run = await previewFile('orders', [SHOPIFY_HEADER, ...SHOPIFY_ORDER]);

  expect(run.rejections).toMatchObject([
    { reason: 'currency_mismatch', column: 'Currency', value: 'USD' },
  ]);
});

test('a Shopify order export is not imported as customers', async () => {
  const { previewFile } = await createImportStore();

  const run = await previewFile('customers', [SHOPIFY_HEADER, ...SHOPIFY_ORDER]);

  expect(run.fileRejection).toMatchObject({ reason: 'wrong_entity_type', value: 'orders' });
});
