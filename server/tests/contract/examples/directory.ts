import { randomUUID } from 'node:crypto';
import {
  createCompany,
  createLocation,
  createStockedProduct,
  getMainLocation,
} from '../../support/directory-factories.ts';
import { createCustomer, createProduct } from '../../support/factories.ts';
import type { TestStore } from '../../support/test-store.ts';
import { defineRecordExample, type Examples } from './define-example.ts';

const name = 'Ada Tools';

async function buildCustomerBody(store: TestStore) {
  return { name, email: 'ada@example.com', companyId: (await createCompany(store)).id };
}

async function createStockLevel(store: TestStore) {
  const { id, stock } = await createStockedProduct(store, 10);
  return { productId: id, locationId: stock[0].locationId };
}

export const directoryExamples: Examples = {
  searchStore: () => ({ query: { query: 'ada' } }),

  listCustomers: async (store) => {
    const { companyId } = await createCustomer(store, await buildCustomerBody(store));
    return { query: { companyId } };
  },
  findDuplicateCustomers: async (store) => ({
    query: { email: 'ada@example.com', excludedId: (await createCustomer(store)).id },
  }),
  getCustomer: defineRecordExample(createCustomer),
  createCustomer: async (store) => ({
    body: { ...(await buildCustomerBody(store)), id: randomUUID() },
  }),
  updateCustomer: defineRecordExample(createCustomer, async (store) => ({
    ...(await buildCustomerBody(store)),
    version: 1,
  })),

  listCompanies: () => ({}),
  getCompany: defineRecordExample(createCompany),
  createCompany: () => ({ body: { id: randomUUID(), name } }),
  updateCompany: defineRecordExample(createCompany, () => ({ name, version: 1 })),

  listProducts: () => ({}),
  getProduct: defineRecordExample(createProduct),
  createProduct: async (store) => {
    const id = randomUUID();
    const openingStock = [{ locationId: (await getMainLocation(store)).id, onHand: 10 }];
    return { body: { id, sku: id, name, price: 1000, openingStock } };
  },
  listInventory: async (store) => ({ query: await createStockLevel(store) }),
  getProductAvailability: async (store) => {
    const { productId, locationId } = await createStockLevel(store);
    return { body: { productIds: [productId], locationId } };
  },

  getLocation: defineRecordExample(getMainLocation),
  createLocation: () => ({ body: { id: randomUUID(), name } }),
  updateLocation: defineRecordExample(getMainLocation, () => ({ name })),
  deactivateLocation: defineRecordExample(createLocation, async (store) => ({
    targetLocationId: (await getMainLocation(store)).id,
  })),
  reactivateLocation: defineRecordExample(getMainLocation),
};
