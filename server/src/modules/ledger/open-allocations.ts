import type { Invoice } from '../invoices/tables.ts';
import type { Payment } from '../payments/tables.ts';
import { type OpenAllocation, reverseAllocation } from './allocations.ts';
import type { LedgerDraft } from './ledger-draft.ts';
import { getLockedPayment, lockPayments } from './locks.ts';
import { filterOpenEntries, listEntries } from './open-entries.ts';

/** Returns the open allocations of a locked invoice, newest first, and locks their payments. */
export async function lockInvoiceAllocations(
  draft: LedgerDraft,
  invoice: Invoice,
): Promise<OpenAllocation[]> {
  if (invoice.appliedTotal === 0) return [];
  const entries = await listEntries(draft, 'invoiceId', invoice.id);
  const allocations = filterOpenEntries(entries, 'allocation');
  const unlockedPaymentIds = allocations
    .map((allocation) => allocation.paymentId)
    .filter((paymentId) => !draft.payments.has(paymentId));
  if (unlockedPaymentIds.length > 0) await lockPayments(draft, unlockedPaymentIds);
  return allocations;
}

/**
 * Reverses `totalAmount` of a locked invoice's allocations, newest first. Returns the amount that
 * each reversal returned to its payment.
 */
export async function reverseNewestAllocations(
  draft: LedgerDraft,
  invoice: Invoice,
  totalAmount: number,
): Promise<{ payment: Payment; amount: number }[]> {
  const reversals = [];
  let remainder = totalAmount;
  for (const allocation of await lockInvoiceAllocations(draft, invoice)) {
    if (remainder === 0) break;
    const amount = Math.min(remainder, allocation.remainingAmount);
    reverseAllocation(draft, allocation, amount);
    reversals.push({ payment: getLockedPayment(draft, allocation.paymentId), amount });
    remainder -= amount;
  }
  return reversals;
}
