import { addCustomer, addProduct, expect, test } from '@tests/support/browser';

test('an order is created and completed, and the list follows', async ({ app, page, store }) => {
  await addCustomer(store);
  await addProduct(store);
  await app.open('/orders');

  await page.getByRole('button', { name: 'New order' }).first().click();
  await page.getByRole('button', { name: /^Ada Tools/ }).click();
  await page.getByRole('button', { name: /^Claw hammer/ }).click();
  await page.getByRole('button', { name: 'Increase Quantity of Claw hammer' }).click();
  await page.getByRole('button', { name: 'Save order' }).click();
  await page.getByRole('button', { name: 'Change status' }).click();
  await page.getByRole('button', { name: /^Completed/ }).click();
  await expect(page.getByText('Moved to Completed')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(
    page.getByRole('button', { name: /SO-1001.*Completed, Unpaid, \$22\.00/ }),
  ).toBeVisible();
});
