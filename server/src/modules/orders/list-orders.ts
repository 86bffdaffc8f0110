import { and, type Column, eq, gt, gte, isNull, lt, type SQL } from 'drizzle-orm';
import { getPeriodRange, toInstantRange } from '../../calendar/periods.ts';
import { getToday, type StoreContext } from '../../context.ts';
import { createKeyset, type Page, toPage } from '../../http/pagination.ts';
import { getCreditedTotal, type InvoiceBalance } from '../invoices/invoice-balance.ts';
import { invoices } from '../invoices/tables.ts';
import type { Metric } from '../metrics/schemas.ts';
import { selectOrderSummaries } from './order-summaries.ts';
import type { OrderListItem, OrderListQuery } from './schemas.ts';
import { orders } from './tables.ts';

const isUnpaid = gt(invoices.amountDue, 0);

const STATUS_CONDITIONS = {
  unpaid: isUnpaid,
  on_hold: eq(orders.status, 'on_hold'),
  failed_payment: and(isUnpaid, eq(invoices.paymentFailed, true)),
};

interface MetricDefinition {
  condition: SQL;
  getContribution: (invoice: InvoiceBalance & { discountAmount: number }) => number;
}

const METRIC_DEFINITIONS: Record<Metric, MetricDefinition> = {
  totalSales: {
    condition: isNull(invoices.voidedAt),
    getContribution: (invoice) => invoice.total - getCreditedTotal(invoice),
  },
  grossSales: {
    condition: isNull(invoices.voidedAt),
    getContribution: (invoice) => invoice.total + invoice.discountAmount,
  },
  paid: {
    condition: gt(invoices.appliedTotal, 0),
    getContribution: (invoice) => invoice.appliedTotal,
  },
  outstanding: { condition: isUnpaid, getContribution: (invoice) => invoice.amountDue },
};

export async function listOrders(
  context: StoreContext,
  query: OrderListQuery,
): Promise<Page<OrderListItem>> {
  const { status, customerId, cursor } = query;
  const metric = query.metric && METRIC_DEFINITIONS[query.metric];

  // Both tables hold the same sort key. Using that of the filtered table lets one index do both.
  const filtersInvoices = metric !== undefined || (status !== undefined && status !== 'on_hold');
  const [sortColumn, idColumn] = filtersInvoices
    ? [invoices.createdAt, invoices.orderId]
    : [orders.createdAt, orders.id];
  const keyset = createKeyset({
    sortColumn,
    sortType: 'instant',
    idColumn,
    direction: 'descending',
    cursor,
  });

  const rows = await selectOrderSummaries(context, {
    ...keyset,
    condition: and(
      keyset.condition,
      status && STATUS_CONDITIONS[status],
      metric?.condition,
      buildPeriodCondition(context, query, sortColumn),
      customerId ? eq(orders.customerId, customerId) : undefined,
    ),
  });
  const items = rows.map((row) => ({ ...row, contribution: metric?.getContribution(row) }));
  return toPage(items, (item) => item.createdAt);
}

function buildPeriodCondition(
  context: StoreContext,
  { period, referenceDate }: OrderListQuery,
  createdAtColumn: Column,
): SQL | undefined {
  if (!period) return undefined;
  const range = getPeriodRange(period, referenceDate ?? getToday(context));
  const { start, end } = toInstantRange(range, context.store.timezone);
  return and(gte(createdAtColumn, start), lt(createdAtColumn, end));
}
