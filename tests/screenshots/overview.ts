import {
  addCustomer,
  addOrder,
  addProduct,
  createTestStore,
  payOrder,
  test,
} from '@tests/support/browser';

test('overview', async ({ app, page }) => {
  await app.captureStates('overview', '/');
  await app.checkAccessibility();
  await app.capture('overview-full', { height: 1150 });

  for (const period of ['Day', 'Week', 'Quarter', 'Year', 'All']) {
    await page.getByRole('radio', { name: period }).click();
    await app.capture(`overview-${period.toLowerCase()}`);
  }

  await page.getByRole('button', { name: 'Create' }).click();
  await app.capture('overview-create');
});

test('overview of an empty store', async ({ app }) => {
  const store = await createTestStore();
  await app.open('/', { store });
  await app.capture('overview-empty', { height: 1050 });
  await app.checkAccessibility();

  await addCustomer(store);
  await app.open('/', { store, role: 'staff' });
  await app.capture('overview-empty-staff');
});

test('overview with large amounts', async ({ app }) => {
  const store = await createTestStore();
  const lines = [
    { productId: (await addProduct(store)).id, quantity: 1, unitPrice: 1_122_334_445 },
  ];
  await payOrder(store, await addOrder(store, { lines }), 234_567_890);

  await app.open('/', { store });
  await app.capture('overview-large');
});
