import { randomUUID } from 'node:crypto';
import type { StoreContext } from '../../context.ts';
import { computeAmountDue } from '../invoices/invoice-balance.ts';
import type { Invoice } from '../invoices/tables.ts';
import { computeUnapplied } from '../payments/payment-balance.ts';
import type { Payment } from '../payments/tables.ts';
import type { LedgerEntry } from './tables.ts';

export interface TrackedRow<Row> {
  /** The row as it was locked; absent for a new row. */
  stored?: Readonly<Row>;
  current: Row;
}

/** Order lines that start (`sign` 1) or stop (`sign` -1) counting as sold. */
export interface SoldLinesChange {
  sign: 1 | -1;
  saleDate: string;
  lines: { productId: string | null; quantity: number; lineTotal: number }[];
}

/**
 * The money changes of one transaction. An operation locks invoices and payments into the draft and
 * changes them in memory; `changeLedger` then writes them, their entries and the rollups together.
 */
export interface LedgerDraft {
  transaction: StoreContext;
  invoices: Map<string, TrackedRow<Invoice>>;
  payments: Map<string, TrackedRow<Payment>>;
  entries: LedgerEntry[];
  soldLinesChanges: SoldLinesChange[];
}

export function createLedgerDraft(transaction: StoreContext): LedgerDraft {
  return {
    transaction,
    invoices: new Map(),
    payments: new Map(),
    entries: [],
    soldLinesChanges: [],
  };
}

/** Changes an invoice of a draft in place, keeping `amountDue` consistent. */
export function changeInvoice(
  invoice: Invoice,
  changes: Partial<Omit<Invoice, 'amountDue'>>,
): void {
  Object.assign(invoice, changes);
  invoice.amountDue = computeAmountDue(invoice);
}

/** Changes a payment of a draft in place, keeping `unapplied` consistent. */
export function changePayment(
  payment: Payment,
  changes: Partial<Omit<Payment, 'unapplied'>>,
): void {
  Object.assign(payment, changes);
  payment.unapplied = computeUnapplied(payment);
}

export function appendEntry(
  draft: LedgerDraft,
  fields: Pick<LedgerEntry, 'type' | 'amount'> & Partial<LedgerEntry>,
): LedgerEntry {
  const { store, user, now } = draft.transaction;
  const entry = {
    storeId: store.id,
    id: randomUUID(),
    paymentId: null,
    invoiceId: null,
    reversedEntryId: null,
    reason: null,
    authorId: user?.id ?? null,
    createdAt: now,
    ...fields,
  };
  draft.entries.push(entry);
  return entry;
}
