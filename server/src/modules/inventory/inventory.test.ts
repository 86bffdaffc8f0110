import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createLocation,
  createStockedProduct,
  getProduct,
  insertProducts,
  listPages,
} from '../../../tests/support/directory-factories.ts';
import { createProduct } from '../../../tests/support/factories.ts';
import { createTestStore, type TestStore } from '../../../tests/support/test-store.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { setOnHandStock, type StockCount } from './set-on-hand-stock.ts';

function setStock(store: TestStore, counts: StockCount[]) {
  return runInTransaction(store.getContext(), (transaction) => setOnHandStock(transaction, counts));
}

describe('GET /api/inventory', () => {
  it('pages every level once when a page ends within a product', async () => {
    const store = await createTestStore();
    const products = Array.from({ length: 9 }, (_, index) => ({
      id: randomUUID(),
      name: `Item ${index}`,
    }));
    await insertProducts(store, products);
    const locations = await Promise.all([1, 2, 3, 4].map(() => createLocation(store)));
    await setStock(
      store,
      products.flatMap((product) =>
        locations.map((location) => ({
          productId: product.id,
          locationId: location.id,
          onHand: 1,
        })),
      ),
    );

    const pages = await listPages(store, '/api/inventory');

    expect(pages.map((page) => page.length)).toEqual([30, 6]);
    expect(new Set(pages.flat().map((level) => level.productId + level.locationId)).size).toBe(36);
  });

  it.each(['productId', 'locationId'] as const)('filters by %s', async (field) => {
    const store = await createTestStore();
    const { id: locationId } = await createLocation(store);
    const { id: productId } = await createStockedProduct(store, 7, { locationId });
    await createStockedProduct(store, 20);
    const level = { productId, locationId, onHand: 7, reserved: 0, available: 7 };

    expect(await listPages(store, '/api/inventory', { [field]: level[field] })).toMatchObject([
      [level],
    ]);
  });

  it("omits another store's levels", async () => {
    await createStockedProduct(await createTestStore(), 7);

    expect(await listPages(await createTestStore(), '/api/inventory')).toEqual([[]]);
  });
});

describe('setOnHandStock', () => {
  it('applies the later of two counts, at the default location', async () => {
    const store = await createTestStore();
    const product = await createProduct(store);

    await setStock(
      store,
      [10, 25].map((onHand) => ({ productId: product.id, onHand })),
    );

    expect((await getProduct(store, product)).stock).toMatchObject([
      { locationName: 'Main location', onHand: 25 },
    ]);
  });

  it('reports a product once when it becomes low', async () => {
    const store = await createTestStore();
    const { id: productId } = await createStockedProduct(store, 20);

    expect(await setStock(store, [{ productId, onHand: 3 }])).toMatchObject([
      { productId, available: 3 },
    ]);
    expect(await setStock(store, [{ productId, onHand: 2 }])).toEqual([]);
  });
});
