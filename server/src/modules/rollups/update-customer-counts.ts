import { type SQL, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math';
import type { Database } from '../../db/database.ts';
import { executePrepared } from '../../db/prepared-query.ts';
import type { CustomerSales } from './tables.ts';

// `changed_rows` compares each changed row of customer_sales with what it was before its increment.
// `first_dates` does the same for each customer's first order, which a cancellation or an import of
// older orders can move.
function buildUpdateStatement(incrementSource: SQL): SQL {
  return sql`
  with changed_rows as (
    select store_id, customer_id, sales.period, period_start,
      order_count - "orderCount" > 0 as had_orders,
      order_count > 0 as has_orders
    from ${incrementSource}
    cross join lateral (
      select * from customer_sales
      where (store_id, customer_id, period, period_start)
        = ("storeId", "customerId", increment.period, "periodStart")
      limit 1) as sales
  ),
  first_dates as (
    select store_id,
      least(unchanged.first_date, changed.old_first_date) as old_first_date,
      least(unchanged.first_date, changed.new_first_date) as new_first_date
    from (
      select store_id, customer_id, array_agg(period_start) as dates,
        min(period_start) filter (where had_orders) as old_first_date,
        min(period_start) filter (where has_orders) as new_first_date
      from changed_rows where period = 'day' group by store_id, customer_id) as changed
    cross join lateral (
      select min(period_start) as first_date from customer_sales
      where (store_id, customer_id, period) = (changed.store_id, changed.customer_id, 'day')
        and order_count > 0 and period_start <> all (changed.dates)) as unchanged
  ),
  increments (store_id, period, period_start, customer_count, new_customer_count) as (
    select store_id, period, period_start, has_orders::int - had_orders::int, 0 from changed_rows
    union all select store_id, 'day', old_first_date, 0, -1 from first_dates
    union all select store_id, 'day', new_first_date, 0, 1 from first_dates
  )
  insert into customer_counts (store_id, period, period_start, customer_count, new_customer_count)
  select store_id, period, period_start, sum(customer_count), sum(new_customer_count)
  from increments
  where period_start is not null
  group by store_id, period, period_start
  having sum(customer_count) <> 0 or sum(new_customer_count) <> 0
  order by store_id, period, period_start
  on conflict (store_id, period, period_start) do update set
    customer_count = customer_counts.customer_count + excluded.customer_count,
    new_customer_count = customer_counts.new_customer_count + excluded.new_customer_count`;
}

/** Call it after `increments` were added to `customerSales`, whose row locks it relies on. */
export async function updateCustomerCounts(
  database: Database,
  increments: CustomerSales[],
): Promise<void> {
  const changes = listOrderCountChanges(increments);
  if (changes.length === 0) return;
  const source = sql`json_to_recordset(${JSON.stringify(changes)}) as increment (
    "storeId" uuid, "customerId" uuid, period period, "periodStart" date, "orderCount" integer)`;
  await executePrepared(database, buildUpdateStatement(source));
}

/** Like `updateCustomerCounts`, for a table that holds one increment per `customerSales` row. */
export async function updateCustomerCountsFromTable(
  database: Database,
  tableName: string,
): Promise<void> {
  const source = sql`(
    select store_id, customer_id, period, period_start, order_count
    from ${sql.identifier(tableName)} where order_count <> 0
  ) as increment ("storeId", "customerId", period, "periodStart", "orderCount")`;
  await database.execute(buildUpdateStatement(source));
}

/** Returns one increment per row whose order count changes. A payment changes none. */
function listOrderCountChanges(increments: CustomerSales[]): Partial<CustomerSales>[] {
  const groups = Map.groupBy(increments, (row) => row.customerId + row.period + row.periodStart);
  return [...groups.values()]
    .map((rows) => ({ ...rows[0], orderCount: sumBy(rows, (row) => row.orderCount) }))
    .filter((change) => change.orderCount !== 0);
}
