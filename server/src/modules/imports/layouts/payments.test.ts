import { expect, test } from 'vitest';
import { getMetrics } from '../../../../tests/support/factories.ts';
import { createImportStore } from '../../../../tests/support/import-factories.ts';
import { listPaymentAmounts } from '../../../../tests/support/storefront-factories.ts';

const HEADER = 'Date,Amount,Order number,E-mail,Status';

async function createStoreWithOrder(paymentStatus: string) {
  const importStore = await createImportStore();
  await importStore.importFile('orders', [
    'Order number,Date,E-mail,Product,Quantity,Unit price,Payment status',
    `A-1,2025-01-31 10:00,ada@example.com,Drill,1,100.00,${paymentStatus}`,
  ]);
  return importStore;
}

test.each([
  ['names the order', ['2025-02-03,100.00,A-1,,']],
  ['names only the customer', ['2025-01-31,100.00,,ada@example.com,']],
  ['has two parts', ['2025-01-31,60.00,A-1,,', '2025-02-03,40.00,A-1,,']],
])(
  'the money of a paid order is not counted again by a payment that %s',
  async (_description, rows) => {
    const { store, importFile } = await createStoreWithOrder('Paid');

    const run = await importFile('payments', [HEADER, ...rows]);

    expect(run.createdCount).toBe(0);
    expect(await listPaymentAmounts(store)).toEqual([10_000]);
  },
);

test("a payment without an order that may be a paid order's money is rejected", async () => {
  const { previewFile } = await createStoreWithOrder('Paid');

  const run = await previewFile('payments', [HEADER, '2025-02-03,100.00,,ada@example.com,']);

  expect(run.rejections).toMatchObject([{ row: 2, column: 'Amount', reason: 'similar_payment' }]);
});

test.each([
  ['2025-01-31,100.00,A-1,,', '2025-02-01,100.00,A-1,,'],
  ['2025-06-02,5.00,,ada@example.com,', '2025-06-02 14:30,5.00,,ada@example.com,'],
])('the imported row "%s" is not counted again as "%s"', async (row, editedRow) => {
  const { importFile, previewFile } = await createStoreWithOrder('Paid');
  await importFile('payments', [HEADER, row]);

  const run = await previewFile('payments', [HEADER, editedRow]);

  expect(run.rejections).toMatchObject([{ row: 2, reason: 'similar_payment' }]);
});

test('payments without ids are recognized in another row order and spelling', async () => {
  const { store, importFile } = await createStoreWithOrder('Unpaid');
  await importFile('payments', [
    HEADER,
    '2025-01-31,60.00,A-1,,',
    '2025-02-13,5.00,,ada@example.com,',
  ]);

  const run = await importFile('payments', [
    HEADER,
    '13.02.2025,5,,ADA@example.com,',
    '31.01.2025,60,A-1,,',
  ]);

  expect(run).toMatchObject({ createdCount: 0, unchangedCount: 2 });
  expect(await listPaymentAmounts(store)).toEqual([500, 6000]);
  expect(await getMetrics(store)).toMatchObject({ paid: 6000, outstanding: 4000 });
});

test.each([
  ['2025-01-31,60.00,A-1,,', 'duplicate_payment'],
  ['2025-01-31,5.00,A-9,,', 'unknown_order'],
  ['2025-01-31,5.00,,,', 'missing_payer'],
  ['2025-01-31,-5.00,A-1,,', 'out_of_range'],
  ['2025-01-31,5.00,A-1,,Failed', 'unknown_status'],
])('the payment row "%s" is rejected with %s', async (row, reason) => {
  const { previewFile } = await createStoreWithOrder('Unpaid');

  const run = await previewFile('payments', [HEADER, '2025-01-31,60.00,A-1,,', row]);

  expect(run.rejections).toMatchObject([{ row: 3, reason }]);
});
