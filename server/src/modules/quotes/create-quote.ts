import { getToday, type StoreContext } from '../../context.ts';
import { insertRows } from '../../db/bulk-writes.ts';
import { createOnce } from '../idempotency/create-once.ts';
import { composeDocument } from '../sales-documents/compose-document.ts';
import { issueNumber } from '../sales-documents/document-numbers.ts';
import { markRecentlyUsed } from '../sales-documents/mark-recently-used.ts';
import { getQuote } from './get-quote.ts';
import { recordQuoteEvents } from './quote-history.ts';
import { insertQuoteLines } from './quote-lines.ts';
import { assertFutureExpiry, getNextReminderDate } from './quote-rules.ts';
import type { NewQuote, QuoteDetail } from './schemas.ts';
import { updateStatusTotals } from './status-totals.ts';
import { quotes } from './tables.ts';

export async function createQuote(context: StoreContext, input: NewQuote): Promise<QuoteDetail> {
  await createOnce(context, 'quote', input, (transaction) => insertQuote(transaction, input));
  return getQuote(context, input.id);
}

async function insertQuote(transaction: StoreContext, input: NewQuote): Promise<void> {
  const { database, store, now } = transaction;
  const { id, expiresAt } = input;
  const today = getToday(transaction);
  // Checked after the request id, so that a replay succeeds even when the date has since passed.
  assertFutureExpiry(expiresAt, today);
  const document = await composeDocument(transaction, input);

  const quote = {
    ...document.fields,
    storeId: store.id,
    id,
    number: await issueNumber(transaction, 'Q'),
    status: 'in_progress' as const,
    expiresAt,
    nextReminderDate: getNextReminderDate(expiresAt, today),
    createdAt: now,
  };
  await insertRows(database, quotes, [quote]);
  await insertQuoteLines(transaction, id, document.lines);
  await recordQuoteEvents(transaction, [id], 'created');
  await markRecentlyUsed(transaction, document);
  await updateStatusTotals(transaction, { before: [], after: [quote] });
}
