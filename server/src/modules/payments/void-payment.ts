import type { StoreContext } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { type OpenAllocation, reverseAllocation } from '../ledger/allocations.ts';
import { changeLedger } from '../ledger/change-ledger.ts';
import { appendEntry, changePayment, type LedgerDraft } from '../ledger/ledger-draft.ts';
import { getLockedInvoice, getLockedPayment, lockInvoices, lockPayments } from '../ledger/locks.ts';
import { filterOpenEntries, listEntries } from '../ledger/open-entries.ts';
import { recordPaymentFailure } from '../orders/record-payment-failure.ts';
import { changeStoreRecords } from '../stores/announce-change.ts';
import { getPayment } from './get-payment.ts';
import type { PaymentDetail } from './schemas.ts';

/** Voiding a voided payment changes nothing, so a retry after a lost response succeeds. */
export async function voidPayment(
  context: StoreContext,
  paymentId: string,
  reason: string,
): Promise<PaymentDetail> {
  for (;;) {
    await changeStoreRecords(context, (transaction) =>
      changeLedger(transaction, async (draft) => {
        const allocations = await tryLockAllocations(draft, paymentId);
        if (allocations) await applyVoid(draft, paymentId, allocations, reason);
      }),
    );
    const payment = await getPayment(context, paymentId);
    if (payment.voidedAt) return payment;
  }
}

/**
 * Locks the invoices that a payment is allocated to, then the payment. Returns null if another
 * invoice received an allocation in between: locking it after the payment could deadlock, so the
 * caller starts a new transaction.
 */
async function tryLockAllocations(
  draft: LedgerDraft,
  paymentId: string,
): Promise<OpenAllocation[] | null> {
  const expectedAllocations = await listOpenAllocations(draft, paymentId);
  await lockInvoices(
    draft,
    expectedAllocations.map((allocation) => allocation.invoiceId),
  );
  await lockPayments(draft, [paymentId]);

  const allocations = await listOpenAllocations(draft, paymentId);
  return allocations.every(({ invoiceId }) => draft.invoices.has(invoiceId)) ? allocations : null;
}

async function listOpenAllocations(
  draft: LedgerDraft,
  paymentId: string,
): Promise<OpenAllocation[]> {
  return filterOpenEntries(await listEntries(draft, 'paymentId', paymentId), 'allocation');
}

async function applyVoid(
  draft: LedgerDraft,
  paymentId: string,
  allocations: OpenAllocation[],
  reason: string,
): Promise<void> {
  const payment = getLockedPayment(draft, paymentId);
  if (payment.voidedAt) return;
  if (payment.refundedTotal > 0) {
    throw new ApiError(
      'payment_refunded',
      `payment with id=${paymentId} has refundedTotal=${payment.refundedTotal}`,
    );
  }

  for (const allocation of allocations) reverseAllocation(draft, allocation);
  changePayment(payment, { voidedAt: draft.transaction.now });
  appendEntry(draft, { type: 'payment_void', amount: payment.amount, paymentId, reason });

  if (reason.toLowerCase() !== 'bounced') return;
  for (const invoiceId of new Set(allocations.map((allocation) => allocation.invoiceId))) {
    await recordPaymentFailure(draft.transaction, getLockedInvoice(draft, invoiceId), reason);
  }
}
