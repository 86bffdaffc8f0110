import { and, eq, gt, or, sql } from 'drizzle-orm';
import { getPeriodRange } from '../../calendar/periods.ts';
import { getToday, type StoreContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { dailyTotals } from '../rollups/tables.ts';
import { firstTrafficDate } from '../traffic/get-traffic-figures.ts';
import type { PeriodQuery, ResolvedPeriod } from './schemas.ts';

const selectHistoryRange = definePreparedQuery('select_history_range', (database) => {
  const { storeId, localDate, orderCount, moneyReceived } = dailyTotals;
  const today = sql.placeholder('today');
  return database
    .select({
      from: sql<string>`least(min(${localDate}), ${firstTrafficDate}, ${today})`,
      to: sql<string>`greatest(max(${localDate}), ${today})`,
    })
    .from(dailyTotals)
    .where(
      and(eq(storeId, sql.placeholder('storeId')), or(gt(orderCount, 0), gt(moneyReceived, 0))),
    );
});

/** Returns a period's dates. `all` spans today and every order, payment and visit. */
export async function resolvePeriod(
  context: StoreContext,
  { period, referenceDate }: PeriodQuery,
): Promise<ResolvedPeriod> {
  const { database, store } = context;
  const today = getToday(context);
  if (period !== 'all') return { period, ...getPeriodRange(period, referenceDate ?? today) };
  return {
    period,
    ...getOnlyRow(await selectHistoryRange(database, { storeId: store.id, today })),
  };
}
