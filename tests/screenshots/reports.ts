import { addCustomer, addOrder, addProduct, createTestStore, test } from '@tests/support/browser';

const REPORT_NAMES = ['sales', 'products', 'customers', 'traffic'];

test('reports', async ({ app, page }) => {
  await app.captureStates('reports', '/reports');
  await app.checkAccessibility();

  for (const period of ['Day', 'Week', 'Quarter', 'Year']) {
    await page.getByRole('radio', { name: period }).click();
    await page.getByRole('button', { name: 'Previous period' }).click();
    await app.waitUntilIdle();
    await page.getByRole('slider').click();
    await app.capture(`reports-${period.toLowerCase()}`, { height: 1150 });
  }

  await page.getByRole('button', { name: 'Export CSV' }).click();
  await app.capture('reports-export');
});

for (const name of REPORT_NAMES) {
  test(`${name} report`, async ({ app }) => {
    await app.captureStates(`report-${name}`, `/reports/${name}`);
    await app.checkAccessibility();

    await app.open(`/reports/${name}?period=all`);
    await app.capture(`report-${name}-all`, { height: 1250 });
  });
}

test('reports of an empty store', async ({ app }) => {
  const store = await createTestStore();
  await app.open('/reports', { store });
  await app.capture('reports-empty');

  for (const name of REPORT_NAMES) {
    await app.open(`/reports/${name}`, { store });
    await app.capture(`report-${name}-empty`);
  }
});

test('reports with long names and large amounts', async ({ app }) => {
  const store = await createTestStore();
  const customer = await addCustomer(store, {
    name: 'Northwestern Industrial Fastener and Marine Hardware Company',
  });
  const product = await addProduct(store, {
    name: 'Professional brushless hammer drill with two 8 Ah batteries',
  });
  const lines = [{ productId: product.id, quantity: 9999, unitPrice: 112_245 }];
  await addOrder(store, { customerId: customer.id, lines });

  await app.open('/reports?period=week', { store });
  await app.capture('reports-large', { height: 1250 });
  for (const name of ['sales', 'products', 'customers']) {
    await app.open(`/reports/${name}?period=all`, { store });
    await app.capture(`report-${name}-large`, { height: 1250 });
  }
});
