import type { Page } from '@playwright/test';

import { addCustomer, addOrder, createTestStore, payOrder, test } from '@tests/support/browser';
import { addStockedProduct } from '@tests/support/directoryFactories';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first().click();
}

test('order lists', async ({ app }) => {
  await app.captureStates('orders', '/orders');
  await app.checkAccessibility();
  await app.captureStates('sales', '/sales?metric=outstanding&period=month');
  await app.checkAccessibility();

  const store = await createTestStore();
  await app.open('/orders', { store });
  await app.capture('orders-empty');
  await app.open('/orders?status=failed_payment', { store });
  await app.capture('orders-empty-filter');
  await app.open('/sales?metric=paid&period=day', { store });
  await app.capture('sales-empty');
});

test('order detail', async ({ app, page }) => {
  await app.open('/orders');
  await pressButton(page, /^Ada Tools.*Processing/);
  await page.waitForURL(/orders\/.+/);
  await app.captureStates('order', new URL(page.url()).pathname);
  await app.capture('order-full', { height: 1400 });
  await app.checkAccessibility();

  await pressButton(page, 'Change status');
  await app.capture('order-status');
  await pressButton(page, /^Cancelled/);
  await app.capture('order-cancel');
  await pressButton(page, 'Keep order');
  await pressButton(page, 'Add note');
  await app.capture('order-note');
  await pressButton(page, 'Close');
  await pressButton(page, 'More actions');
  await app.capture('order-menu');
});

test('order editor', async ({ app, page }) => {
  await app.open('/orders/new');
  await pressButton(page, 'Close');
  await pressButton(page, 'Save order');
  await app.capture('order-editor-invalid');

  await pressButton(page, 'Choose customer');
  await pressButton(page, /^Ada Tools/);
  for (const name of [/^Cordless drill/, /^Carbide blade 184/]) {
    await pressButton(page, 'Add products');
    await pressButton(page, name);
  }
  await page.getByRole('textbox', { name: 'Quantity of Carbide blade' }).fill('400');
  await pressButton(page, 'Add discount and shipping');
  await page.getByRole('textbox', { name: 'Discount' }).fill('42');
  await app.capture('order-editor', { height: 1150 });
  await app.checkAccessibility();
});

test('an order with long names and large amounts', async ({ app, page }) => {
  const store = await createTestStore();
  const customer = await addCustomer(store, {
    name: 'Northwest Industrial Fasteners and Marine Hardware Cooperative',
    phone: '+1 503 555 0142',
    billingAddress: 'Accounts Payable\nPO Box 4410\nPortland, OR 97208',
    shippingAddress: '14200 North Rivergate Boulevard, Building C\nPortland, OR 97203',
  });
  const product = await addStockedProduct(store, 12, {
    name: 'Hydraulic gantry crane with remote control and spare hoist',
  });
  const lines = [{ productId: product.id, quantity: 1200, unitPrice: 935_278 }];
  const order = await addOrder(store, {
    customerId: customer.id,
    lines,
    notes: 'Ships in four lots.',
  });
  await payOrder(store, order, 500_000_000);

  await app.open(`/sales?customerId=${customer.id}`, { store });
  await app.capture('order-long-list');
  await pressButton(page, /SO-1001/);
  await app.capture('order-long', { height: 1500 });
  await app.open(`/orders/new?reorderId=${order.id}`, { store });
  await app.capture('order-long-reorder', { height: 1100 });
});
