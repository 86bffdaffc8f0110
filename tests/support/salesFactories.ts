import { createQuote, sendQuote, type NewQuote } from '@/api/generated';

import { buildDocumentInput } from './factories';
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
