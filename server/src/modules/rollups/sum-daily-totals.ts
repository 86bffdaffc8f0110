import { and, between, eq, sql } from 'drizzle-orm';
import type { DateRange } from '../../calendar/periods.ts';
import type { StoreContext } from '../../context.ts';
import { sumOrZero } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { type DailyTotals, dailyTotals } from './tables.ts';

export type PeriodTotals = Omit<DailyTotals, 'storeId' | 'localDate'> & { totalSales: number };

export const dailyTotalSales = sql`${dailyTotals.grossSales} - ${dailyTotals.discounts} - ${dailyTotals.refunds}`;

const selectSums = definePreparedQuery('sum_daily_totals', (database) =>
  database
    .select({
      orderCount: sumOrZero(dailyTotals.orderCount),
      storefrontOrderCount: sumOrZero(dailyTotals.storefrontOrderCount),
      unpaidCount: sumOrZero(dailyTotals.unpaidCount),
      failedPaymentCount: sumOrZero(dailyTotals.failedPaymentCount),
      totalSales: sumOrZero(dailyTotalSales),
      grossSales: sumOrZero(dailyTotals.grossSales),
      discounts: sumOrZero(dailyTotals.discounts),
      refunds: sumOrZero(dailyTotals.refunds),
      tax: sumOrZero(dailyTotals.tax),
      shipping: sumOrZero(dailyTotals.shipping),
      paid: sumOrZero(dailyTotals.paid),
      outstanding: sumOrZero(dailyTotals.outstanding),
      dueCount: sumOrZero(dailyTotals.dueCount),
      dueAmount: sumOrZero(dailyTotals.dueAmount),
      moneyReceived: sumOrZero(dailyTotals.moneyReceived),
      unapplied: sumOrZero(dailyTotals.unapplied),
      unappliedCount: sumOrZero(dailyTotals.unappliedCount),
      moneyRefunded: sumOrZero(dailyTotals.moneyRefunded),
    })
    .from(dailyTotals)
    .where(
      and(
        eq(dailyTotals.storeId, sql.placeholder('storeId')),
        between(dailyTotals.localDate, sql.placeholder('from'), sql.placeholder('to')),
      ),
    ),
);

export async function sumDailyTotals(
  { database, store }: StoreContext,
  range: DateRange,
): Promise<PeriodTotals> {
  return getOnlyRow(await selectSums(database, { storeId: store.id, ...range }));
}
