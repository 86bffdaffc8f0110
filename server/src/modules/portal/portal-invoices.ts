import { eq } from 'drizzle-orm';
import type { Page } from '../../http/pagination.ts';
import { listInvoices } from '../invoices/list-invoices.ts';
import type { InvoiceListQuery, InvoiceSummary } from '../invoices/schemas.ts';
import { invoices } from '../invoices/tables.ts';
import { type Badge, getInvoiceBadge } from '../printable-documents/badges.ts';
import {
  getInvoiceDocument,
  type InvoiceDocument,
} from '../printable-documents/get-invoice-document.ts';
import type { PortalContext } from './portal-access.ts';

// A colleague's invoices are not visible, although the customer's payments can settle them.

export function getPortalInvoice(
  context: PortalContext,
  invoiceId: string,
): Promise<InvoiceDocument> {
  return getInvoiceDocument(context, invoiceId, eq(invoices.customerId, context.customer.id));
}

export async function listPortalInvoices(
  context: PortalContext,
  query: Omit<InvoiceListQuery, 'customerId'>,
): Promise<Page<InvoiceSummary & { badge: Badge }>> {
  const page = await listInvoices(context, { ...query, customerId: context.customer.id });
  const items = page.items.map((invoice) => ({ ...invoice, badge: getInvoiceBadge(invoice) }));
  return { ...page, items };
}
