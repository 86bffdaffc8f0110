import { and, asc, desc, eq, type SQL, sql } from 'drizzle-orm';
import { parseDigits } from 'libphonenumber-js';
import type { StoreContext } from '../../context.ts';
import {
  type DocumentTable,
  type RecentDocuments,
  selectRecentDocumentIds,
} from '../customers/recent-documents.ts';
import { selectOrderSummaries } from '../orders/order-summaries.ts';
import { orders } from '../orders/tables.ts';
import { selectQuoteSummaries } from '../quotes/quote-summaries.ts';
import { quotes } from '../quotes/tables.ts';
import { MATCHES_PER_GROUP } from './find-best-matches.ts';
import { splitWords } from './search-text.ts';
import { concatenateQueries, matchPrefix } from './searchable.ts';

/** How many numbers with the query's digits are compared with its letters. */
const NUMBER_CANDIDATE_COUNT = 25;

interface DocumentSearch {
  query: string;
  customerIds: string[];
}

/** Finds orders and quotes by number, then the newest ones of the matching customers. */
export async function findDocuments(
  context: StoreContext,
  search: DocumentSearch,
): Promise<{ orders: RecentDocuments['recentOrders']; quotes: RecentDocuments['recentQuotes'] }> {
  if (search.customerIds.length === 0 && !parseDigits(search.query)) {
    return { orders: [], quotes: [] };
  }
  const [matchingOrders, matchingQuotes] = await Promise.all([
    selectOrderSummaries(context, buildClauses(orders, context.store.id, search)),
    selectQuoteSummaries(context, buildClauses(quotes, context.store.id, search)),
  ]);
  return { orders: matchingOrders, quotes: matchingQuotes };
}

function buildClauses(
  table: DocumentTable,
  storeId: string,
  { query, customerIds }: DocumentSearch,
): { condition: SQL; orderBy: SQL[]; limit: number } {
  const idQueries = [
    selectRecentDocumentIds(table, storeId, sql`${sql.param(customerIds)}::uuid[]`),
  ];
  const orderBy = [desc(table.createdAt), desc(table.id)];

  const digits = parseDigits(query);
  if (digits) {
    const hasDigits = matchPrefix(table.numberDigits, digits);
    const letterGroups = splitWords(query.replaceAll(/\p{N}/gu, ' '));
    const hasLetters = and(
      sql`true`,
      ...letterGroups.map((letters) => sql`strpos(lower(${table.number}), ${letters}) > 0`),
    );
    idQueries.push(sql`
      select id from (
        select id, number from ${table} where ${and(eq(table.storeId, storeId), hasDigits)}
        order by ${table.numberDigits} limit ${NUMBER_CANDIDATE_COUNT}
      ) as ${table} where ${hasLetters}`);
    orderBy.unshift(
      asc(sql`case when ${and(hasDigits, hasLetters)} then ${table.numberDigits} end`),
    );
  }

  const condition = sql`${table.id} = any(array(${concatenateQueries(idQueries)}))`;
  return { condition, orderBy, limit: MATCHES_PER_GROUP };
}
