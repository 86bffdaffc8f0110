import { and, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { getToday, type StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { companies } from '../companies/tables.ts';
import { customerCompanyCondition } from '../customers/customer-summaries.ts';
import { customers } from '../customers/tables.ts';
import { deriveInvoiceState } from '../invoices/invoice-summaries.ts';
import { type Invoice, invoices } from '../invoices/tables.ts';
import { orderLines, orders } from '../orders/tables.ts';
import {
  type AmountRow,
  breakDownTotal,
  listSettlementRows,
  type TotalBreakdown,
} from './amount-rows.ts';
import { type Badge, getInvoiceBadge } from './badges.ts';
import {
  CONTENT_COLUMN_NAMES,
  type DocumentContent,
  type PrintedLine,
  type Recipient,
  recipientFields,
  selectPrintedLines,
} from './document-fields.ts';

export interface InvoiceDocument
  extends DocumentContent, TotalBreakdown, Pick<Invoice, 'issueDate' | 'dueDate' | 'amountDue'> {
  title: string;
  orderNumber: string;
  badge: Badge;
  recipient: Recipient;
  lines: PrintedLine[];
  settlementRows: AmountRow[];
}

/** An invoice that does not meet `condition` is reported as missing. */
export async function getInvoiceDocument(
  context: StoreContext,
  invoiceId: string,
  condition?: SQL,
): Promise<InvoiceDocument> {
  const isOrderLine = matchRecord(orders, orderLines.storeId, orderLines.orderId);
  const [row] = await context.database
    .select({
      invoice: invoices,
      order: pick(orders, CONTENT_COLUMN_NAMES),
      recipient: recipientFields,
      lines: selectPrintedLines(orderLines, isOrderLine),
    })
    .from(invoices)
    .innerJoin(orders, matchRecord(orders, invoices.storeId, invoices.orderId))
    .innerJoin(customers, matchRecord(customers, invoices.storeId, invoices.customerId))
    .leftJoin(companies, customerCompanyCondition)
    .where(and(matchRecord(invoices, context.store.id, invoiceId), condition));
  if (!row) throw createNotFoundError('invoice', invoiceId);

  const { invoice, order, recipient, lines } = row;
  return {
    ...order,
    ...breakDownTotal(order),
    ...pick(invoice, ['number', 'issueDate', 'dueDate', 'amountDue']),
    title: `Invoice ${invoice.number}`,
    orderNumber: order.number,
    badge: getInvoiceBadge(deriveInvoiceState(invoice, getToday(context))),
    recipient,
    lines,
    settlementRows: listSettlementRows(invoice),
  };
}
