import { getTableColumns, getTableName, type SQL, sql, type Table } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { OPEN_ORDER_STATUSES } from '../../orders/order-status.ts';
import {
  customerCounts,
  customerSales,
  dailyRegistrations,
  dailyTotals,
  productSales,
} from '../../rollups/tables.ts';
import type { Store } from '../../stores/tables.ts';
import type { LedgerEntry } from '../tables.ts';
import type { Comparison } from './compare-rows.ts';
import {
  recomputeCustomerCounts,
  recomputeCustomerSales,
  recomputeDailyRegistrations,
  recomputeDailyTotals,
  recomputeProductSales,
} from './recomputed-rollups.ts';

/** Pairs every derived value of a store with its recomputation. */
export function listComparisons(store: Store): Comparison[] {
  return [
    compareOrdersWithLines(store),
    compareInvoicesWithOrders(store),
    compareInvoicesWithEntries(store),
    comparePaymentsWithEntries(store),
    compareReversalsWithEntries(store),
    compareRollup(store, dailyTotals, recomputeDailyTotals(store)),
    compareRollup(store, customerSales, recomputeCustomerSales(store)),
    compareRollup(store, customerCounts, recomputeCustomerCounts(store)),
    compareRollup(store, productSales, recomputeProductSales(store)),
    compareRollup(store, dailyRegistrations, recomputeDailyRegistrations(store)),
    compareReservedStock(store),
  ];
}

/** External orders are left out, because they keep the totals that were sent. */
function compareOrdersWithLines(store: Store): Comparison {
  const isAppOrder = sql`orders.store_id = ${store.id} and source = 'app'`;
  return {
    tableName: 'orders',
    columnNames: ['number', 'id', 'item_count', 'subtotal'],
    keyColumnCount: 2,
    stored: sql`select number, id, item_count, subtotal from orders where ${isAppOrder}`,
    expected: sql`
      select number, orders.id, sum(quantity), sum(line_total)
      from orders
      join order_lines on order_lines.store_id = orders.store_id and order_id = orders.id
      where ${isAppOrder}
      group by orders.store_id, orders.id`,
  };
}

function compareInvoicesWithOrders(store: Store): Comparison {
  const copiedNames = [
    'customer_id',
    'created_at',
    'discount_amount',
    'shipping_amount',
    'tax',
    'total',
  ];
  const copiedColumns = sql.raw(copiedNames.join(', '));
  return {
    tableName: 'invoices',
    columnNames: ['order_id', ...copiedNames, 'issue_date', 'is_void', 'is_storefront_order'],
    keyColumnCount: 1,
    stored: sql`
      select order_id, ${copiedColumns}, issue_date, voided_at is not null, is_storefront_order
      from invoices where store_id = ${store.id}`,
    expected: sql`
      select id, ${copiedColumns}, (created_at at time zone ${store.timezone})::date,
        status = 'cancelled', source = 'storefront'
      from orders where store_id = ${store.id}`,
  };
}

function compareInvoicesWithEntries(store: Store): Comparison {
  const applied = sumEntries('allocation', 'allocation_reversal');
  const refunded = sumEntries('order_refund');
  const writtenOff = sumEntries('write_off', 'write_off_reversal');
  const columnNames = [
    'number',
    'id',
    'applied_total',
    'refunded_total',
    'written_off_total',
    'amount_due',
  ];
  return {
    tableName: 'invoices',
    columnNames,
    keyColumnCount: 2,
    stored: sql`select ${sql.raw(columnNames.join(', '))} from invoices where store_id = ${store.id}`,
    expected: sql`
      select number, invoices.id, ${applied}, ${refunded}, ${writtenOff},
        case when voided_at is null then total - ${applied} - ${refunded} - ${writtenOff} else 0 end
      from invoices
      left join ledger_entries entry on entry.store_id = invoices.store_id and invoice_id = invoices.id
      where invoices.store_id = ${store.id}
      group by invoices.store_id, invoices.id`,
  };
}

function comparePaymentsWithEntries(store: Store): Comparison {
  const applied = sumEntries('allocation', 'allocation_reversal');
  const refunded = sumEntries('payment_refund');
  const voided = sumEntries('payment_void');
  return {
    tableName: 'payments',
    columnNames: [
      'id',
      'applied_total',
      'refunded_total',
      'unapplied',
      'is_voided',
      'received_date',
    ],
    keyColumnCount: 1,
    stored: sql`
      select id, applied_total, refunded_total, unapplied, voided_at is not null, received_date
      from payments where store_id = ${store.id}`,
    expected: sql`
      select payments.id, ${applied}, ${refunded},
        payments.amount - ${applied} - ${refunded} - ${voided}, ${voided} > 0,
        (received_at at time zone ${store.timezone})::date
      from payments
      left join ledger_entries entry on entry.store_id = payments.store_id and payment_id = payments.id
      where payments.store_id = ${store.id}
      group by payments.store_id, payments.id`,
  };
}

/** The reversals of an allocation or a write-off must not exceed it. */
function compareReversalsWithEntries(store: Store): Comparison {
  const reversedEntries = sql`
    ledger_entries entry
    join ledger_entries reversal
      on reversal.store_id = entry.store_id and reversal.reversed_entry_id = entry.id
    where entry.store_id = ${store.id}
    group by entry.store_id, entry.id`;
  return {
    tableName: 'ledger_entries',
    columnNames: ['id', 'reversed_amount'],
    keyColumnCount: 1,
    stored: sql`select entry.id, sum(reversal.amount) from ${reversedEntries}`,
    expected: sql`select entry.id, least(sum(reversal.amount), entry.amount) from ${reversedEntries}`,
  };
}

function compareRollup(store: Store, table: Table, expected: SQL): Comparison {
  const columns = getTableColumns(table);
  const columnNames = Object.keys(columns).map(toSnakeCase);
  return {
    tableName: getTableName(table),
    columnNames,
    // A rollup's key columns precede its sums.
    keyColumnCount: Object.values(columns).findIndex((column) => column.dataType === 'number'),
    stored: sql`select ${sql.raw(columnNames.join(', '))} from ${table} where store_id = ${store.id}`,
    expected,
  };
}

function compareReservedStock(store: Store): Comparison {
  return {
    tableName: 'inventory_levels',
    columnNames: ['product_id', 'location_id', 'reserved'],
    keyColumnCount: 2,
    stored: sql`
      select product_id, location_id, reserved from inventory_levels where store_id = ${store.id}`,
    expected: sql`
      select product_id, location_id, sum(stock_quantity)
      from orders
      join order_lines on order_lines.store_id = orders.store_id and order_id = orders.id
      where orders.store_id = ${store.id} and status in ${OPEN_ORDER_STATUSES} and stock_quantity > 0
      group by product_id, location_id`,
  };
}

/** Sums the rows aliased `entry` that have `type`, less those that have `reversalType`. */
function sumEntries(type: LedgerEntry['type'], reversalType?: LedgerEntry['type']): SQL {
  const sum = sql`coalesce(sum(entry.amount) filter (where entry.type = ${type}), 0)`;
  return reversalType ? sql`(${sum} - ${sumEntries(reversalType)})` : sum;
}
