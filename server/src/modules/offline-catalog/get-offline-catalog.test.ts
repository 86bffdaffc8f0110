import { expect, it } from 'vitest';
import {
  createCompany,
  createLocation,
  getMainLocation,
  insertCustomers,
  insertProducts,
} from '../../../tests/support/directory-factories.ts';
import {
  createCustomer,
  createOrder,
  createProduct,
  readBody,
} from '../../../tests/support/factories.ts';
import { createTestStore, type TestStore } from '../../../tests/support/test-store.ts';

function getCatalog({ staff }: TestStore) {
  return readBody(staff.get('/api/offline-catalog'));
}

it('returns the fields that the pickers and the editor need', async () => {
  const store = await createTestStore();
  const company = await createCompany(store);
  const customer = await createCustomer(store, {
    email: 'ada@example.com',
    companyId: company.id,
    taxExempt: true,
  });
  const product = await createProduct(store, { sku: 'DRL-18V' });

  expect(await getCatalog(store)).toEqual({
    customers: [
      {
        id: customer.id,
        name: 'Ada Tools',
        email: 'ada@example.com',
        phone: null,
        companyName: 'Ada Group',
        taxExempt: true,
      },
    ],
    products: [
      { id: product.id, sku: 'DRL-18V', name: 'Cordless drill', price: 1000, available: null },
    ],
  });
});

it('sums the available stock over all locations', async () => {
  const store = await createTestStore();
  const locations = [await getMainLocation(store), await createLocation(store)];
  const openingStock = locations.map(({ id }) => ({ locationId: id, onHand: 10 }));
  const product = await createProduct(store, { openingStock });
  await createOrder(store, { lines: [{ productId: product.id, quantity: 6, unitPrice: 100 }] });

  expect((await getCatalog(store)).products).toMatchObject([{ available: 14 }]);
});

it("puts the latest order's customer and product first", async () => {
  const store = await createTestStore({ now: '2026-10-01T12:00:00Z' });
  const [customer, product] = await Promise.all([createCustomer(store), createProduct(store)]);
  store.setNow('2026-10-02T12:00:00Z');
  await Promise.all([createCustomer(store), createProduct(store)]);
  store.setNow('2026-10-03T12:00:00Z');
  await createOrder(store, {
    customerId: customer.id,
    lines: [{ productId: product.id, quantity: 1, unitPrice: 100 }],
  });

  const catalog = await getCatalog(store);

  expect([catalog.customers[0].id, catalog.products[0].id]).toEqual([customer.id, product.id]);
});

it('keeps the 2,000 most recently used of each', async () => {
  const store = await createTestStore();
  const rows = Array.from({ length: 2001 }, (_, index) => ({
    name: `Item ${index}`,
    lastUsedAt: new Date(index * 1000),
  }));
  await insertCustomers(store, rows);
  await insertProducts(store, rows);

  const catalog = await getCatalog(store);

  for (const items of [catalog.customers, catalog.products]) {
    expect([items.length, items[0].name, items.at(-1).name]).toEqual([2000, 'Item 2000', 'Item 1']);
  }
});

it("omits guests, inactive products and other stores' records", async () => {
  const store = await createTestStore();
  await insertCustomers(store, [{ name: 'Guest', isGuest: true }]);
  await createProduct(store, { active: false });
  await createOrder(await createTestStore());

  expect(await getCatalog(store)).toEqual({ customers: [], products: [] });
});
