import { addCustomer, addProduct, buildDocumentInput, expect, test } from '@tests/support/browser';
import { addQuote } from '@tests/support/salesFactories';

test('a quote is created, sent, accepted and converted', async ({ app, page, store }) => {
  await addCustomer(store);
  await addProduct(store);
  await app.open('/quotes');

  await page.getByRole('button', { name: 'New quote' }).first().click();
  await page.getByRole('button', { name: /^Ada Tools/ }).click();
  await page.getByRole('button', { name: /^Claw hammer/ }).click();
  for (const name of [
    'Save quote',
    'Send quote',
    'Mark accepted',
    'Convert to order',
    'Create order',
    'View order',
  ]) {
    await page.getByRole('button', { name }).click();
  }

  await expect(page.getByRole('button', { name: 'From quote Q-1001' })).toBeVisible();
});

test('a group of 31 quotes loads its second page on request', async ({ app, page, store }) => {
  const { customerId, lines } = await buildDocumentInput(store);
  for (let count = 0; count < 31; count++) await addQuote(store, { customerId, lines });
  await page.setViewportSize({ width: 390, height: 3200 });
  await app.open('/quotes');
  const rows = page.getByRole('button', { name: /Q-10/ });
  await expect(rows).toHaveCount(30);

  await page.getByRole('button', { name: 'Show more' }).click();

  await expect(rows).toHaveCount(31);
});
