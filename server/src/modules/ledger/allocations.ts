import type { StoreContext } from '../../context.ts';
import { matchRecords } from '../../db/expressions.ts';
import { ApiError } from '../../http/api-error.ts';
import { customers } from '../customers/tables.ts';
import type { Invoice } from '../invoices/tables.ts';
import type { Payment } from '../payments/tables.ts';
import { assertWithinAmountDue, assertWithinUnapplied } from './balance-assertions.ts';
import { appendEntry, changeInvoice, changePayment, type LedgerDraft } from './ledger-draft.ts';
import { getLockedInvoice, getLockedPayment } from './locks.ts';

/** An allocation of which `remainingAmount` is not reversed. */
export interface OpenAllocation {
  id: string;
  paymentId: string;
  invoiceId: string;
  remainingAmount: number;
}

/** Throws unless the payment and the invoices all belong to one customer or to one company. */
export async function assertSameAccount(
  { database, store }: StoreContext,
  payment: Payment,
  targetInvoices: Invoice[],
): Promise<void> {
  const customerIds = [...new Set([payment, ...targetInvoices].map((row) => row.customerId))];
  if (customerIds.length === 1) return;

  const rows = await database
    .selectDistinct({ companyId: customers.companyId })
    .from(customers)
    .where(matchRecords(customers, store.id, customerIds));
  if (rows.length > 1 || !rows[0]?.companyId) {
    throw new ApiError(
      'customer_mismatch',
      `customerIds=${customerIds.join(',')} do not belong to one company`,
    );
  }
}

export function allocatePayment(
  draft: LedgerDraft,
  payment: Payment,
  invoice: Invoice,
  amount: number,
): OpenAllocation {
  assertWithinUnapplied(payment, amount);
  assertWithinAmountDue(invoice, amount);
  changePayment(payment, { appliedTotal: payment.appliedTotal + amount });
  changeInvoice(invoice, { appliedTotal: invoice.appliedTotal + amount, paymentFailed: false });

  const references = { paymentId: payment.id, invoiceId: invoice.id };
  const { id } = appendEntry(draft, { type: 'allocation', amount, ...references });
  return { id, ...references, remainingAmount: amount };
}

/** Returns `amount` of an allocation to its payment. The draft must hold the payment and invoice. */
export function reverseAllocation(
  draft: LedgerDraft,
  allocation: OpenAllocation,
  amount: number = allocation.remainingAmount,
): void {
  const { id, paymentId, invoiceId } = allocation;
  const payment = getLockedPayment(draft, paymentId);
  const invoice = getLockedInvoice(draft, invoiceId);

  allocation.remainingAmount -= amount;
  changePayment(payment, { appliedTotal: payment.appliedTotal - amount });
  changeInvoice(invoice, { appliedTotal: invoice.appliedTotal - amount });
  appendEntry(draft, {
    type: 'allocation_reversal',
    amount,
    paymentId,
    invoiceId,
    reversedEntryId: id,
  });
}
