import { and, eq, type SQL } from 'drizzle-orm';
import { equalsAny, matchRecords } from '../../db/expressions.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { type Invoice, invoices } from '../invoices/tables.ts';
import { type Payment, payments } from '../payments/tables.ts';
import type { LedgerDraft, TrackedRow } from './ledger-draft.ts';

// Lock all of an operation's invoices in one call, then all of its payments in one call.

export function lockInvoices(draft: LedgerDraft, invoiceIds: string[]): Promise<Invoice[]> {
  return lockMatchingInvoices(draft, equalsAny(invoices.id, invoiceIds));
}

export function lockOrderInvoices(draft: LedgerDraft, orderIds: string[]): Promise<Invoice[]> {
  return lockMatchingInvoices(draft, equalsAny(invoices.orderId, orderIds));
}

export async function lockInvoice(draft: LedgerDraft, invoiceId: string): Promise<Invoice> {
  await lockInvoices(draft, [invoiceId]);
  return getLockedInvoice(draft, invoiceId);
}

export async function lockPayments(draft: LedgerDraft, paymentIds: string[]): Promise<Payment[]> {
  const { database, store } = draft.transaction;
  const rows = await database
    .select()
    .from(payments)
    .where(matchRecords(payments, store.id, paymentIds))
    .orderBy(payments.id)
    .for('update');
  return trackRows(draft.payments, rows);
}

export function getLockedInvoice(draft: LedgerDraft, invoiceId: string): Invoice {
  const invoice = draft.invoices.get(invoiceId)?.current;
  if (!invoice) throw createNotFoundError('invoice', invoiceId);
  return invoice;
}

export function getLockedPayment(draft: LedgerDraft, paymentId: string): Payment {
  const payment = draft.payments.get(paymentId)?.current;
  if (!payment) throw createNotFoundError('payment', paymentId);
  return payment;
}

async function lockMatchingInvoices(draft: LedgerDraft, condition: SQL): Promise<Invoice[]> {
  const { database, store } = draft.transaction;
  const rows = await database
    .select()
    .from(invoices)
    .where(and(eq(invoices.storeId, store.id), condition))
    .orderBy(invoices.id)
    .for('update');
  return trackRows(draft.invoices, rows);
}

/** A row that the draft already holds keeps its unsaved changes. */
function trackRows<Row extends { id: string }>(
  trackedRows: Map<string, TrackedRow<Row>>,
  rows: Row[],
): Row[] {
  return rows.map((row) => {
    const trackedRow = trackedRows.get(row.id) ?? { stored: row, current: { ...row } };
    trackedRows.set(row.id, trackedRow);
    return trackedRow.current;
  });
}
