import { and, eq, gt } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { createKeyset, type Page, toPage } from '../../http/pagination.ts';
import { customerSales } from '../rollups/tables.ts';
import { listReceivableSummaries } from './receivable-summaries.ts';
import type { ReceivableSummary } from './schemas.ts';

/** Pages through the rollup, so that only the invoices of one page's customers are aged. */
export async function listReceivables(
  context: StoreContext,
  cursor: string | undefined,
): Promise<Page<ReceivableSummary>> {
  const { condition, orderBy, limit } = createKeyset({
    sortColumn: customerSales.outstanding,
    sortType: 'integer',
    idColumn: customerSales.customerId,
    direction: 'descending',
    cursor,
  });
  const rows = await context.database
    .select({ id: customerSales.customerId, outstanding: customerSales.outstanding })
    .from(customerSales)
    .where(
      and(
        eq(customerSales.storeId, context.store.id),
        eq(customerSales.period, 'all'),
        gt(customerSales.outstanding, 0),
        condition,
      ),
    )
    .orderBy(...orderBy)
    .limit(limit);

  const { items, nextCursor } = toPage(rows, (row) => row.outstanding);
  const customerIds = items.map((row) => row.id);
  return { items: await listReceivableSummaries(context, customerIds), nextCursor };
}
