import { and, between, count, eq, type SQL, sql } from 'drizzle-orm';
import { addCalendarDays } from '../../calendar/dates.ts';
import { getToday, type StoreContext } from '../../context.ts';
import { sumOrZero } from '../../db/expressions.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { createKeyset, type Page, toPage } from '../../http/pagination.ts';
import { EXPIRY_WARNING_DAYS } from './quote-rules.ts';
import { selectQuoteSummaries } from './quote-summaries.ts';
import type { QuoteAggregate, QuoteSummary } from './schemas.ts';
import { quotes } from './tables.ts';

/** Written with literals, so that it matches the predicate of the index `quotes_open_by_expiry`. */
export const isOpenQuote = sql`${quotes.status} in ('in_progress', 'sent', 'accepted')`;

export function matchExpiringQuotes(context: StoreContext): SQL | undefined {
  const today = getToday(context);
  return and(
    eq(quotes.storeId, context.store.id),
    isOpenQuote,
    between(quotes.expiresAt, today, addCalendarDays(today, EXPIRY_WARNING_DAYS)),
  );
}

export function sumExpiringQuotes(context: StoreContext): Promise<QuoteAggregate> {
  return context.database
    .select({ count: count(), total: sumOrZero(quotes.total) })
    .from(quotes)
    .where(matchExpiringQuotes(context))
    .then(getOnlyRow);
}

export async function listExpiringQuotes(
  context: StoreContext,
  cursor: string | undefined,
): Promise<Page<QuoteSummary>> {
  const keyset = createKeyset({
    sortColumn: quotes.expiresAt,
    sortType: 'date',
    idColumn: quotes.id,
    direction: 'ascending',
    cursor,
  });
  const condition = and(keyset.condition, matchExpiringQuotes(context));
  const rows = await selectQuoteSummaries(context, { ...keyset, condition });
  return toPage(rows, (quote) => quote.expiresAt);
}
