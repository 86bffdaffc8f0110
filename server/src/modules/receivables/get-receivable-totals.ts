import { and, eq, gt, sql } from 'drizzle-orm';
import { getToday, type StoreContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { dailyTotals } from '../rollups/tables.ts';
import { aggregateAging } from './aging.ts';
import type { ReceivableTotals } from './schemas.ts';

const selectTotals = definePreparedQuery('select_receivable_totals', (database) =>
  database
    .select({
      totals: aggregateAging({
        dueDate: dailyTotals.localDate,
        amount: dailyTotals.dueAmount,
        invoiceCount: dailyTotals.dueCount,
      }),
    })
    .from(dailyTotals)
    .where(and(eq(dailyTotals.storeId, sql.placeholder('storeId')), gt(dailyTotals.dueCount, 0))),
);

export async function getReceivableTotals(context: StoreContext): Promise<ReceivableTotals> {
  const { database, store } = context;
  const rows = await selectTotals(database, { storeId: store.id, today: getToday(context) });
  return getOnlyRow(rows).totals;
}
