import type { Page } from '@playwright/test';

import { addCustomer, addOrder, createTestStore, expect, test } from '@tests/support/browser';
import { addCompany, addLocation, addStockedProduct } from '@tests/support/directoryFactories';

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first().click();
}

test('customers', async ({ app, page }) => {
  await app.captureStates('customers', '/customers');
  await app.checkAccessibility();
  await clickButton(page, /^Ada Tools/);
  await app.capture('customer');
  await app.capture('customer-full', { height: 1600 });
  await app.checkAccessibility();
  await clickButton(page, /^Ada Industrial Group/);
  await app.capture('company');
  await app.checkAccessibility();
  await clickButton(page, 'New order');
  await app.capture('company-contact-sheet');
  await app.open('/customers?view=companies');
  await app.capture('companies');
});

test('customer and company editors', async ({ app, page }) => {
  await app.open('/customers/new');
  await clickButton(page, 'Save customer');
  await app.capture('customer-editor-invalid');
  await page.getByLabel('Name').fill('Ada Rentals');
  await page.getByLabel('Phone').fill('503 555 0110');
  await expect(page.getByText('Possible duplicate')).toBeVisible();
  await app.capture('customer-editor-duplicate');
  await app.checkAccessibility();
  await clickButton(page, /^Company/);
  await app.capture('picker-company');
  await clickButton(page, 'New company');
  await app.capture('company-editor');
});

test('products', async ({ app, page }) => {
  await app.captureStates('products', '/products');
  await page.getByRole('radio', { name: 'Low stock' }).click();
  await app.capture('products-low-stock');
  await app.checkAccessibility();
  await clickButton(page, /^Miter saw/);
  await app.capture('product');
  await app.checkAccessibility();
  await app.open('/products?filter=inactive');
  await clickButton(page, /^Carbide blade/);
  await app.capture('product-inactive');
  await app.open('/products/new');
  await page.getByLabel('Name').fill('Cordless drill 18V');
  await page.getByLabel('SKU').fill('drl-18v');
  await page.getByLabel('Price').fill('199');
  await app.capture('product-editor');
  await app.checkAccessibility();
  await clickButton(page, 'Save product');
  await app.capture('product-editor-existing-sku');
});

test('locations', async ({ app, page }) => {
  await app.captureStates('locations', '/locations');
  await clickButton(page, /^Main warehouse/);
  await app.capture('location');
  await app.checkAccessibility();
  await clickButton(page, 'Deactivate');
  await app.capture('location-deactivation');
  await app.checkAccessibility();
  await app.open('/locations/new');
  await app.capture('location-editor');
});

test('search', async ({ app, page }) => {
  await app.open('/search');
  await app.capture('search');
  const searchField = page.getByRole('searchbox');
  await searchField.fill('ada');
  await searchField.press('Enter');
  await expect(page.getByRole('heading', { name: 'Orders' })).toBeVisible();
  await app.capture('search-results');
  await app.checkAccessibility();
  await app.failRequests();
  await searchField.fill('1126');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await app.capture('search-error');
  await app.restoreRequests();
  await searchField.fill('zebra');
  await expect(page.getByText(/^No results/)).toBeVisible();
  await app.capture('search-empty');
  await app.setOffline();
  await searchField.fill('blade');
  await searchField.press('Enter');
  await expect(page.getByRole('heading', { name: 'Products' })).toBeVisible();
  await app.capture('search-offline');
  await searchField.clear();
  await app.capture('search-recent');
});

test('pickers', async ({ app, page }) => {
  await app.captureStates('picker-customer', '/pick-customer');
  await app.checkAccessibility();
  await app.open('/pick-products');
  await app.capture('picker-products');
  await clickButton(page, 'Select several');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
  await app.capture('picker-products-several');
  await app.checkAccessibility();
});

test('an empty store', async ({ app }) => {
  const store = await createTestStore();
  for (const [name, route] of Object.entries({
    'customers-empty': '/customers',
    'companies-empty': '/customers?view=companies',
    'products-empty': '/products',
    'picker-customer-empty': '/pick-customer',
    'customer-not-found': `/customers/${crypto.randomUUID()}`,
  })) {
    await app.open(route, { store });
    await app.capture(name);
  }
});

test('long names and large amounts', async ({ app }) => {
  const store = await createTestStore({ taxPercent: 0 });
  const name = 'Pacific Northwest Industrial Fasteners and Marine Supply Co.';
  const company = await addCompany(store, { name, taxId: 'DE-123456789-000-111-222' });
  const customer = await addCustomer(store, {
    name,
    companyId: company.id,
    email: 'accounts.payable.department@pacificnorthwest.example',
    phone: '+1 (503) 555-0110 ext. 204',
    taxExempt: true,
  });
  const location = await addLocation(store, { name });
  const product = await addStockedProduct(store, 1_234_567, { name, price: 1_234_567_890 });
  await addOrder(store, {
    customerId: customer.id,
    lines: [{ productId: product.id, quantity: 1, unitPrice: product.price }],
  });

  for (const [screenName, route] of Object.entries({
    customers: '/customers',
    customer: `/customers/${customer.id}`,
    company: `/companies/${company.id}`,
    products: '/products',
    product: `/products/${product.id}`,
    location: `/locations/${location.id}`,
  })) {
    await app.open(route, { store });
    await app.capture(`${screenName}-long`);
  }
});
