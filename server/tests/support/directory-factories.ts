import { randomUUID } from 'node:crypto';
import { insertRows } from '../../src/db/bulk-writes.ts';
import { deriveCustomerColumns } from '../../src/modules/customers/derive-customer-columns.ts';
import { type Customer, customers } from '../../src/modules/customers/tables.ts';
import { deriveProductColumns } from '../../src/modules/products/derive-product-columns.ts';
import { type Product, products } from '../../src/modules/products/tables.ts';
import { createProduct, readBody } from './factories.ts';
import { database, type TestStore } from './test-store.ts';

type Fields = Record<string, unknown>;

export function createCompany({ owner }: TestStore, fields: Fields = {}) {
  return readBody(
    owner.post('/api/companies').send({ id: randomUUID(), name: 'Ada Group', ...fields }),
  );
}

export function createLocation({ owner }: TestStore, fields: Fields = {}) {
  return readBody(
    owner.post('/api/locations').send({ id: randomUUID(), name: 'Depot', ...fields }),
  );
}

export async function getMainLocation({ owner }: TestStore) {
  return (await readBody(owner.get('/api/locations'))).items[0];
}

/** Creates a product with `onHand` units at `locationId`, by default the store's first location. */
export async function createStockedProduct(
  store: TestStore,
  onHand: number,
  { locationId, ...fields }: Fields = {},
) {
  const level = { locationId: locationId ?? (await getMainLocation(store)).id, onHand };
  return createProduct(store, { openingStock: [level], ...fields });
}

export function getProduct({ owner }: TestStore, product: { id: string }) {
  return readBody(owner.get(`/api/products/${product.id}`));
}

/** Follows every cursor, and returns the items of each page. */
export async function listPages({ staff }: TestStore, path: string, query: Fields = {}) {
  const pages = [];
  let cursor: string | undefined;
  do {
    const page = await readBody(staff.get(path).query({ ...query, cursor }));
    pages.push(page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return pages;
}

export async function listNames(store: TestStore, path: string, query: Fields = {}) {
  return (await listPages(store, path, query)).flat().map((item) => item.name);
}

function buildRow(store: TestStore) {
  const { now } = store.getContext();
  return { storeId: store.id, id: randomUUID(), lastUsedAt: now, createdAt: now };
}

/** Inserts rows directly, for large numbers and for guests, which the API cannot create. */
export function insertCustomers(store: TestStore, rows: (Partial<Customer> & { name: string })[]) {
  return insertRows(
    database,
    customers,
    rows.map((row) => ({
      ...buildRow(store),
      email: null,
      phone: null,
      companyId: null,
      isGuest: false,
      ...row,
      ...deriveCustomerColumns(row, 'US'),
    })),
  );
}

export function insertProducts(store: TestStore, rows: (Partial<Product> & { name: string })[]) {
  return insertRows(
    database,
    products,
    rows
      .map((row) => ({ ...buildRow(store), sku: row.name, price: 100, ...row }))
      .map((row) => ({ ...row, ...deriveProductColumns(row) })),
  );
}
