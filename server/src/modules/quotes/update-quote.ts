import { getToday, type StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { assertCurrentVersion } from '../../http/record-version.ts';
import { composeDocument } from '../sales-documents/compose-document.ts';
import { markRecentlyUsed } from '../sales-documents/mark-recently-used.ts';
import { changeStoreRecords } from '../stores/announce-change.ts';
import { getQuote } from './get-quote.ts';
import { lockQuote } from './lock-quote.ts';
import { recordQuoteEvents } from './quote-history.ts';
import { insertQuoteLines, matchQuoteLines, selectQuoteLines } from './quote-lines.ts';
import { assertActionPermitted, assertFutureExpiry, getNextReminderDate } from './quote-rules.ts';
import type { QuoteDetail, QuoteUpdate } from './schemas.ts';
import { updateStatusTotals } from './status-totals.ts';
import { type Quote, quoteLines, quotes } from './tables.ts';

/** Replaces a quote's content. A sent quote returns to `in_progress`, to be sent again. */
export async function updateQuote(
  context: StoreContext,
  quoteId: string,
  input: QuoteUpdate,
): Promise<QuoteDetail> {
  await changeStoreRecords(context, async (transaction) => {
    const quote = await lockQuote(transaction, quoteId);
    assertActionPermitted(quote, 'edit', getToday(transaction));
    assertCurrentVersion(input.version, quote.version);
    await replaceContent(transaction, quote, input);
  });
  return getQuote(context, quoteId);
}

async function replaceContent(
  transaction: StoreContext,
  quote: Quote,
  input: QuoteUpdate,
): Promise<void> {
  const { database, store } = transaction;
  const { expiresAt } = input;
  const today = getToday(transaction);
  assertFutureExpiry(expiresAt, today);
  const lines = await selectQuoteLines(transaction, quote.id);
  const document = await composeDocument(transaction, input, { ...quote, lines });

  const changes = {
    ...document.fields,
    status: 'in_progress' as const,
    sentAt: null,
    expiresAt,
    nextReminderDate:
      expiresAt === quote.expiresAt
        ? quote.nextReminderDate
        : getNextReminderDate(expiresAt, today),
    version: quote.version + 1,
  };
  await database
    .update(quotes)
    .set(changes)
    .where(matchRecord(quotes, store.id, quote.id));
  await database.delete(quoteLines).where(matchQuoteLines(store.id, quote.id));
  await insertQuoteLines(transaction, quote.id, document.lines);
  await recordQuoteEvents(transaction, [quote.id], 'edited');
  await markRecentlyUsed(transaction, document);
  await updateStatusTotals(transaction, { before: [quote], after: [changes] });
}
