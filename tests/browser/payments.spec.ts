import { expect, test } from '@tests/support/browser';
import { createTestAccount } from '@tests/support/financeFactories';

test('finance records a payment, assigns it and sees the invoice paid', async ({ app, page }) => {
  const { store, addOrder } = await createTestAccount();
  await addOrder(6000);
  await app.open('/payments?view=invoices', { store, role: 'finance' });

  await page.getByRole('button', { name: 'Record payment' }).click();
  await page.getByRole('button', { name: /^Customer, / }).click();
  await page.getByRole('button', { name: /^Ada Tools/ }).click();
  await page.getByLabel('Amount', { exact: true }).fill('100');
  await page.getByRole('button', { name: 'Save payment' }).click();
  await page.getByRole('button', { name: 'Assign $60.00' }).click();

  await expect(page.getByRole('button', { name: /INV-1001.*, Paid, / })).toBeVisible();
});
