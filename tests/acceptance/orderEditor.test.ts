import { screen, waitFor } from '@testing-library/react-native';

import { getOrder, listOrders, updateOrder } from '@/api/generated';
import {
  addCustomer,
  addOrder,
  addProduct,
  buildDocumentInput,
  createTestStore,
  fillField,
  pressControl,
  renderApp,
  type TestStore,
} from '@tests/support';
import { addLocation, addStockedProduct } from '@tests/support/directoryFactories';
import { startFaultProxy } from '@tests/support/faultProxy';
import { queryStoreDatabase } from '@tests/support/storeDatabase';

/** Opens a new order for a new customer, and adds the store's "Claw hammer". */
async function openHammerOrder(store: TestStore, customerFields = {}) {
  const customer = await addCustomer(store, customerFields);
  const app = await renderApp({ store, path: `/orders/new?customerId=${customer.id}` });
  await pressControl(/^Claw hammer/);
  return app;
}

async function readSavedOrder({ client }: TestStore) {
  await screen.findByText('Order saved');
  const { data } = await listOrders({ client });
  return (await getOrder({ client, path: { id: data.items[0]!.id } })).data;
}

async function saveOrder(store: TestStore) {
  await pressControl('Save order');
  return readSavedOrder(store);
}

describe('a new order', () => {
  test('takes five taps from Overview', async () => {
    const store = await createTestStore();
    await addCustomer(store);
    await addProduct(store);
    await renderApp({ store, role: 'staff' });

    for (const name of ['Create', /^New order/, /^Ada Tools/, /^Claw hammer/, 'Save order']) {
      await pressControl(name);
    }

    expect(await screen.findByText('Order SO-1001')).toBeVisible();
  });

  test('is saved with the total that the editor showed', async () => {
    const store = await createTestStore({ taxPercent: 8.875 });
    await addProduct(store);
    await openHammerOrder(store);

    await fillField('Quantity of Claw hammer', '3');
    await fillField('Unit price of Claw hammer', '19.99');
    await pressControl('Add discount and shipping');
    await fillField('Discount', '5');
    await fillField('Shipping', '7.50');

    expect(await screen.findByText('$67.35')).toBeVisible();
    expect(await saveOrder(store)).toMatchObject({ tax: 488, total: 6735 });
  });

  test('has no tax for a tax-exempt customer', async () => {
    const store = await createTestStore();
    await addProduct(store);
    await openHammerOrder(store, { taxExempt: true });

    expect(await saveOrder(store)).toMatchObject({ tax: 0, total: 1000 });
  });

  test.each([
    { label: 'Quantity of Claw hammer', text: '0', message: 'Enter a quantity from 1 to 9,999' },
    {
      label: 'Quantity of Claw hammer',
      text: '10000',
      message: 'Enter a quantity from 1 to 9,999',
    },
    { label: 'Unit price of Claw hammer', text: '', message: 'Enter a price' },
    { label: 'Shipping', text: '1.2.3', message: 'Enter an amount like 12.50' },
    { label: 'Discount', text: '10.01', message: 'Enter a discount no larger than the subtotal' },
  ])('is not saved with "$text" in $label', async ({ label, text, message }) => {
    const store = await createTestStore();
    await addProduct(store);
    await openHammerOrder(store);
    await pressControl('Add discount and shipping');

    await fillField(label, text);
    await pressControl('Save order');

    expect(await screen.findByText(message)).toBeVisible();
  });

  test('needs a customer and a line', async () => {
    const app = await renderApp({ store: await createTestStore(), path: '/orders/new' });
    await screen.findByText('No customers yet');
    await app.navigateBack();

    await pressControl('Save order');

    expect(await screen.findByText('Choose a customer')).toBeVisible();
    expect(screen.getByText('Add at least one product')).toBeVisible();
  });

  test('increments the quantity when a product is chosen again', async () => {
    const store = await createTestStore();
    await addProduct(store);
    await openHammerOrder(store);

    await pressControl('Add products');
    await pressControl(/^Claw hammer/);

    expect((await saveOrder(store)).lines).toMatchObject([{ quantity: 2 }]);
  });

  test('warns of low stock and still saves', async () => {
    const store = await createTestStore();
    await addStockedProduct(store, 6);
    await openHammerOrder(store);

    await fillField('Quantity of Claw hammer', '10');

    expect(await screen.findByText('only 6 available')).toBeVisible();
    expect((await saveOrder(store)).itemCount).toBe(10);
  });

  test('checks and reserves stock at the chosen location', async () => {
    const store = await createTestStore();
    await addStockedProduct(store, 6);
    await addLocation(store, { name: 'Depot' });
    await openHammerOrder(store);

    await pressControl(/^Ship from/);
    await pressControl('Depot');

    expect(await screen.findByText('out of stock')).toBeVisible();
    expect((await saveOrder(store)).locationName).toBe('Depot');
  });

  test("can replace one of the customer's addresses", async () => {
    const store = await createTestStore();
    await addProduct(store);
    await openHammerOrder(store, {
      billingAddress: '12 Foundry Lane',
      shippingAddress: '12 Foundry Lane',
    });

    await pressControl('Ship to, 12 Foundry Lane');
    await fillField('Address', 'Dock 4');
    await pressControl('Use address');

    expect(await saveOrder(store)).toMatchObject({
      billingAddress: '12 Foundry Lane',
      shippingAddress: 'Dock 4',
    });
  });

  test('asks to confirm the new total after the tax rate changed', async () => {
    const store = await createTestStore({ taxPercent: 10 });
    await addProduct(store);
    // A refetch of the store would bring the new rate into the editor before the save.
    const proxy = await startFaultProxy(store);
    proxy.setFault('GET /api/me', 500);
    await openHammerOrder(proxy.store);
    await fillField('Quantity of Claw hammer', '2');
    await queryStoreDatabase(store, 'update stores set tax_rate_ppm = 250000 where id = $1');

    await pressControl('Save order');
    await pressControl('Confirm $25.00');

    expect(await readSavedOrder(store)).toMatchObject({ number: 'SO-1001', total: 2500 });
  });

  test('can be edited while it waits for a connection', async () => {
    const store = await createTestStore();
    await addProduct(store);
    const app = await openHammerOrder(store);
    await app.setConnected(false);
    await pressControl('Save order');

    await pressControl(/^Edit/);
    await fillField('Quantity of Claw hammer', '4');
    await pressControl('Save order');
    await screen.findByText(/^4.×.\$10\.00/);
    await app.setConnected(true);

    await waitFor(async () => {
      expect((await listOrders({ client: store.client })).data.items).toMatchObject([
        { itemCount: 4 },
      ]);
    });
  });
});

