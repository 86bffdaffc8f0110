import { expect, test } from '@tests/support/browser';
import { chooseCsvFile } from '@tests/support/browser/chooseCsvFile';

test('an order from a CSV file appears in the order list', async ({ app, page }) => {
  await app.open('/more');
  await page.getByRole('button', { name: /^Import/ }).click();
  await page.getByRole('radio', { name: /^Orders/ }).click();

  await chooseCsvFile(page, 'orders.csv', [
    'Order number;Date;Customer;Product;Quantity;Unit price;Payment status',
    'WEB-7;31.01.2025;Quay Workshop;Cordless drill;2;189,00;Paid',
  ]);
  await page.getByRole('button', { name: 'Import 1 order' }).click();
  await page.getByRole('button', { name: 'View orders' }).click();

  await expect(
    page.getByRole('button', { name: /^Quay Workshop, WEB-7.*Paid, \$378\.00/ }),
  ).toBeVisible();
});
