import { desc, type SQL, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import type { QueryClauses } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { buildOrderRowQuery, toOrderSummary } from '../orders/order-summaries.ts';
import type { OrderSummary } from '../orders/schemas.ts';
import { orders } from '../orders/tables.ts';
import { buildQuoteSummaryQuery } from '../quotes/quote-summaries.ts';
import type { QuoteSummary } from '../quotes/schemas.ts';
import { quotes } from '../quotes/tables.ts';

const RECENT_DOCUMENT_COUNT = 5;
const storeId = sql.placeholder('storeId');

export type DocumentTable = typeof orders | typeof quotes;

export interface Documents {
  orders: OrderSummary[];
  quotes: QuoteSummary[];
}

type DocumentQuery = (context: StoreContext, values: Record<string, unknown>) => Promise<Documents>;

/** Defines one prepared query for orders and one for quotes, with the same placeholders. */
export function defineDocumentQuery(
  name: string,
  buildClauses: (table: DocumentTable) => QueryClauses,
): DocumentQuery {
  const selectOrders = definePreparedQuery(`${name}_orders`, (database) =>
    buildOrderRowQuery(database, storeId, buildClauses(orders)),
  );
  const selectQuotes = definePreparedQuery(`${name}_quotes`, (database) =>
    buildQuoteSummaryQuery(database, storeId, buildClauses(quotes)),
  );

  return async ({ database, store }, values) => {
    const [orderRows, quoteRows] = await Promise.all([
      selectOrders(database, { ...values, storeId: store.id }),
      selectQuotes(database, { ...values, storeId: store.id }),
    ]);
    return { orders: orderRows.map(toOrderSummary), quotes: quoteRows };
  };
}

/** `customerIds` is a `uuid[]` expression. Reads five rows per customer, whatever their history. */
export function selectRecentDocumentIds(table: DocumentTable, customerIds: SQL): SQL {
  const newestFirst =
    sql`order by created_at desc, id desc limit ${RECENT_DOCUMENT_COUNT}`.inlineParams();
  return sql`
    select id from unnest(${customerIds}) as buyers (buyer_id), lateral (
      select id, created_at from ${table}
      where store_id = ${storeId} and customer_id = buyer_id ${newestFirst}
    ) as documents ${newestFirst}`;
}

export function defineRecentDocumentQuery(name: string, customerIds: SQL): DocumentQuery {
  return defineDocumentQuery(name, (table) => ({
    condition: sql`${table.id} = any(array(${selectRecentDocumentIds(table, customerIds)}))`,
    orderBy: [desc(table.createdAt), desc(table.id)],
    limit: RECENT_DOCUMENT_COUNT,
  }));
}
