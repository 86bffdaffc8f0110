import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { type Quote, quotes } from './tables.ts';

export async function lockQuote(
  { database, store }: StoreContext,
  quoteId: string,
): Promise<Quote> {
  const [quote] = await database
    .select()
    .from(quotes)
    .where(matchRecord(quotes, store.id, quoteId))
    .for('no key update');
  if (!quote) throw createNotFoundError('quote', quoteId);
  return quote;
}
