import { and, eq, gte, isNull, lt, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math';
import { getLocalHour, HOURS_PER_DAY } from '../../calendar/local-time.ts';
import { toInstantRange } from '../../calendar/periods.ts';
import type { StoreContext } from '../../context.ts';
import { sumOrZero } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { buildChart } from '../charts/build-chart.ts';
import { defineRangeSumQuery } from '../charts/range-sums.ts';
import type { Chart } from '../charts/schemas.ts';
import { invoices } from '../invoices/tables.ts';
import { dailyTotalSales } from '../rollups/sum-daily-totals.ts';
import { dailyTotals } from '../rollups/tables.ts';
import type { ResolvedPeriod } from './schemas.ts';

const sumByRange = defineRangeSumQuery('sum_sales_by_range', dailyTotals, dailyTotalSales);

// Node converts to local hours, because PostgreSQL's timezone data can differ from the data that
// dated the orders. Daylight saving shifts a clock by a multiple of 30 minutes.
const selectHalfHourSales = definePreparedQuery('sum_sales_by_half_hour', (database) => {
  const { storeId, createdAt, total, refundedTotal, writtenOffTotal, voidedAt } = invoices;
  const start = sql.placeholder('start');
  return database
    .select({
      startedAt: sql`date_bin('30 minutes', ${createdAt}, ${start})`.mapWith(createdAt),
      totalSales: sumOrZero(sql`${total} - ${refundedTotal} - ${writtenOffTotal}`),
    })
    .from(invoices)
    .where(
      and(
        eq(storeId, sql.placeholder('storeId')),
        gte(createdAt, start),
        lt(createdAt, sql.placeholder('end')),
        isNull(voidedAt),
      ),
    )
    .groupBy(sql`1`);
});

async function sumByHour({ database, store }: StoreContext, date: string): Promise<number[]> {
  const instants = toInstantRange({ from: date, to: date }, store.timezone);
  const rows = await selectHalfHourSales(database, { storeId: store.id, ...instants });
  const rowsByHour = Map.groupBy(rows, (row) => getLocalHour(row.startedAt, store.timezone));
  return Array.from({ length: HOURS_PER_DAY }, (_, hour) =>
    sumBy(rowsByHour.get(hour) ?? [], (row) => row.totalSales),
  );
}

export function getSalesChart(context: StoreContext, resolved: ResolvedPeriod): Promise<Chart> {
  return buildChart(context, resolved, { sumByRange, sumByHour });
}
