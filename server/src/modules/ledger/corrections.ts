import { randomUUID } from 'node:crypto';
import { ApiError } from '../../http/api-error.ts';
import type { Invoice } from '../invoices/tables.ts';
import type { Payment } from '../payments/tables.ts';
import {
  assertNotVoid,
  assertWithinAmountDue,
  assertWithinUnapplied,
} from './balance-assertions.ts';
import { appendEntry, changeInvoice, changePayment, type LedgerDraft } from './ledger-draft.ts';
import { reverseNewestAllocations } from './open-allocations.ts';
import { filterOpenEntries, listEntries } from './open-entries.ts';

// The draft must hold every invoice and payment that is passed to these functions.

interface Correction {
  /** The id of the resulting ledger entry; generated if absent. */
  id?: string;
  amount: number;
  reason?: string;
}

interface OpenWriteOff {
  id: string;
  remainingAmount: number;
}

export function refundUnapplied(draft: LedgerDraft, payment: Payment, refund: Correction): void {
  assertWithinUnapplied(payment, refund.amount);
  changePayment(payment, { refundedTotal: payment.refundedTotal + refund.amount });
  appendEntry(draft, { ...toEntryFields(refund), type: 'payment_refund', paymentId: payment.id });
}

/** Refunds applied money from the payments that it came from, and credits the invoice with it. */
export async function refundInvoice(
  draft: LedgerDraft,
  invoice: Invoice,
  refund: Correction,
): Promise<void> {
  const { amount, reason } = refund;
  const { appliedTotal } = invoice;
  assertNotVoid(invoice);
  if (amount > appliedTotal) {
    throw new ApiError('exceeds_applied', `amount=${amount} exceeds appliedTotal=${appliedTotal}`, {
      details: { appliedTotal },
    });
  }

  for (const reversal of await reverseNewestAllocations(draft, invoice, amount)) {
    refundUnapplied(draft, reversal.payment, { amount: reversal.amount, reason });
  }
  changeInvoice(invoice, { refundedTotal: invoice.refundedTotal + amount });
  appendEntry(draft, { ...toEntryFields(refund), type: 'order_refund', invoiceId: invoice.id });
}

export function writeOffInvoice(draft: LedgerDraft, invoice: Invoice, writeOff: Correction): void {
  assertWithinAmountDue(invoice, writeOff.amount);
  changeInvoice(invoice, { writtenOffTotal: invoice.writtenOffTotal + writeOff.amount });
  appendEntry(draft, { ...toEntryFields(writeOff), type: 'write_off', invoiceId: invoice.id });
}

/** Returns the write-offs that are not fully reversed, newest first. */
export async function listOpenWriteOffs(
  draft: LedgerDraft,
  invoice: Invoice,
): Promise<OpenWriteOff[]> {
  if (invoice.writtenOffTotal === 0) return [];
  return filterOpenEntries(await listEntries(draft, 'invoiceId', invoice.id), 'write_off');
}

/** Makes `amount` of a write-off due again. */
export function reverseWriteOff(
  draft: LedgerDraft,
  invoice: Invoice,
  writeOff: OpenWriteOff,
  amount: number = writeOff.remainingAmount,
): void {
  assertNotVoid(invoice);
  writeOff.remainingAmount -= amount;
  changeInvoice(invoice, { writtenOffTotal: invoice.writtenOffTotal - amount });
  appendEntry(draft, {
    type: 'write_off_reversal',
    amount,
    invoiceId: invoice.id,
    reversedEntryId: writeOff.id,
  });
}

function toEntryFields({ id = randomUUID(), amount, reason }: Correction): {
  id: string;
  amount: number;
  reason: string | null;
} {
  return { id, amount, reason: reason || null };
}