describe('a reorder', () => {
  test('keeps the earlier price and shows the list price beside it', async () => {
    const store = await createTestStore();
    const product = await addProduct(store, { price: 1000 });
    const lines = [{ productId: product.id, quantity: 5, unitPrice: 800 }];
    const order = await addOrder(store, { lines, discountAmount: 100 });

    await renderApp({ store, path: `/orders/new?reorderId=${order.id}` });

    expect(await screen.findByText(/list price \$10\.00/)).toBeVisible();
    expect(await saveOrder(store)).toMatchObject({ number: 'SO-1002', lines, discountAmount: 0 });
  });
});

describe('an edit', () => {
  test('removes a line and keeps the values of the next one', async () => {
    const store = await createTestStore();
    const hammerLine = { productId: (await addProduct(store)).id, quantity: 2, unitPrice: 1000 };
    const sawLine = {
      productId: (await addProduct(store, { name: 'Saw' })).id,
      quantity: 7,
      unitPrice: 300,
    };
    const order = await addOrder(store, { lines: [hammerLine, sawLine] });
    await renderApp({ store, path: `/orders/${order.id}/edit` });

    await pressControl('Remove Claw hammer');

    expect(await screen.findByText('$23.10')).toBeVisible();
    expect(screen.getByLabelText('Quantity of Saw')).toHaveDisplayValue('7');
    expect((await saveOrder(store)).lines).toMatchObject([sawLine]);
  });

  test("counts the order's own reservation as available", async () => {
    const store = await createTestStore();
    const product = await addStockedProduct(store, 6);
    const order = await addOrder(store, {
      lines: [{ productId: product.id, quantity: 5, unitPrice: 1000 }],
    });

    await renderApp({ store, path: `/orders/${order.id}/edit` });

    expect(await screen.findByText(/ · 6 available$/)).toBeVisible();
  });

  test("takes the new customer's address when the customer changes", async () => {
    const store = await createTestStore();
    const order = await addOrder(store, { shippingAddress: '12 Foundry Lane' });
    await addCustomer(store, { name: 'Birch & Stone', shippingAddress: '410 Alder Court' });
    await renderApp({ store, path: `/orders/${order.id}/edit` });

    await pressControl(/^Change customer/);
    await pressControl(/^Birch & Stone/);

    expect((await saveOrder(store)).shippingAddress).toBe('410 Alder Court');
  });

  test("asks before it replaces someone else's edit", async () => {
    const store = await createTestStore();
    const input = await buildDocumentInput(store);
    const { id, version } = await addOrder(store, input);
    await renderApp({ store, path: `/orders/${id}/edit` });
    await fillField('Quantity of Claw hammer', '3');
    await updateOrder({
      client: store.getClient('staff'),
      path: { id },
      body: { ...input, version, notes: 'Rush' },
    });

    await pressControl('Save order');
    await pressControl('Save mine');

    expect(await readSavedOrder(store)).toMatchObject({ itemCount: 3, version: 3 });
  });
});
