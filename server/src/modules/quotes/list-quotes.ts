import { and, eq } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { createKeyset, type Page, toPage } from '../../http/pagination.ts';
import { matchCompanyQuotes, selectQuoteSummaries } from './quote-summaries.ts';
import type { QuoteListQuery, QuoteSummary } from './schemas.ts';
import { quotes } from './tables.ts';

export async function listQuotes(
  context: StoreContext,
  { status, customerId, companyId, cursor }: QuoteListQuery,
): Promise<Page<QuoteSummary>> {
  const keyset = createKeyset({
    sortColumn: quotes.createdAt,
    sortType: 'instant',
    idColumn: quotes.id,
    direction: 'descending',
    cursor,
  });
  const rows = await selectQuoteSummaries(context, {
    ...keyset,
    condition: and(
      keyset.condition,
      status && eq(quotes.status, status),
      customerId ? eq(quotes.customerId, customerId) : undefined,
      companyId ? matchCompanyQuotes(context.store.id, companyId) : undefined,
    ),
  });
  return toPage(rows, (quote) => quote.createdAt);
}
