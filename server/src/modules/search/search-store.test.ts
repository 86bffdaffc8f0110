import { describe, expect, it } from 'vitest';
import {
  createCompany,
  insertCustomers,
  insertProducts,
} from '../../../tests/support/directory-factories.ts';
import {
  createCustomer,
  createOrder,
  createProduct,
  readBody,
} from '../../../tests/support/factories.ts';
import { createQuote } from '../../../tests/support/quote-factories.ts';
import { createTestStore, type TestStore } from '../../../tests/support/test-store.ts';
import { issueNumbers } from '../sales-documents/document-numbers.ts';

const NO_RESULTS = {
  orders: [],
  quotes: [],
  invoices: [],
  customers: [],
  companies: [],
  products: [],
};

function searchStore({ staff }: TestStore, query: string) {
  return readBody(staff.get('/api/search').query({ query }));
}

describe('customers', () => {
  it.each([
    ['Ada Tools', 'ada'],
    ['Ada Tools', 'ADA'],
    ['Ada Tools', 'a'],
    ['Ada Tools', 't'],
    ['Ada Tools', 'ools'],
    ['Ada Tools', '  tools   ada '],
    ['Łódź', 'lodz'],
    ['Lodz', 'ŁÓDŹ'],
    ['Stal Łódź', 'lodz'],
    ['Große Straße', 'strasse'],
    ['Søren Ærø', 'aero soren'],
    ['İzmir Yapı', 'yapi izmir'],
    ["Liam O'Brien", 'o’brien'],
    ["Liam O'Brien", 'obrien'],
    ['Birch & Stone', 'stone & birch'],
    ['Иван Петров', 'ПЕТРОВ'],
    ['Νίκος Κωστάκης', 'ΚΩΣ'],
    ['Νίκος Κωστάκης', 'ΝΙΚΟΣ'],
    ['محمد الأحمد', 'الاحمد'],
    ['مُحَمَّد', 'محمد'],
    ['北京工具公司', '工具'],
    ['Plumbing 24/7', '24/7'],
  ])('finds %j by %j', async (name, query) => {
    const store = await createTestStore();
    await createCustomer(store, { name, email: 'x@example.com' });
    await createCustomer(store, { name: 'Zed', email: 'zed@example.com' });

    expect((await searchStore(store, query)).customers).toMatchObject([{ name }]);
  });

  it.each([
    ['US', '123 45 678', '12345678'],
    ['NO', '123 45 678', '12345678'],
    ['US', '5035550110', '(503) 555-0110'],
    ['US', '(503) 555-0110', '+1 503 555 0110'],
    ['US', '(503) 555-0110', '0110'],
    ['US', '(503) 555-0012', '0012'],
    ['GB', '+44 20 7946 0018', '020 7946 0018'],
    ['GB', '020 7946 0018', '0044 20 7946'],
  ])('in %s finds the phone %j by %j', async (country, phone, query) => {
    const store = await createTestStore({ country });
    await createCustomer(store, { phone, email: null });

    expect((await searchStore(store, query)).customers).toMatchObject([{ phone }]);
  });

  it.each(['buyer', 'chief.buyer@', 'Chief.Buyer@tools.example'])(
    'finds an e-mail address by %j',
    async (query) => {
      const store = await createTestStore();
      await createCustomer(store, { email: 'chief.buyer@tools.example' });

      expect((await searchStore(store, query)).customers).toHaveLength(1);
    },
  );

  it('requires every word', async () => {
    const store = await createTestStore();
    await createCustomer(store, { name: 'North Coast Marine Supply' });

    expect(await searchStore(store, 'supply marine north zoo')).toEqual(NO_RESULTS);
  });

  it('puts names that start with the query first', async () => {
    const store = await createTestStore();
    await insertCustomers(store, [{ name: 'Ada Tools' }, { name: 'Toolshed' }]);

    expect((await searchStore(store, 'tool')).customers).toMatchObject([
      { name: 'Toolshed' },
      { name: 'Ada Tools' },
    ]);
  });

  it('finds a customer who was not used recently, after one who was', async () => {
    const store = await createTestStore();
    await insertCustomers(store, [
      { name: 'Old Quarry', lastUsedAt: new Date('2020-01-01') },
      ...Array.from({ length: 400 }, () => ({ name: 'Other', lastUsedAt: new Date('2021-01-01') })),
      { name: 'Young Quarry', lastUsedAt: new Date('2022-01-01') },
    ]);

    expect((await searchStore(store, 'quarry')).customers).toMatchObject([
      { name: 'Young Quarry' },
      { name: 'Old Quarry' },
    ]);
  });

  it('returns at most five', async () => {
    const store = await createTestStore();
    await insertCustomers(
      store,
      Array.from({ length: 8 }, () => ({ name: 'Ada Tools' })),
    );

    expect((await searchStore(store, 'tools')).customers).toHaveLength(5);
  });

  it('omits guests', async () => {
    const store = await createTestStore();
    await insertCustomers(store, [{ name: 'Guest buyer', isGuest: true }]);

    expect(await searchStore(store, 'guest')).toEqual(NO_RESULTS);
    expect(await searchStore(store, 'buyer')).toEqual(NO_RESULTS);
  });
});

