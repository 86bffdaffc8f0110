import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import { ALL_TIME, PERIODS } from '../../../calendar/periods.ts';
import { type DailyTotals, dailyTotals } from '../../rollups/tables.ts';
import type { Store } from '../../stores/tables.ts';

// Each function returns a SELECT of one store's rollup rows, in the column order of the rollup's
// table. They share no logic with the code that maintains the rollups, so each checks the other.

type StoreKey = Pick<Store, 'id' | 'timezone'>;
type DailySums = Partial<Record<Exclude<keyof DailyTotals, 'storeId' | 'localDate'>, SQL>>;

const DAILY_SUM_NAMES = Object.keys(getTableColumns(dailyTotals)).filter(
  (name) => name !== 'storeId' && name !== 'localDate',
);

export function recomputeDailyTotals(store: StoreKey): SQL {
  const activeInvoices = sql`invoices where store_id = ${store.id} and voided_at is null`;
  const activePayments = sql`payments where store_id = ${store.id} and voided_at is null`;
  const paymentRefunds = sql`ledger_entries where store_id = ${store.id} and type = 'payment_refund'`;

  const sources = [
    selectDailySums(activeInvoices, sql`issue_date`, {
      orderCount: sql`1`,
      storefrontOrderCount: sql`is_storefront_order::int`,
      unpaidCount: sql`(amount_due > 0)::int`,
      failedPaymentCount: sql`(amount_due > 0 and payment_failed)::int`,
      grossSales: sql`total + discount_amount`,
      discounts: sql`discount_amount`,
      refunds: sql`refunded_total + written_off_total`,
      tax: sql`tax`,
      shipping: sql`shipping_amount`,
      paid: sql`applied_total`,
      outstanding: sql`amount_due`,
    }),
    selectDailySums(activeInvoices, sql`due_date`, {
      dueCount: sql`(amount_due > 0)::int`,
      dueAmount: sql`amount_due`,
    }),
    selectDailySums(activePayments, sql`received_date`, {
      moneyReceived: sql`amount`,
      unapplied: sql`unapplied`,
      unappliedCount: sql`(unapplied > 0)::int`,
    }),
    selectDailySums(paymentRefunds, sql`(created_at at time zone ${store.timezone})::date`, {
      moneyRefunded: sql`amount`,
    }),
  ];
  const totals = DAILY_SUM_NAMES.map((name) => sql`sum(${sql.identifier(name)})`);
  return sql`
    select store_id, local_date, ${sql.join(totals, sql`, `)}
    from (${sql.join(sources, sql` union all `)}) sources
    group by store_id, local_date`;
}

export function recomputeCustomerSales(store: StoreKey): SQL {
  return sql`
    select store_id, period, period_start, customer_id,
      count(*), sum(total - refunded_total - written_off_total), sum(amount_due)
    from invoices, ${buildIssuePeriods()}
    where store_id = ${store.id} and voided_at is null
    group by store_id, period, period_start, customer_id`;
}

export function recomputeCustomerCounts(store: StoreKey): SQL {
  return sql`
    select store_id, period, period_start, count(distinct customer_id),
      count(distinct customer_id) filter (where period = 'day' and issue_date = first_date)
    from (
      select store_id, customer_id, issue_date,
        min(issue_date) over (partition by customer_id) as first_date
      from invoices where store_id = ${store.id} and voided_at is null
    ) active_invoices, ${buildIssuePeriods()}
    group by store_id, period, period_start`;
}

export function recomputeProductSales(store: StoreKey): SQL {
  return sql`
    select store_id, period, period_start, product_id, sum(quantity), sum(line_total)
    from invoices join order_lines using (store_id, order_id), ${buildIssuePeriods()}
    where store_id = ${store.id} and voided_at is null and product_id is not null
    group by store_id, period, period_start, product_id`;
}

export function recomputeDailyRegistrations(store: StoreKey): SQL {
  return sql`
    select store_id, (registered_at at time zone ${store.timezone})::date as local_date, count(*)
    from customers
    where store_id = ${store.id} and registered_at is not null
    group by store_id, local_date`;
}

/** Sums `source` per `localDate`. A column that `sums` does not name is zero. */
function selectDailySums(source: SQL, localDate: SQL, sums: DailySums): SQL {
  const expressions = new Map(Object.entries(sums));
  const columns = DAILY_SUM_NAMES.map(
    (name) => sql`sum(${expressions.get(name) ?? sql`0`}) as ${sql.identifier(name)}`,
  );
  return sql`
    select store_id, ${localDate} as local_date, ${sql.join(columns, sql`, `)}
    from ${source}
    group by store_id, local_date`;
}

/** A lateral table of the periods that contain an invoice's `issue_date`. */
function buildIssuePeriods(): SQL {
  const rows = PERIODS.map((period) => {
    const start =
      period === 'all' ? sql`${ALL_TIME.from}` : sql`date_trunc(${period}, issue_date::timestamp)`;
    return sql`(${period}::period, ${start}::date)`;
  });
  return sql`lateral (values ${sql.join(rows, sql`, `)}) periods (period, period_start)`;
}
