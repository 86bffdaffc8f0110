import { randomUUID } from 'node:crypto';

import {
  createCompany,
  createLocation,
  listLocations,
  type NewCompany,
  type NewLocation,
  type NewProduct,
} from '@/api/generated';

import { addProduct } from './factories';
import type { TestStore } from './testStore';

export async function addCompany({ client }: TestStore, overrides: Partial<NewCompany> = {}) {
  const body = { id: randomUUID(), name: 'Harbor Group', ...overrides };
  return (await createCompany({ client, body })).data;
}

export async function addLocation({ client }: TestStore, overrides: Partial<NewLocation> = {}) {
  const body = { id: randomUUID(), name: 'Depot', ...overrides };
  return (await createLocation({ client, body })).data;
}

export async function getMainLocation({ client }: TestStore) {
  return (await listLocations({ client })).data.items[0]!;
}

/** Adds a product with `onHand` units at the store's first location. */
export async function addStockedProduct(
  store: TestStore,
  onHand: number,
  overrides: Partial<NewProduct> = {},
) {
  const openingStock = [{ locationId: (await getMainLocation(store)).id, onHand }];
  return addProduct(store, { openingStock, ...overrides });
}
