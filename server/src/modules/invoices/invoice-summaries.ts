import { and, eq, type SQL, sql } from 'drizzle-orm';
import { countDaysBetween } from '../../calendar/dates.ts';
import { getToday, type StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import type { Keyset } from '../../http/pagination.ts';
import { customers } from '../customers/tables.ts';
import {
  getDisplayedPaymentStatus,
  getInvoiceStatus,
  type InvoiceBalance,
} from './invoice-balance.ts';
import type { InvoiceSummary } from './schemas.ts';
import { invoices } from './tables.ts';

/** The predicate of the partial indexes. A bound parameter would hide them from a prepared query. */
export const hasAmountDue: SQL = sql`${invoices.amountDue} > 0`;

export async function selectInvoiceSummaries(
  context: StoreContext,
  { condition, orderBy, limit }: Keyset,
): Promise<InvoiceSummary[]> {
  const rows = await context.database
    .select({
      id: invoices.id,
      number: invoices.number,
      orderId: invoices.orderId,
      customerId: invoices.customerId,
      customerName: customers.name,
      createdAt: invoices.createdAt,
      dueDate: invoices.dueDate,
      total: invoices.total,
      appliedTotal: invoices.appliedTotal,
      refundedTotal: invoices.refundedTotal,
      writtenOffTotal: invoices.writtenOffTotal,
      amountDue: invoices.amountDue,
      paymentFailed: invoices.paymentFailed,
      voidedAt: invoices.voidedAt,
    })
    .from(invoices)
    .innerJoin(customers, matchRecord(customers, invoices.storeId, invoices.customerId))
    .where(and(eq(invoices.storeId, context.store.id), condition))
    .orderBy(...orderBy)
    .limit(limit);

  const today = getToday(context);
  return rows.map((row) => ({ ...row, ...deriveInvoiceState(row, today) }));
}

export function deriveInvoiceState(
  invoice: InvoiceBalance & { dueDate: string },
  today: string,
): Pick<InvoiceSummary, 'status' | 'displayedPaymentStatus' | 'daysOverdue'> {
  return {
    status: getInvoiceStatus(invoice),
    displayedPaymentStatus: getDisplayedPaymentStatus(invoice),
    daysOverdue: invoice.amountDue > 0 ? countDaysOverdue(invoice.dueDate, today) : 0,
  };
}

function countDaysOverdue(dueDate: string, today: string): number {
  return dueDate < today ? countDaysBetween(dueDate, today) : 0;
}
