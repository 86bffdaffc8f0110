import { describe, expect, test } from 'vitest';
import {
  createLocation,
  createStockedProduct,
  getProduct,
  listNames,
} from '../../../tests/support/directory-factories.ts';
import { createOrder, createProduct, readBody } from '../../../tests/support/factories.ts';
import {
  createStorefront,
  listItems,
  listOwnerNotifications,
} from '../../../tests/support/storefront-factories.ts';

const OLD_INSTANT = '2026-01-01T00:00:00Z';

describe('products', () => {
  test('parallel deliveries of one new SKU under different ids create one product', async () => {
    const { store, putProduct } = await createStorefront();

    await Promise.all(
      Array.from({ length: 10 }, (_, externalId) => readBody(putProduct({ externalId }))),
    );

    expect(await listItems(store, 'products')).toHaveLength(1);
  });

  test('a new product can be found by search', async () => {
    const { store, putProduct } = await createStorefront();

    expect((await putProduct()).body.outcome).toBe('created');
    expect(await listNames(store, '/api/products', { query: 'drl' })).toEqual(['Cordless drill']);
  });

  test('an existing SKU is updated and keeps its spelling', async () => {
    const { store, putProduct } = await createStorefront();
    const { id } = await createProduct(store, { sku: 'drl-18v' });

    expect((await putProduct({ price: 5500, active: false })).body).toEqual({
      outcome: 'updated',
      id,
    });
    expect(await getProduct(store, { id })).toMatchObject({
      sku: 'drl-18v',
      price: 5500,
      active: false,
    });
  });

  test('a new SKU for a known external id renames the product', async () => {
    const { store, putProduct } = await createStorefront();
    const { id } = await readBody(putProduct());

    await putProduct({ sku: 'DRL-20V' });

    expect(await listItems(store, 'products')).toMatchObject([{ id, sku: 'DRL-20V' }]);
  });

  test('a product without a SKU gets one from its external id', async () => {
    const { store, putProduct } = await createStorefront();

    await putProduct({ externalId: '4471', sku: '' });

    expect(await listItems(store, 'products')).toMatchObject([{ sku: 'id-4471' }]);
  });

  test('an older or identical delivery changes nothing', async () => {
    const { store, putProduct } = await createStorefront();
    await putProduct();

    expect((await putProduct({ updatedAt: OLD_INSTANT, price: 1 })).body.outcome).toBe('unchanged');
    expect((await putProduct()).body.outcome).toBe('unchanged');
    expect(await listItems(store, 'products')).toMatchObject([{ price: 5000 }]);
  });
});

describe('stock', () => {
  test("a count keeps the reservations of the app's orders", async () => {
    const { store, putStock } = await createStorefront();
    const product = await createStockedProduct(store, 20, { sku: 'DRL-18V' });
    await createOrder(store, { lines: [{ productId: product.id, quantity: 3, unitPrice: 100 }] });

    await putStock({ onHand: 50 });

    expect((await getProduct(store, product)).available).toBe(47);
  });

  test('each location has its own version', async () => {
    const { store, putProduct, putStock } = await createStorefront();
    await createLocation(store, { name: 'Depot' });
    const product = await readBody(putProduct());
    await putStock({ onHand: 10 });

    await putStock({ updatedAt: OLD_INSTANT, locationName: 'depot', onHand: -2 });
    await putStock({ updatedAt: OLD_INSTANT, locationName: 'Main location', onHand: 99 });

    expect((await getProduct(store, product)).stock).toMatchObject([
      { locationName: 'Main location', onHand: 10 },
      { locationName: 'Depot', onHand: -2 },
    ]);
  });

  test('low stock notifies once per crossing, and not for a first count', async () => {
    const { store, putProduct, putStock } = await createStorefront();
    await putProduct();

    for (const onHand of [1, 20, 4, 3]) await readBody(putStock({ onHand }));

    expect(await listOwnerNotifications(store)).toMatchObject([
      { type: 'low_stock', available: 4 },
    ]);
  });

  test.each(['sku', 'locationName'])('an unknown %s answers 404', async (field) => {
    const { putProduct, putStock } = await createStorefront();
    await putProduct();

    const response = await putStock({ [field]: 'Unknown', onHand: 1 });

    expect(response.status).toBe(404);
    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });
});
