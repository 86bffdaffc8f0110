import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createLocation,
  createStockedProduct,
  getMainLocation,
  getProduct,
} from '../../../tests/support/directory-factories.ts';
import {
  buildDocumentInput,
  changeOrderStatus,
  createOrder,
  getOrder,
  readBody,
} from '../../../tests/support/factories.ts';
import { createTestStore, type TestStore } from '../../../tests/support/test-store.ts';

function deactivateLocation(
  { owner }: TestStore,
  location: { id: string },
  target?: { id: string },
) {
  return owner
    .post(`/api/locations/${location.id}/deactivate`)
    .send({ targetLocationId: target?.id });
}

async function createStoreWithDepot() {
  const store = await createTestStore();
  return {
    store,
    main: await getMainLocation(store),
    depot: await createLocation(store, { name: 'Depot' }),
  };
}

function buildLines(product: { id: string }, quantity: number) {
  return [{ productId: product.id, quantity, unitPrice: 100 }];
}

it('lists locations to staff, with the first active one as the default', async () => {
  const { store, main } = await createStoreWithDepot();
  await readBody(deactivateLocation(store, main));

  expect((await readBody(store.staff.get('/api/locations'))).items).toMatchObject([
    { name: 'Main location', active: false, isDefault: false },
    { name: 'Depot', active: true, isDefault: true },
  ]);
});

it('edits the name and the address', async () => {
  const { store, depot } = await createStoreWithDepot();
  const update = { name: 'North depot', addressText: '4 Dock Road' };

  expect(await readBody(store.owner.put(`/api/locations/${depot.id}`).send(update))).toMatchObject(
    update,
  );
});

it('accepts orders at a reactivated location', async () => {
  const { store, depot } = await createStoreWithDepot();
  await readBody(deactivateLocation(store, depot));

  await readBody(store.owner.post(`/api/locations/${depot.id}/reactivate`));

  expect((await createOrder(store, { locationId: depot.id })).locationName).toBe('Depot');
});

it.each(['staff', 'finance'] as const)('forbids every change to %s', async (role) => {
  const { store, depot } = await createStoreWithDepot();

  const responses = await Promise.all([
    store[role].post('/api/locations').send({ id: randomUUID(), name: 'Van' }),
    store[role].put(`/api/locations/${depot.id}`).send({ name: 'Van' }),
    store[role].post(`/api/locations/${depot.id}/deactivate`),
    store[role].post(`/api/locations/${depot.id}/reactivate`),
  ]);

  expect(responses.map((response) => response.status)).toEqual([403, 403, 403, 403]);
});

it("answers 404 for another store's location", async () => {
  const { store, main } = await createStoreWithDepot();
  const { depot: foreignLocation } = await createStoreWithDepot();

  const responses = await Promise.all([
    store.owner.get(`/api/locations/${foreignLocation.id}`),
    store.owner.put(`/api/locations/${foreignLocation.id}`).send({ name: 'Van' }),
    deactivateLocation(store, foreignLocation),
    deactivateLocation(store, main, foreignLocation),
  ]);

  expect(responses.map((response) => response.status)).toEqual([404, 404, 404, 404]);
});

describe('deactivation', () => {
  it('keeps one location active when two are deactivated simultaneously', async () => {
    const { store, main, depot } = await createStoreWithDepot();

    const responses = await Promise.all([
      deactivateLocation(store, main),
      deactivateLocation(store, depot),
    ]);

    expect(responses.map((response) => response.body.code).sort()).toEqual([
      'last_active_location',
      undefined,
    ]);
  });

  it('requires a target for a location with stock', async () => {
    const { store, main } = await createStoreWithDepot();
    await createStockedProduct(store, 1);

    expect((await deactivateLocation(store, main)).body.code).toBe('location_in_use');
  });

  it('requires a target for a location with an open order', async () => {
    const { store, main } = await createStoreWithDepot();
    await createOrder(store);

    expect((await deactivateLocation(store, main)).body.code).toBe('location_in_use');
  });

  it('rejects an inactive target', async () => {
    const { store, main, depot } = await createStoreWithDepot();
    await createLocation(store);
    await readBody(deactivateLocation(store, depot));

    expect((await deactivateLocation(store, main, depot)).body.code).toBe('location_inactive');
  });

  it('rejects the location itself as the target', async () => {
    const { store, main } = await createStoreWithDepot();

    expect((await deactivateLocation(store, main, main)).status).toBe(400);
  });

  it("adds the stock and its reservations to the target's once, however often it is repeated", async () => {
    const { store, main, depot } = await createStoreWithDepot();
    const product = await createStockedProduct(store, 20, { sku: 'DRL' });
    await createStockedProduct(store, 5, { sku: 'DRL', locationId: depot.id });
    await createOrder(store, { lines: buildLines(product, 3) });

    await Promise.all([1, 2].map(() => readBody(deactivateLocation(store, main, depot))));

    expect((await getProduct(store, product)).stock).toMatchObject([
      { locationId: depot.id, onHand: 25, reserved: 3 },
    ]);
  });

  it('moves open orders, with a history entry, and leaves completed ones', async () => {
    const { store, main, depot } = await createStoreWithDepot();
    const openOrder = await createOrder(store);
    const completedOrder = await changeOrderStatus(store, await createOrder(store), 'completed');

    await readBody(deactivateLocation(store, main, depot));

    expect(await getOrder(store, openOrder)).toMatchObject({
      locationId: depot.id,
      history: [
        { text: 'Moved from Main location to Depot', authorName: store.owner.user.name },
        { type: 'created' },
      ],
    });
    expect((await getOrder(store, completedOrder)).locationId).toBe(main.id);
  });

  it('keeps a sold-out product tracked', async () => {
    const { store, main } = await createStoreWithDepot();
    const product = await createStockedProduct(store, 0);

    await readBody(deactivateLocation(store, main));

    expect((await getProduct(store, product)).available).toBe(0);
  });

  it('restores the stock of a reopened order at an active location', async () => {
    const { store, main, depot } = await createStoreWithDepot();
    const product = await createStockedProduct(store, 20);
    const order = await createOrder(store, { lines: buildLines(product, 3) });
    await changeOrderStatus(store, order, 'completed');
    await readBody(deactivateLocation(store, main, depot));

    await changeOrderStatus(store, order, 'processing');

    expect((await getProduct(store, product)).stock).toMatchObject([
      { locationId: depot.id, onHand: 20, reserved: 3 },
    ]);
  });

  it('moves the reservations of orders that are created at the same time', async () => {
    const { store, main, depot } = await createStoreWithDepot();
    const product = await createStockedProduct(store, 100);
    const input = await buildDocumentInput(store, { lines: buildLines(product, 1) });
    const createOrders = () =>
      [1, 2, 3, 4].map(() => createOrder(store, { ...input, id: randomUUID() }));

    await Promise.all([
      ...createOrders(),
      readBody(deactivateLocation(store, main, depot)),
      ...createOrders(),
    ]);

    expect((await getProduct(store, product)).stock).toMatchObject([
      { locationId: depot.id, onHand: 100, reserved: 8 },
    ]);
  });
});
