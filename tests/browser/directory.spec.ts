import { expect, test } from '@tests/support/browser';

test('a new customer with a new company is found by their phone number', async ({ app, page }) => {
  await app.open('/customers');
  await page.getByRole('button', { name: 'New customer' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Łódź Steel');
  await page.getByLabel('Phone').fill('123 45 678');
  await page.getByRole('button', { name: /^Company/ }).click();
  await page.getByRole('button', { name: 'New company' }).click();
  await page.getByLabel('Company name').fill('Vistula Group');
  await page.getByRole('button', { name: 'Save company' }).click();
  await page.getByRole('button', { name: 'Save customer' }).click();
  await expect(page.getByRole('button', { name: 'Vistula Group, Company' })).toBeVisible();

  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox', { name: 'Search your store' }).fill('12345678');

  await expect(page.getByRole('button', { name: 'Łódź Steel, Vistula Group' })).toBeVisible();
});
