import { and, eq, gt, isNull, lt, or, type SQL } from 'drizzle-orm';
import { getToday, type StoreContext } from '../../context.ts';
import { createKeyset, type Page, toPage } from '../../http/pagination.ts';
import { hasAmountDue, selectInvoiceSummaries } from './invoice-summaries.ts';
import type { InvoiceListQuery, InvoiceSummary } from './schemas.ts';
import { invoices } from './tables.ts';

const EARLIEST_DUE_FIRST = { field: 'dueDate', sortType: 'date', direction: 'ascending' } as const;
const NEWEST_FIRST = { field: 'createdAt', sortType: 'instant', direction: 'descending' } as const;

/** Leaves out the invoices that credit notes alone have settled. */
const isPaid = and(
  eq(invoices.amountDue, 0),
  isNull(invoices.voidedAt),
  or(gt(invoices.appliedTotal, 0), eq(invoices.total, 0)),
);

export async function listInvoices(
  context: StoreContext,
  { filter, customerId, cursor }: InvoiceListQuery,
): Promise<Page<InvoiceSummary>> {
  const { field, ...sorting } =
    filter === 'open' || filter === 'overdue' ? EARLIEST_DUE_FIRST : NEWEST_FIRST;
  const keyset = createKeyset({
    ...sorting,
    sortColumn: invoices[field],
    idColumn: invoices.orderId,
    cursor,
  });
  const rows = await selectInvoiceSummaries(context, {
    ...keyset,
    condition: and(
      keyset.condition,
      buildFilterCondition(filter, getToday(context)),
      customerId ? eq(invoices.customerId, customerId) : undefined,
    ),
  });

  // The indexes break ties by `orderId`, so that is the id in the cursor.
  const keyedRows = rows.map((invoice) => ({ id: invoice.orderId, invoice }));
  const { items, nextCursor } = toPage(keyedRows, ({ invoice }) => invoice[field]);
  return { items: items.map(({ invoice }) => invoice), nextCursor };
}

function buildFilterCondition(filter: InvoiceListQuery['filter'], today: string): SQL | undefined {
  const conditions = {
    open: hasAmountDue,
    overdue: and(hasAmountDue, lt(invoices.dueDate, today)),
    paid: isPaid,
  };
  return filter && conditions[filter];
}
