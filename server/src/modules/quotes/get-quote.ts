import { getTableColumns, sql } from 'drizzle-orm';
import { getToday, type StoreContext } from '../../context.ts';
import { matchRecord, selectChildRows } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { customers } from '../customers/tables.ts';
import { orders } from '../orders/tables.ts';
import { customerSales } from '../rollups/tables.ts';
import {
  allTimeSalesCondition,
  documentCustomerFields,
} from '../sales-documents/document-customer.ts';
import { listQuoteHistory } from './quote-history.ts';
import { matchQuoteLines } from './quote-lines.ts';
import { listPermittedActions } from './quote-rules.ts';
import type { QuoteDetail } from './schemas.ts';
import { quoteLines, quotes } from './tables.ts';

const selectQuote = definePreparedQuery('select_quote_detail', (database) =>
  database
    .select({
      quote: quotes,
      customer: documentCustomerFields,
      orderId: orders.id,
      orderNumber: orders.number,
      lines: selectChildRows(getTableColumns(quoteLines), {
        from: quoteLines,
        where: matchQuoteLines(quotes.storeId, quotes.id),
        orderBy: quoteLines.position,
      }),
    })
    .from(quotes)
    .innerJoin(customers, matchRecord(customers, quotes.storeId, quotes.customerId))
    .leftJoin(customerSales, allTimeSalesCondition)
    .leftJoin(orders, matchRecord(quotes, orders.storeId, orders.quoteId))
    .where(matchRecord(quotes, sql.placeholder('storeId'), sql.placeholder('quoteId'))),
);

export async function getQuote(context: StoreContext, quoteId: string): Promise<QuoteDetail> {
  const [[row], history] = await Promise.all([
    selectQuote(context.database, { storeId: context.store.id, quoteId }),
    listQuoteHistory(context, quoteId),
  ]);
  if (!row) throw createNotFoundError('quote', quoteId);

  const { quote, ...relatedFields } = row;
  return {
    ...quote,
    ...relatedFields,
    customerName: row.customer.name,
    permittedActions: listPermittedActions(quote, getToday(context)),
    history,
  };
}
