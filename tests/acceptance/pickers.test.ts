import { screen, waitFor } from '@testing-library/react-native';

import { listCustomers, listOrders } from '@/api/generated';
import {
  addCustomer,
  addProduct,
  createTestStore,
  fillField,
  pressControl,
  renderApp,
  type TestStore,
} from '@tests/support';
import { startFaultProxy } from '@tests/support/faultProxy';
import { waitForCatalog } from '@tests/support/waitForCatalog';

function waitForOrders({ client }: TestStore, expectedOrders: object[]) {
  return waitFor(async () =>
    expect((await listOrders({ client })).data.items).toMatchObject(expectedOrders),
  );
}

async function saveNewCustomer(name: string) {
  await fillField('Name', name);
  await fillField('Phone', '123 45 678');
  await pressControl('Save customer');
}

test('a customer created from the picker takes the search text as their name and joins the order', async () => {
  const store = await createTestStore();
  await addProduct(store, { name: 'Claw hammer' });
  await renderApp({ store, role: 'staff', path: '/orders/new' });

  await fillField('Search customers', 'Birch & Stone');
  await pressControl('New customer');
  await fillField('Phone', '123 45 678');
  await pressControl('Save customer');
  await pressControl(/^Claw hammer/);
  await pressControl('Save order');

  await waitForOrders(store, [{ customerName: 'Birch & Stone' }]);
});

test("adding the store's first product from the picker returns to the order", async () => {
  const store = await createTestStore();
  const customer = await addCustomer(store);
  await renderApp({ store, path: `/orders/new?customerId=${customer.id}` });

  await pressControl('Add product');
  await fillField('Name', 'Claw hammer');
  await fillField('SKU', 'HMR-16');
  await fillField('Price', '20');
  await pressControl('Save product');
  await pressControl(/^Claw hammer/);
  await pressControl('Save order');

  await waitForOrders(store, [{ total: 2200 }]);
});

test('"Use this customer" picks the existing one instead of creating a duplicate', async () => {
  const store = await createTestStore();
  const customer = await addCustomer(store, { email: 'ada@example.com' });
  await addProduct(store, { name: 'Claw hammer' });
  await renderApp({ store, path: '/orders/new' });

  await pressControl('New customer');
  await fillField('E-mail', 'ada@example.com');
  await pressControl('Use this customer');
  await pressControl(/^Claw hammer/);
  await pressControl('Save order');

  await waitForOrders(store, [{ customerId: customer.id }]);
  expect((await listCustomers({ client: store.client })).data.items).toHaveLength(1);
});

test('a selection of several products survives a search', async () => {
  const store = await createTestStore();
  await addCustomer(store, { name: 'Ada Tools' });
  await addProduct(store, { name: 'Claw hammer' });
  await addProduct(store, { name: 'Sander' });
  await renderApp({ store, path: '/orders/new' });
  await pressControl(/^Ada Tools/);

  await pressControl('Select several');
  await pressControl(/Claw hammer/);
  await fillField('Search products', 'sander');
  await waitFor(() => expect(screen.queryByText('Claw hammer')).toBeNull());
  await pressControl(/Sander/);
  await pressControl('Add 2 products');
  await pressControl('Save order');

  await waitForOrders(store, [{ itemCount: 2 }]);
});

test('an inactive product is not offered', async () => {
  const store = await createTestStore();
  await addProduct(store, { name: 'Claw hammer' });
  await addProduct(store, { name: 'Sander', active: false });
  await renderApp({ store, path: '/pick-products' });

  await screen.findByText('Claw hammer');

  expect(screen.queryByText('Sander')).toBeNull();
});

test('a picker that was closed without a choice opens again', async () => {
  const app = await renderApp({ store: await createTestStore(), path: '/customers/new' });
  await pressControl(/^Company/);
  await screen.findByText('Choose company');
  await app.navigateBack();

  await pressControl(/^Company/);

  expect(await screen.findByText('Choose company')).toBeVisible();
});

test('offline, an order takes a pending customer and a catalog product, and syncs on reconnect', async () => {
  const store = await createTestStore();
  await addProduct(store, { name: 'Claw hammer' });
  const app = await renderApp({ store, path: '/customers/new' });
  await waitForCatalog();
  await app.setConnected(false);
  await saveNewCustomer('Birch & Stone');
  await waitFor(() => expect(app.getPathname()).toMatch(/^\/unsent\//));

  await app.navigateTo('/orders/new');
  await pressControl(/^Birch & Stone.*Pending sync/);
  await pressControl(/^Claw hammer/);
  await pressControl('Save order');
  await app.setConnected(true);

  await waitForOrders(store, [{ customerName: 'Birch & Stone', itemCount: 1 }]);
});

test('excludePending leaves out a pending customer', async () => {
  const store = await createTestStore();
  await addCustomer(store, { name: 'Ada Tools' });
  const app = await renderApp({ store, path: '/customers/new' });
  await waitForCatalog();
  await app.setConnected(false);
  await saveNewCustomer('Birch & Stone');
  await waitFor(() => expect(app.getPathname()).toMatch(/^\/unsent\//));

  await app.navigateTo('/pick-customer?excludePending=true');

  await screen.findByText('Ada Tools');
  expect(screen.queryByText('Birch & Stone')).toBeNull();
});

test.each([500, 'holdRequest'] as const)(
  'the catalog is listed when the request meets fault=%s',
  async (fault) => {
    const store = await createTestStore();
    await addCustomer(store, { name: 'Ada Tools' });
    const proxy = await startFaultProxy(store);
    proxy.setFault('GET /api/customers', fault);
    const app = await renderApp({ store: proxy.store, path: '/locations' });
    await waitForCatalog();

    await app.navigateTo('/pick-customer');

    expect(await screen.findByText('Ada Tools')).toBeVisible();
    expect(screen.queryByText(/took too long/)).toBeNull();
  },
);
