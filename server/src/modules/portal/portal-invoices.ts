import { and, asc, eq, type SQL } from 'drizzle-orm';
import { createKeyset, type Page, toPage } from '../../http/pagination.ts';
import { hasAmountDue, selectInvoiceSummaries } from '../invoices/invoice-summaries.ts';
import type { InvoiceSummary } from '../invoices/schemas.ts';
import { invoices } from '../invoices/tables.ts';
import { type Badge, getInvoiceBadge } from '../printable-documents/badges.ts';
import type { PortalContext } from './portal-access.ts';

type PortalInvoice = InvoiceSummary & { badge: Badge };

/** A colleague's invoices are not visible, although the customer's payments can settle them. */
export function matchVisibleInvoices({ customer }: PortalContext): SQL {
  return eq(invoices.customerId, customer.id);
}

/** Lists invoices, newest first. */
export async function listPortalInvoices(
  context: PortalContext,
  cursor: string | undefined,
): Promise<Page<PortalInvoice>> {
  const keyset = createKeyset({
    sortColumn: invoices.createdAt,
    sortType: 'instant',
    idColumn: invoices.orderId,
    direction: 'descending',
    cursor,
  });
  const summaries = await selectInvoiceSummaries(context, {
    ...keyset,
    condition: and(matchVisibleInvoices(context), keyset.condition),
  });
  const { items, nextCursor } = toPage(
    summaries.map((invoice) => ({ id: invoice.orderId, invoice })),
    ({ invoice }) => invoice.createdAt,
  );
  return { items: items.map(({ invoice }) => addBadge(invoice)), nextCursor };
}

/** Lists open invoices, earliest due date first. */
export async function listDueInvoices(
  context: PortalContext,
  limit: number,
): Promise<PortalInvoice[]> {
  const summaries = await selectInvoiceSummaries(context, {
    condition: and(matchVisibleInvoices(context), hasAmountDue),
    orderBy: [asc(invoices.dueDate), asc(invoices.orderId)],
    limit,
  });
  return summaries.map(addBadge);
}

function addBadge(invoice: InvoiceSummary): PortalInvoice {
  return { ...invoice, badge: getInvoiceBadge(invoice) };
}