describe('products and companies', () => {
  it.each(['drl-18v', 'DRL18V', '18v', 'drill'])('finds a product by %j', async (query) => {
    const store = await createTestStore();
    await createProduct(store, { sku: 'DRL-18V', name: 'Cordless drill' });

    expect((await searchStore(store, query)).products).toMatchObject([{ sku: 'DRL-18V' }]);
  });

  it('puts the exact SKU before longer ones', async () => {
    const store = await createTestStore();
    const skus = ['B-15', 'B-14', 'B-13', 'B-12', 'B-11', 'B-10', 'B-1'];
    await insertProducts(
      store,
      skus.map((sku) => ({ sku, name: 'Anchor' })),
    );

    expect((await searchStore(store, 'b-1')).products[0].sku).toBe('B-1');
  });

  it.each([
    ['%', 'Rags 100% cotton'],
    ['100%', 'Rags 100% cotton'],
    ['_', 'Shim a_b'],
    ['a_b', 'Shim a_b'],
  ])('treats %j as plain characters', async (query, name) => {
    const store = await createTestStore();
    await insertProducts(store, [
      { name: 'Rags 100% cotton' },
      { name: 'Shim a_b' },
      { name: 'Shim axb' },
    ]);

    expect((await searchStore(store, query)).products).toMatchObject([{ name }]);
  });

  it.each(['group', '93-1234567', '931234567'])('finds a company by %j', async (query) => {
    const store = await createTestStore();
    await createCompany(store, { name: 'Ada Group', taxId: '93-1234567' });

    expect((await searchStore(store, query)).companies).toMatchObject([{ name: 'Ada Group' }]);
  });
});

describe('invoices', () => {
  it.each(['INV-1002', 'inv1002', 'Invoice #1002', '1002', 'ＩＮＶ１００２', '١٠٠٢'])(
    'finds INV-1002 by %j',
    async (query) => {
      const store = await createTestStore();
      await createOrder(store);
      const { invoiceId } = await createOrder(store);

      expect((await searchStore(store, query)).invoices).toMatchObject([{ id: invoiceId }]);
    },
  );

  it("finds no invoice by an order's number", async () => {
    const store = await createTestStore();
    await createOrder(store);

    expect((await searchStore(store, 'SO-1001')).invoices).toEqual([]);
  });
});

describe('orders and quotes', () => {
  it.each(['so-1126', '#1126', '1126', 'SO 1126', 'so1126'])(
    'finds order SO-1126 by %j',
    async (query) => {
      const store = await createTestStore();
      const customer = await createCustomer(store, { email: 'ada@example.com' });
      await issueNumbers(store.getContext(), 'SO', 125);
      await createOrder(store, { customerId: customer.id });
      await createOrder(store, { customerId: customer.id });

      expect((await searchStore(store, query)).orders).toMatchObject([{ number: 'SO-1126' }]);
    },
  );

  it('tells an order from a quote with the same digits by its letters', async () => {
    const store = await createTestStore();
    await createOrder(store);
    await createQuote(store);

    expect(await searchStore(store, 'q-1001')).toMatchObject({
      orders: [],
      quotes: [{ number: 'Q-1001' }],
    });
  });

  it("returns a matching customer's documents, newest first", async () => {
    const store = await createTestStore({ now: '2026-10-20T15:00:00Z' });
    const { id: customerId } = await createCustomer(store, { name: 'Pier 9 Marine' });
    await createOrder(store, { customerId });
    store.setNow('2026-10-21T15:00:00Z');
    await createOrder(store, { customerId });
    await createQuote(store, { customerId });
    await createOrder(store);

    expect(await searchStore(store, 'pier 9')).toMatchObject({
      orders: [{ number: 'SO-1002' }, { number: 'SO-1001' }],
      quotes: [{ number: 'Q-1001' }],
    });
  });
});

it.each(['', '#', '\\', "'; --"])('finds nothing for %j, which has no word', async (query) => {
  const store = await createTestStore();
  await createOrder(store);

  expect(await searchStore(store, query)).toEqual(NO_RESULTS);
});

it.each(['ada', 'tools', 'group', 'drill', '1001'])(
  "finds none of another store's records by %j",
  async (query) => {
    const otherStore = await createTestStore();
    await Promise.all([
      createOrder(otherStore),
      createQuote(otherStore),
      createCompany(otherStore),
    ]);

    expect(await searchStore(await createTestStore(), query)).toEqual(NO_RESULTS);
  },
);
