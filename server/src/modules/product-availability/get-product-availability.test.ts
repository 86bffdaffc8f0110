import { describe, expect, it } from 'vitest';
import {
  createLocation,
  createStockedProduct,
} from '../../../tests/support/directory-factories.ts';
import { createOrder, createProduct, readBody } from '../../../tests/support/factories.ts';
import { createTestStore, type TestStore } from '../../../tests/support/test-store.ts';

async function getAvailability({ staff }: TestStore, product: { id: string }, locationId?: string) {
  const body = { productIds: [product.id], locationId };
  return (await readBody(staff.post('/api/product-availability').send(body))).items;
}

describe('POST /api/product-availability', () => {
  it('subtracts reserved stock', async () => {
    const store = await createTestStore();
    const product = await createStockedProduct(store, 10, { price: 700 });
    await createOrder(store, { lines: [{ productId: product.id, quantity: 4, unitPrice: 500 }] });

    expect(await getAvailability(store, product)).toEqual([
      { id: product.id, price: 700, active: true, available: 6 },
    ]);
  });

  it('reports 0 at a location that does not hold a tracked product', async () => {
    const store = await createTestStore();
    const product = await createStockedProduct(store, 10);
    const depot = await createLocation(store);

    expect(await getAvailability(store, product, depot.id)).toMatchObject([{ available: 0 }]);
  });

  it('reports null for an untracked product', async () => {
    const store = await createTestStore();

    expect(await getAvailability(store, await createProduct(store))).toMatchObject([
      { available: null },
    ]);
  });

  it("leaves out another store's product", async () => {
    const product = await createProduct(await createTestStore());

    expect(await getAvailability(await createTestStore(), product)).toEqual([]);
  });
});
