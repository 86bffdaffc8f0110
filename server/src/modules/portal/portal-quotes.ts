import { randomUUID } from 'node:crypto';
import { and, eq, gte, isNotNull, type SQL } from 'drizzle-orm';
import { getToday, type StoreContext } from '../../context.ts';
import { createKeyset, type Page, toPage } from '../../http/pagination.ts';
import { assertCurrentVersion } from '../../http/record-version.ts';
import { sendMessage } from '../chat/send-message.ts';
import { deriveQuoteState, type QuoteState } from '../printable-documents/badges.ts';
import { getFormatters } from '../printable-documents/formatters.ts';
import { getQuoteDocument, type QuoteDocument } from '../printable-documents/get-quote-document.ts';
import { selectQuoteSummaries } from '../quotes/quote-summaries.ts';
import { acceptQuote } from '../quotes/quote-transitions.ts';
import type { QuoteSummary } from '../quotes/schemas.ts';
import { type Quote, quotes } from '../quotes/tables.ts';
import type { PortalContext } from './portal-access.ts';

/** Editing a quote clears `sentAt`, which hides it until it is sent again. */
function matchVisibleQuotes({ customer }: PortalContext): SQL | undefined {
  return and(eq(quotes.customerId, customer.id), isNotNull(quotes.sentAt));
}

export function getPortalQuote(context: PortalContext, quoteId: string): Promise<QuoteDocument> {
  return getQuoteDocument(context, quoteId, matchVisibleQuotes(context));
}

/** Lists quotes, newest first. An open one can still be accepted. */
export async function listPortalQuotes(
  context: PortalContext,
  { cursor, onlyOpen = false }: { cursor?: string; onlyOpen?: boolean },
): Promise<Page<QuoteSummary & QuoteState>> {
  const today = getToday(context);
  const isOpen = and(eq(quotes.status, 'sent'), gte(quotes.expiresAt, today));
  const keyset = createKeyset({
    sortColumn: quotes.createdAt,
    sortType: 'instant',
    idColumn: quotes.id,
    direction: 'descending',
    cursor,
  });
  const summaries = await selectQuoteSummaries(context, {
    ...keyset,
    condition: and(matchVisibleQuotes(context), onlyOpen ? isOpen : undefined, keyset.condition),
  });
  const rows = summaries.map((quote) => ({ ...quote, ...deriveQuoteState(quote, today) }));
  return toPage(rows, (quote) => quote.createdAt);
}

/** Accepts the `version` that the customer read, and tells the team by a chat message. */
export async function acceptPortalQuote(
  context: PortalContext,
  quoteId: string,
  version: number,
): Promise<void> {
  const quote = await getPortalQuote(context, quoteId);
  // `acceptQuote` compares again under the row lock, so it accepts only the version visible here.
  assertCurrentVersion(version, quote.version);
  await acceptQuote(context, quoteId, { version, applyEffects: postAcceptanceMessage });
}

async function postAcceptanceMessage(transaction: StoreContext, quote: Quote): Promise<void> {
  const total = getFormatters(transaction.store).formatMoney(quote.total);
  await sendMessage(transaction, {
    id: randomUUID(),
    conversationId: quote.customerId,
    text: `Accepted quote ${quote.number} for ${total}.`,
  });
}
