import { screen, waitFor } from '@testing-library/react-native';

import { listProducts, updateLocation } from '@/api/generated';
import {
  addProduct,
  createTestStore,
  fillField,
  pressControl,
  renderApp,
  type TestStore,
} from '@tests/support';
import { addLocation, addStockedProduct } from '@tests/support/directoryFactories';
import { waitForCatalog } from '@tests/support/waitForCatalog';

async function listStoredProducts({ client }: TestStore) {
  return (await listProducts({ client })).data.items;
}

async function fillProductForm(sku: string) {
  await fillField('Name', 'Hammer drill');
  await fillField('SKU', sku);
  await fillField('Price', '19.99');
}

describe('products', () => {
  test('a row shows the SKU, the price and the stock per location', async () => {
    const store = await createTestStore();
    const depot = await addLocation(store, { name: 'Depot' });
    await addStockedProduct(store, 20, { sku: 'HAM-1' });
    await addProduct(store, { sku: 'HAM-1', openingStock: [{ locationId: depot.id, onHand: 4 }] });
    await renderApp({ store, role: 'staff', path: '/products' });

    expect(await screen.findByText('Main location 20 · Depot 4')).toBeVisible();
    expect(screen.getByText('HAM-1 · 24 available')).toBeVisible();
    expect(screen.getByText('$10.00')).toBeVisible();
  });

  test('the Low stock filter lists only products that are low', async () => {
    const store = await createTestStore();
    await addStockedProduct(store, 2, { name: 'Sander' });
    await addStockedProduct(store, 50, { name: 'Screws' });
    await renderApp({ store, path: '/products' });
    await screen.findByText('Screws');

    await pressControl('Low stock');

    await waitFor(() => expect(screen.queryByText('Screws')).toBeNull());
    expect(await screen.findByText('Sander')).toBeVisible();
  });

  test('offline, a product is found in the catalog and shows its available stock', async () => {
    const store = await createTestStore();
    await addStockedProduct(store, 20, { name: 'Sander', sku: 'SND-1' });
    const app = await renderApp({ store, path: '/locations' });
    await waitForCatalog();
    await app.setConnected(false);

    await app.navigateTo('/products?query=snd');
    await pressControl(/^Sander/);

    expect(await screen.findByText('20 available')).toBeVisible();
  });

  test('the owner adds a product with opening stock at one of two locations', async () => {
    const store = await createTestStore();
    await addLocation(store, { name: 'Depot' });
    await renderApp({ store, path: '/products' });

    await pressControl('Add product');
    await fillProductForm('DRL-1');
    await fillField('Depot', '12');
    await pressControl('Save product');

    expect(await screen.findByText('SKU DRL-1')).toBeVisible();
    expect(await listStoredProducts(store)).toMatchObject([
      { price: 1999, stock: [{ locationName: 'Depot', onHand: 12 }] },
    ]);
  });

  test('an existing SKU is updated only after a confirmation', async () => {
    const store = await createTestStore();
    const { id } = await addStockedProduct(store, 20, { sku: 'DRL-1', name: 'Drill' });
    await renderApp({ store, path: '/products/new' });
    await fillProductForm('drl-1');

    await pressControl('Save product');
    await screen.findByText('Update DRL-1?');
    expect(await listStoredProducts(store)).toMatchObject([{ name: 'Drill' }]);
    await pressControl('Update product');

    await screen.findByText('Product updated');
    expect(await listStoredProducts(store)).toMatchObject([
      { id, name: 'Hammer drill', available: 20 },
    ]);
  });

  test('an empty form names every missing field', async () => {
    await renderApp({ store: await createTestStore(), path: '/products/new' });

    await pressControl('Save product');

    expect(await screen.findByText('Enter a name')).toBeVisible();
    expect(screen.getByText('Enter a SKU')).toBeVisible();
    expect(screen.getByText('Enter a price')).toBeVisible();
  });
});

describe('locations', () => {
  test('an added location appears in the list', async () => {
    await renderApp({ store: await createTestStore(), path: '/locations' });

    await pressControl('Add location');
    await fillField('Name', 'Depot');
    await fillField('Address (optional)', '4 Dock Road\nSalem');
    await pressControl('Save location');

    expect(await screen.findByRole('button', { name: 'Depot, 4 Dock Road, Salem' })).toBeVisible();
  });

  test('a renamed location shows its new name', async () => {
    await renderApp({ store: await createTestStore(), path: '/locations' });
    await pressControl(/^Main location/);

    await pressControl('Edit location');
    await fillField('Name', 'Warehouse');
    await pressControl('Save location');

    expect(await screen.findByRole('heading', { name: 'Warehouse' })).toBeVisible();
  });

  test("the editor takes over another user's change to a field that was not edited", async () => {
    const store = await createTestStore();
    const { id, name } = await addLocation(store);
    await renderApp({ store, path: `/locations/${id}/edit` });
    await fillField('Name', 'Warehouse');

    const body = { name, addressText: '4 Dock Road' };
    await updateLocation({ client: store.client, path: { id }, body });

    expect(await screen.findByDisplayValue('4 Dock Road')).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Warehouse');
  });

  test('deactivating a location moves its stock to the chosen one', async () => {
    const store = await createTestStore();
    await addStockedProduct(store, 20);
    await addLocation(store, { name: 'Depot' });
    await addLocation(store, { name: 'Van' });
    await renderApp({ store, path: '/locations' });
    await pressControl(/^Main location/);

    await pressControl('Deactivate');
    await pressControl('Van');
    await pressControl('Move and deactivate');

    expect(await screen.findByText('Location deactivated')).toBeOnTheScreen();
    expect(await listStoredProducts(store)).toMatchObject([
      { stock: [{ locationName: 'Van', onHand: 20 }] },
    ]);
  });

  test('a deactivated location can be reactivated', async () => {
    const store = await createTestStore();
    const { id } = await addLocation(store);
    await renderApp({ store, path: `/locations/${id}` });
    await pressControl('Deactivate');
    await pressControl('Deactivate location');

    await pressControl('Reactivate');

    expect(await screen.findByRole('button', { name: 'Deactivate' })).toBeVisible();
  });

  test('the only active location cannot be deactivated', async () => {
    await renderApp({ store: await createTestStore(), path: '/locations' });

    await pressControl(/^Main location/);

    expect(await screen.findByText('Your only active location stays active.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Deactivate' })).toBeDisabled();
  });

  test('staff see a location without its actions', async () => {
    await renderApp({ store: await createTestStore(), role: 'staff', path: '/locations' });

    await pressControl(/^Main location/);

    await screen.findByText('No stock here');
    expect(screen.queryByRole('button', { name: 'Edit location' })).toBeNull();
  });
});

test.each(['/products/new', '/locations/new'])('staff cannot open %s', async (path) => {
  await renderApp({ store: await createTestStore(), role: 'staff', path });

  expect(await screen.findByText("Your role can't do this")).toBeVisible();
});
