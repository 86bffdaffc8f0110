import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { changeOrderStatus, createOrder, createProduct } from '../../../tests/support/factories.ts';
import { createTestStore, database, type TestStore } from '../../../tests/support/test-store.ts';
import { inventoryLevels } from '../inventory/tables.ts';
import { chooseLocation, lockLocations } from '../locations/lock-locations.ts';

async function trackStock(store: TestStore, productId: string, onHand: number) {
  const location = chooseLocation(await lockLocations(store.getContext()));
  await database
    .insert(inventoryLevels)
    .values({ storeId: store.id, productId, locationId: location.id, onHand });
}

async function orderFromStock(
  store: TestStore,
  { onHand, quantities }: { onHand: number; quantities: number[] },
) {
  const product = await createProduct(store);
  await trackStock(store, product.id, onHand);
  return createOrder(store, {
    lines: quantities.map((quantity) => ({ productId: product.id, quantity, unitPrice: 100 })),
  });
}

function listLevels(store: TestStore) {
  const { onHand, reserved, storeId } = inventoryLevels;
  return database.select({ onHand, reserved }).from(inventoryLevels).where(eq(storeId, store.id));
}

describe("an order's stock", () => {
  it('is reserved for every line of a product', async () => {
    const store = await createTestStore();

    await orderFromStock(store, { onHand: 20, quantities: [3, 4] });

    expect(await listLevels(store)).toEqual([{ onHand: 20, reserved: 7 }]);
  });

  it('can be oversold', async () => {
    const store = await createTestStore();

    await orderFromStock(store, { onHand: 2, quantities: [5] });

    expect(await listLevels(store)).toEqual([{ onHand: 2, reserved: 5 }]);
  });

  it.each([
    [['on_hold'], { onHand: 20, reserved: 3 }],
    [['completed'], { onHand: 17, reserved: 0 }],
    [['completed', 'processing'], { onHand: 20, reserved: 3 }],
    [['cancelled'], { onHand: 20, reserved: 0 }],
  ])('after the statuses %j is %j', async (statuses, expectedLevel) => {
    const store = await createTestStore();
    const order = await orderFromStock(store, { onHand: 20, quantities: [3] });

    for (const status of statuses) await changeOrderStatus(store, order, status);

    expect(await listLevels(store)).toEqual([expectedLevel]);
  });

  it('follows an edit of the quantity', async () => {
    const store = await createTestStore();
    const { id, version, customerId, lines } = await orderFromStock(store, {
      onHand: 20,
      quantities: [3],
    });

    await store.staff
      .put(`/api/orders/${id}`)
      .send({ version, customerId, lines: [{ ...lines[0], quantity: 1 }] });

    expect(await listLevels(store)).toEqual([{ onHand: 20, reserved: 1 }]);
  });

  it('stays untracked for a product without inventory rows', async () => {
    const store = await createTestStore();

    await changeOrderStatus(store, await createOrder(store), 'completed');

    expect(await listLevels(store)).toEqual([]);
  });

  it('is not released by a line that reserved none', async () => {
    const store = await createTestStore();
    const order = await createOrder(store);
    await trackStock(store, order.lines[0].productId, 20);

    await changeOrderStatus(store, order, 'cancelled');

    expect(await listLevels(store)).toEqual([{ onHand: 20, reserved: 0 }]);
  });
});
