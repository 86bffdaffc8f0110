import type { StoreContext } from '../../context.ts';
import { matchRecords } from '../../db/expressions.ts';
import { recordQuoteEvents } from './quote-history.ts';
import type { QuoteStatus } from './quote-rules.ts';
import { updateStatusTotals } from './status-totals.ts';
import { type Quote, quotes } from './tables.ts';

/** Sets the status of locked quotes, and updates their history and the status totals. */
export async function setQuoteStatus(
  transaction: StoreContext,
  lockedQuotes: Pick<Quote, 'id' | 'status' | 'total'>[],
  status: Exclude<QuoteStatus, 'in_progress'>,
): Promise<void> {
  const { database, store, now } = transaction;
  const quoteIds = lockedQuotes.map((quote) => quote.id);
  await database
    .update(quotes)
    .set(status === 'sent' ? { status, sentAt: now } : { status })
    .where(matchRecords(quotes, store.id, quoteIds));
  await recordQuoteEvents(transaction, quoteIds, status);
  await updateStatusTotals(transaction, {
    before: lockedQuotes,
    after: lockedQuotes.map(({ total }) => ({ status, total })),
  });
}
