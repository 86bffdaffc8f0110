import { randomUUID } from 'node:crypto';

import {
  createLocation,
  createQuote,
  listLocations,
  sendQuote,
  type NewProduct,
  type NewQuote,
} from '@/api/generated';

import { addProduct, buildDocumentInput } from './factories';
import type { TestStore } from './testStore';

/** Returns the calendar date `dayOffset` days from today in a test store's default timezone. */
export function getStoreDate(dayOffset: number) {
  const date = new Date(new Date().toLocaleDateString('sv-SE', { timeZone: 'America/Chicago' }));
  date.setUTCDate(date.getUTCDate() + dayOffset);
  return date.toISOString().slice(0, 10);
}

export async function addQuote(store: TestStore, overrides: Partial<NewQuote> = {}) {
  const body = { expiresAt: getStoreDate(30), ...(await buildDocumentInput(store, overrides)) };
  return (await createQuote({ client: store.client, body })).data;
}

export async function addSentQuote(store: TestStore, overrides: Partial<NewQuote> = {}) {
  const { id, version } = await addQuote(store, overrides);
  return (await sendQuote({ client: store.client, path: { id }, body: { version } })).data;
}

export async function addLocation({ client }: TestStore, name: string) {
  return (await createLocation({ client, body: { id: randomUUID(), name } })).data;
}

/** Adds a product with `onHand` units at the store's default location. */
export async function addStockedProduct(
  store: TestStore,
  onHand: number,
  overrides: Partial<NewProduct> = {},
) {
  const { data } = await listLocations({ client: store.client });
  const locationId = data.items.find((location) => location.isDefault)!.id;
  return addProduct(store, { openingStock: [{ locationId, onHand }], ...overrides });
}
