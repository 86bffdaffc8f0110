import { desc, type SQL, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { selectOrderSummaries } from '../orders/order-summaries.ts';
import { orders } from '../orders/tables.ts';
import { selectQuoteSummaries } from '../quotes/quote-summaries.ts';
import { quotes } from '../quotes/tables.ts';
import type { SalesActivity } from './schemas.ts';

const RECENT_DOCUMENT_COUNT = 5;

export type DocumentTable = typeof orders | typeof quotes;
export type RecentDocuments = Pick<SalesActivity, 'recentOrders' | 'recentQuotes'>;

/** `customerIds` is a `uuid[]` expression. Reads five index entries per customer, whatever their history. */
export function selectRecentDocumentIds(
  table: DocumentTable,
  storeId: string,
  customerIds: SQL,
): SQL {
  const newestFirst = sql`order by created_at desc, id desc limit ${RECENT_DOCUMENT_COUNT}`;
  return sql`
    select id from unnest(${customerIds}) as buyers (buyer_id), lateral (
      select id, created_at from ${table}
      where store_id = ${storeId} and customer_id = buyer_id ${newestFirst}
    ) as documents ${newestFirst}`;
}

export async function listRecentDocuments(
  context: StoreContext,
  customerIds: SQL,
): Promise<RecentDocuments> {
  const [recentOrders, recentQuotes] = await Promise.all([
    selectOrderSummaries(context, buildClauses(orders, context.store.id, customerIds)),
    selectQuoteSummaries(context, buildClauses(quotes, context.store.id, customerIds)),
  ]);
  return { recentOrders, recentQuotes };
}

function buildClauses(
  table: DocumentTable,
  storeId: string,
  customerIds: SQL,
): { condition: SQL; orderBy: SQL[]; limit: number } {
  return {
    condition: sql`${table.id} = any(array(${selectRecentDocumentIds(table, storeId, customerIds)}))`,
    orderBy: [desc(table.createdAt), desc(table.id)],
    limit: RECENT_DOCUMENT_COUNT,
  };
}
