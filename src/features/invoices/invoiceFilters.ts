import type { InvoiceFilter } from '@/api/generated';
import { zInvoiceFilter } from '@/api/generated/zod.gen';

export const EMPTY_FILTER_TEXTS: Record<InvoiceFilter, { title: string; message: string }> = {
  open: { title: 'No open invoices', message: 'Nothing is due on any invoice.' },
  overdue: { title: 'No overdue invoices', message: 'No invoice is past its due date.' },
  paid: { title: 'No paid invoices', message: 'Invoices appear here once they are paid in full.' },
};

/** Any other value of the route parameter means all invoices. */
export function parseInvoiceFilter(parameter: string | undefined): InvoiceFilter | undefined {
  return zInvoiceFilter.safeParse(parameter).data;
}
