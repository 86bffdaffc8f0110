import { createTestStore, expect, test } from '@tests/support/browser';
import { chooseCsvFile } from '@tests/support/browser/chooseCsvFile';

const UPLOAD_URL = /\/api\/imports$/;
const RUN_URL = /\/api\/imports\/[\da-f-]{36}$/;
const ORDERS = [
  'Order number,Date,Product,Quantity,Unit price,Sales channel',
  ...Array.from(
    { length: 1250 },
    (_, index) => `WEB-${1001 + index},0${(index % 9) + 1}/04/2025,Excavator hire,1,9876.54,Web`,
  ),
];

test.beforeEach(async ({ app }) => app.open('/import', { store: await createTestStore() }));

test('a successful import', async ({ app, page }) => {
  await app.capture('import');
  await app.checkAccessibility();
  await app.setOffline();
  await app.capture('import-offline');
  await app.setOffline(false);

  await chooseCsvFile(
    page,
    'orders_export_2025_all_channels_including_wholesale_final.csv',
    ORDERS,
  );
  await expect(page.getByText("This file can't be imported")).toBeVisible();
  await app.capture('import-wrong-type');
  await page.getByRole('button', { name: 'Preview orders' }).click();
  await page.getByRole('radio', { name: /^Month first/ }).click();
  await app.capture('import-question');

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Ready to import')).toBeVisible();
  await app.capture('import-preview');
  await app.checkAccessibility();

  await page.getByRole('button', { name: 'Import 1,250 orders' }).click();
  await expect(page.getByText('1,250 orders imported')).toBeVisible();
  await app.capture('import-done');
  await page.getByRole('button', { name: 'Import more' }).click();
  await app.capture('import-latest');

  await page.getByRole('radio', { name: /^Orders/ }).click();
  await chooseCsvFile(page, 'orders.csv', [
    ORDERS[0]!,
    'WEB-1001,2025-01-04,Excavator hire,1,9876.54,Web',
  ]);
  await expect(page.getByText('Nothing to import')).toBeVisible();
  await app.capture('import-unchanged');
});

test('rejected rows', async ({ app, page }) => {
  await chooseCsvFile(page, 'products.csv', [
    'SKU,Name,Price,Stock',
    'DRL-18V,Cordless drill,189.00,4',
    'SAW-254,Mitre saw,on request,2',
    'drl-18v,Drill kit,219.00,1',
    '4.01E+12,Wood screws,8.50,300',
  ]);
  await expect(page.getByText('Rows to fix')).toBeVisible();
  await app.capture('import-rejected');
  await app.checkAccessibility();
});

test('progress and failures', async ({ app, page }) => {
  const previewResponse = page.waitForResponse((response) => UPLOAD_URL.test(response.url()));
  await chooseCsvFile(page, 'products.csv', ['SKU,Name,Price', 'DRL-18V,Cordless drill,189.00']);
  const run = {
    ...(await (await previewResponse).json()),
    dryRun: false,
    status: 'running',
    progress: 0.62,
  };

  await page.route(UPLOAD_URL, (route) => route.abort());
  await page.route(RUN_URL, (route) => route.fulfill({ json: run }));
  await page.getByRole('button', { name: 'Import 1 product' }).click();
  await expect(page.getByText('62%')).toBeVisible();
  await app.capture('import-progress');

  await app.failRequests(RUN_URL);
  await expect(page.getByText('Reconnecting')).toBeVisible();
  await app.capture('import-reconnecting');

  await page.route(RUN_URL, (route) => route.fulfill({ json: { ...run, status: 'interrupted' } }));
  await expect(page.getByText('Nothing was imported')).toBeVisible();
  await app.capture('import-interrupted');
});
