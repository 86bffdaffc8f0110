import { and, eq, gt, lt, or, sql } from 'drizzle-orm';
import { getToday, type StoreContext } from '../../context.ts';
import { sumOrZero } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { countLowStockProducts } from '../products/count-low-stock-products.ts';
import { sumExpiringQuotes } from '../quotes/expiring-quotes.ts';
import { dailyTotals } from '../rollups/tables.ts';
import type { Attention } from './schemas.ts';

const selectOpenBalances = definePreparedQuery('sum_open_balances', (database) => {
  const { storeId, localDate, dueCount, failedPaymentCount, unappliedCount } = dailyTotals;
  const isOverdue = and(gt(dueCount, 0), lt(localDate, sql.placeholder('today')));
  return database
    .select({
      overdueInvoiceCount: sumOrZero(dueCount, isOverdue),
      overdueAmount: sumOrZero(dailyTotals.dueAmount, isOverdue),
      oldestDueDate: sql<string | null>`min(${localDate}) filter (where ${isOverdue})`,
      failedPaymentCount: sumOrZero(failedPaymentCount),
      unassignedPaymentCount: sumOrZero(unappliedCount),
      unappliedAmount: sumOrZero(dailyTotals.unapplied),
    })
    .from(dailyTotals)
    .where(
      and(
        eq(storeId, sql.placeholder('storeId')),
        or(gt(dueCount, 0), gt(failedPaymentCount, 0), gt(unappliedCount, 0)),
      ),
    );
});

export async function getAttention(context: StoreContext): Promise<Attention> {
  const { database, store } = context;
  const [balanceRows, expiringQuotes, lowStockCount] = await Promise.all([
    selectOpenBalances(database, { storeId: store.id, today: getToday(context) }),
    sumExpiringQuotes(context),
    countLowStockProducts(context),
  ]);
  return {
    ...getOnlyRow(balanceRows),
    expiringQuoteCount: expiringQuotes.count,
    expiringQuoteTotal: expiringQuotes.total,
    lowStockCount,
  };
}
