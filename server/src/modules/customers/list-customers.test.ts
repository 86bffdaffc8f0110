import { expect, it } from 'vitest';
import {
  createCompany,
  insertCustomers,
  listNames,
  listPages,
} from '../../../tests/support/directory-factories.ts';
import { createCustomer, createOrder } from '../../../tests/support/factories.ts';
import { createTestStore } from '../../../tests/support/test-store.ts';

const PATH = '/api/customers';

it('sorts by name, ignoring case and accents', async () => {
  const store = await createTestStore();
  await insertCustomers(store, [{ name: 'Zed' }, { name: 'Émile' }, { name: 'ada' }]);

  expect(await listNames(store, PATH)).toEqual(['ada', 'Émile', 'Zed']);
});

it("puts the latest order's customer first with sort=recent", async () => {
  const store = await createTestStore({ now: '2026-10-01T15:00:00Z' });
  const customer = await createCustomer(store, { name: 'Zed' });
  store.setNow('2026-10-02T15:00:00Z');
  await createCustomer(store, { name: 'Ada' });
  store.setNow('2026-10-03T15:00:00Z');
  await createOrder(store, { customerId: customer.id });

  expect(await listNames(store, PATH, { sort: 'recent' })).toEqual(['Zed', 'Ada']);
});

it.each([{ sort: 'name' }, { sort: 'recent' }, { query: 'ada' }, { query: 'tools' }])(
  'pages 65 equal customers without repeats for %j',
  async (query) => {
    const store = await createTestStore();
    await insertCustomers(
      store,
      Array.from({ length: 65 }, () => ({ name: 'Ada Tools' })),
    );

    const pages = await listPages(store, PATH, query);

    expect(pages.map((page) => page.length)).toEqual([30, 30, 5]);
    expect(new Set(pages.flat().map((customer) => customer.id)).size).toBe(65);
  },
);

it('lists matches by name prefix, e-mail prefix, other words and company, each once', async () => {
  const store = await createTestStore();
  const { id: companyId } = await createCompany(store, { name: 'United Mill' });
  const rows = [
    { name: 'Miller', email: 'mill@example.com', companyId },
    { name: 'Zed Mill', email: 'mill@example.com' },
    { name: 'Old Mill', companyId },
    { name: 'Ada', companyId },
  ].flatMap((row) => Array.from({ length: 20 }, () => row));
  await insertCustomers(store, [...rows, { name: 'Other' }]);

  expect(await listNames(store, PATH, { query: 'mill' })).toEqual(rows.map((row) => row.name));
});

it('filters by company', async () => {
  const store = await createTestStore();
  const { id: companyId } = await createCompany(store);
  await insertCustomers(store, [{ name: 'Ada', companyId }, { name: 'Zed' }]);

  expect(await listNames(store, PATH, { companyId })).toEqual(['Ada']);
});

it("omits guests and other stores' customers", async () => {
  const store = await createTestStore();
  await insertCustomers(store, [{ name: 'Guest', isGuest: true }]);
  await createCustomer(await createTestStore());

  expect(await listNames(store, PATH)).toEqual([]);
});

it('finds nothing for a query without words', async () => {
  const store = await createTestStore();
  await createCustomer(store);

  expect(await listNames(store, PATH, { query: '#' })).toEqual([]);
});

it.each(['abc', '0.abc', '7.abc'])('rejects the cursor %j', async (cursor) => {
  const { staff } = await createTestStore();

  expect((await staff.get(PATH).query({ cursor })).status).toBe(400);
});
