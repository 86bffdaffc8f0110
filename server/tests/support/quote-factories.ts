import { addCalendarDays } from '../../src/calendar/dates.ts';
import { getToday } from '../../src/context.ts';
import { buildDocumentInput, readBody } from './factories.ts';
import type { TestStore } from './test-store.ts';

type Fields = Record<string, unknown>;

/** Returns the body of a quote that by default expires in 30 days. */
export function buildQuoteInput(store: TestStore, fields: Fields = {}) {
  const expiresAt = addCalendarDays(getToday(store.getContext()), 30);
  return buildDocumentInput(store, { expiresAt, ...fields });
}

export function requestQuoteAction({ owner }: TestStore, quote: { id: string }, action: string) {
  return owner.post(`/api/quotes/${quote.id}/${action}`);
}

/** Creates a quote, applies `actions` such as `['send', 'accept']`, and returns its last state. */
export async function createQuote(store: TestStore, fields: Fields = {}, actions: string[] = []) {
  const input = await buildQuoteInput(store, fields);
  let quote = await readBody(store.owner.post('/api/quotes').send(input));
  for (const action of actions) quote = await readBody(requestQuoteAction(store, quote, action));
  return quote;
}

export function getQuote({ owner }: TestStore, quote: { id: string }) {
  return readBody(owner.get(`/api/quotes/${quote.id}`));
}
