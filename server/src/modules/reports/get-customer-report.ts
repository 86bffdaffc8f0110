import { and, between, eq, gt, or } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { matchRecord, sumOrZero } from '../../db/expressions.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { createKeyset, type Page, toPage } from '../../http/pagination.ts';
import { customers } from '../customers/tables.ts';
import { resolvePeriod } from '../metrics/resolve-period.ts';
import type { ResolvedPeriod } from '../metrics/schemas.ts';
import { customerCounts, customerSales } from '../rollups/tables.ts';
import { matchPeriodRows } from './match-period-rows.ts';
import type { CustomerReport, RankedCustomer, RankingQuery } from './schemas.ts';

export async function getCustomerReport(
  context: StoreContext,
  query: RankingQuery,
): Promise<CustomerReport> {
  const resolved = await resolvePeriod(context, query);
  const [counts, page] = await Promise.all([
    countCustomers(context, resolved),
    rankCustomers(context, resolved, query.cursor),
  ]);
  const returningCustomerCount = counts.customerCount - counts.newCustomerCount;
  return { ...resolved, ...counts, returningCustomerCount, ...page };
}

export async function rankCustomers(
  { database, store }: StoreContext,
  resolved: ResolvedPeriod,
  cursor?: string,
): Promise<Page<RankedCustomer>> {
  const { customerId, orderCount, totalSales, outstanding } = customerSales;
  const keyset = createKeyset({
    sortColumn: totalSales,
    sortType: 'integer',
    idColumn: customerId,
    direction: 'descending',
    cursor,
  });
  const rows = await database
    .select({ id: customerId, name: customers.name, orderCount, totalSales, outstanding })
    .from(customerSales)
    .innerJoin(customers, matchRecord(customers, customerSales.storeId, customerId))
    .where(
      and(matchPeriodRows(customerSales, store.id, resolved), gt(orderCount, 0), keyset.condition),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
  return toPage(rows, (row) => row.totalSales);
}

async function countCustomers(
  { database, store }: StoreContext,
  resolved: ResolvedPeriod,
): Promise<{ customerCount: number; newCustomerCount: number }> {
  const isPeriodRow = matchPeriodRows(customerCounts, store.id, resolved);
  const isDayInPeriod = and(
    eq(customerCounts.storeId, store.id),
    eq(customerCounts.period, 'day'),
    between(customerCounts.periodStart, resolved.from, resolved.to),
  );
  const rows = await database
    .select({
      customerCount: sumOrZero(customerCounts.customerCount, isPeriodRow),
      newCustomerCount: sumOrZero(customerCounts.newCustomerCount),
    })
    .from(customerCounts)
    .where(or(isPeriodRow, isDayInPeriod));
  return getOnlyRow(rows);
}
