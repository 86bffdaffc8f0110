import { listCustomers, listOrders, listQuotes } from '@/api/generated';
import { addProduct, expect, test } from '@tests/support/browser';

test('a customer, quote and order written offline reach the server after a restart', async ({
  app,
  page,
  store,
}) => {
  const pressButton = (name: RegExp) => page.getByRole('button', { name }).last().click();
  await addProduct(store);
  const catalogResponse = page.waitForResponse(/offline-catalog/);
  await app.open('/', { role: 'staff' });
  await catalogResponse;
  await app.waitUntilIdle();
  await page.route(/\/api\/|\/health$/, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(/^Offline · showing data from/)).toBeVisible();

  await pressButton(/^Create$/);
  await pressButton(/^New customer/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Kestrel Roofing');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('orders@kestrel.example');
  await pressButton(/^Save customer$/);
  await pressButton(/^Back$/);
  for (const kind of ['quote', 'order']) {
    await pressButton(/^Create$/);
    await pressButton(new RegExp(`^New ${kind}`));
    await pressButton(/^Kestrel Roofing/);
    await pressButton(/^Claw hammer/);
    await pressButton(new RegExp(`^Save ${kind}$`));
    await pressButton(/^Back$/);
  }
  await page.reload();
  await pressButton(/^3 unsent$/);
  await app.restoreRequests();

  await expect(page.getByText('Nothing left to send')).toBeVisible();
  for (const listRecords of [listCustomers, listQuotes, listOrders]) {
    expect((await listRecords({ client: store.client })).data.items).toHaveLength(1);
  }
});
