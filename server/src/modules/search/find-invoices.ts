import { eq } from 'drizzle-orm';
import { parseDigits } from 'libphonenumber-js';
import type { StoreContext } from '../../context.ts';
import { selectInvoiceSummaries } from '../invoices/invoice-summaries.ts';
import type { InvoiceSummary } from '../invoices/schemas.ts';
import { invoices } from '../invoices/tables.ts';

/** "INV-1126", "inv1126", "Invoice #1126" or "1126": bank statements spell it in many ways. */
const INVOICE_NUMBER_PATTERN = /^(?:inv(?:oice)?)?[\s#.-]*(\p{Nd}+)$/iu;

/** Finds the invoice whose whole number is the query. */
export async function findInvoices(
  context: StoreContext,
  query: string,
): Promise<InvoiceSummary[]> {
  const digits = INVOICE_NUMBER_PATTERN.exec(query.normalize('NFKC'))?.[1];
  if (!digits) return [];
  return selectInvoiceSummaries(context, {
    condition: eq(invoices.number, `INV-${parseDigits(digits)}`),
    orderBy: [],
    limit: 1,
  });
}
