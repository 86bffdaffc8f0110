import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createLocation,
  createStockedProduct,
  getMainLocation,
  getProduct,
  listNames,
  listPages,
} from '../../../tests/support/directory-factories.ts';
import { createOrder, createProduct } from '../../../tests/support/factories.ts';
import { createTestStore, type TestStore } from '../../../tests/support/test-store.ts';
import { countLowStockProducts } from './count-low-stock-products.ts';

const PATH = '/api/products';

function orderProduct(store: TestStore, product: { id: string }, quantity: number) {
  return createOrder(store, { lines: [{ productId: product.id, quantity, unitPrice: 500 }] });
}

function buildProductInput(fields = {}) {
  return { id: randomUUID(), sku: 'DRL', name: 'Drill', price: 100, ...fields };
}

describe('POST /api/products', () => {
  it('creates an untracked product when there is no opening stock', async () => {
    const store = await createTestStore();

    expect(await createProduct(store)).toMatchObject({
      active: true,
      available: null,
      stock: [],
      isLowStock: false,
    });
  });

  it('sets the opening stock of each location', async () => {
    const store = await createTestStore();
    const openingStock = [
      { locationId: (await createLocation(store, { name: 'Depot' })).id, onHand: 4 },
      { locationId: (await getMainLocation(store)).id, onHand: 20 },
    ];

    expect(await createProduct(store, { openingStock })).toMatchObject({
      available: 24,
      stock: [
        { locationName: 'Main location', onHand: 20 },
        { locationName: 'Depot', onHand: 4 },
      ],
    });
  });

  it('updates the product whose SKU differs only in case', async () => {
    const store = await createTestStore();
    const { id } = await createStockedProduct(store, 20, { sku: 'DRL-18V' });

    const product = await createProduct(store, {
      sku: 'drl-18v',
      name: 'Hammer drill',
      price: 2500,
    });

    expect(product).toMatchObject({
      id,
      sku: 'DRL-18V',
      name: 'Hammer drill',
      price: 2500,
      available: 20,
    });
  });

  it('keeps reservations when it replaces the stock of an existing SKU', async () => {
    const store = await createTestStore();
    await orderProduct(store, await createStockedProduct(store, 20, { sku: 'DRL' }), 3);

    const product = await createStockedProduct(store, 50, { sku: 'DRL' });

    expect(product.stock).toMatchObject([{ onHand: 50, reserved: 3, available: 47 }]);
  });

  it('notifies of stock that a count lowers to the threshold, but not of stock that starts low', async () => {
    const store = await createTestStore();
    await createStockedProduct(store, 1, { sku: 'NEW' });
    const { id: productId } = await createStockedProduct(store, 20, { sku: 'DRL' });

    await createStockedProduct(store, 5, { sku: 'DRL' });

    expect((await listPages(store, '/api/notifications')).flat()).toMatchObject([
      { content: { type: 'low_stock', productId } },
    ]);
  });

  it("creates nothing when the stock names another store's location", async () => {
    const store = await createTestStore();
    const location = await getMainLocation(await createTestStore());

    const response = await store.owner
      .post(PATH)
      .send(buildProductInput({ openingStock: [{ locationId: location.id, onHand: 1 }] }));

    expect(response.status).toBe(404);
    expect(await listNames(store, PATH)).toEqual([]);
  });

  it.each([[[-1]], [[1.5]], [[1, 2]]])(
    'rejects the quantities %j for one location',
    async (quantities) => {
      const store = await createTestStore();
      const { id: locationId } = await getMainLocation(store);
      const openingStock = quantities.map((onHand) => ({ locationId, onHand }));

      expect((await store.owner.post(PATH).send(buildProductInput({ openingStock }))).status).toBe(
        400,
      );
    },
  );

  it.each(['staff', 'finance'] as const)('is forbidden to %s', async (role) => {
    const store = await createTestStore();

    expect((await store[role].post(PATH).send(buildProductInput())).status).toBe(403);
  });
});

describe('GET /api/products', () => {
  it('lists and counts the active products at or below the threshold as low in stock', async () => {
    const store = await createTestStore();
    await createStockedProduct(store, 5, { name: 'At threshold' });
    await createStockedProduct(store, 6, { name: 'Above threshold' });
    await createStockedProduct(store, 0, { name: 'Inactive', active: false });
    await createProduct(store, { name: 'Untracked' });
    await orderProduct(store, await createStockedProduct(store, 9, { name: 'Reserved' }), 4);

    expect(await listNames(store, PATH, { filter: 'low_stock' })).toEqual([
      'At threshold',
      'Reserved',
    ]);
    expect(await countLowStockProducts(store.getContext())).toBe(2);
  });

  it.each([
    [undefined, ['Current', 'Discontinued']],
    ['active', ['Current']],
    ['inactive', ['Discontinued']],
  ])('with filter=%s lists %j', async (filter, expectedNames) => {
    const store = await createTestStore();
    await createProduct(store, { name: 'Current' });
    await createProduct(store, { name: 'Discontinued', active: false });

    expect(await listNames(store, PATH, { filter })).toEqual(expectedNames);
  });

  it('looks up a whole SKU, ignoring case', async () => {
    const store = await createTestStore();
    await createProduct(store, { sku: 'DRL-18', name: 'Exact' });
    await createProduct(store, { sku: 'DRL-18V', name: 'Longer' });

    expect(await listNames(store, PATH, { sku: 'drl-18' })).toEqual(['Exact']);
  });
});

describe('GET /api/products/:id', () => {
  it('returns the stock and the sales of all time', async () => {
    const store = await createTestStore();
    const product = await createStockedProduct(store, 2);
    await orderProduct(store, product, 3);

    expect(await getProduct(store, product)).toMatchObject({
      stock: [{ onHand: 2, reserved: 3, available: -1 }],
      unitsSold: 3,
      revenue: 1500,
    });
  });

  it("answers 404 for another store's product", async () => {
    const { owner } = await createTestStore();
    const product = await createProduct(await createTestStore());

    expect((await owner.get(`${PATH}/${product.id}`)).status).toBe(404);
  });
});
