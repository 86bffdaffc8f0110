import { sumBy } from 'es-toolkit/math';
import { refundInvoice, refundUnapplied } from '../ledger/corrections.ts';
import type { LedgerDraft } from '../ledger/ledger-draft.ts';
import { listExternalPayments, listRelatedPayments, type OrderAccount } from './order-accounts.ts';
import { getKnownPaidAmount } from './order-payments.ts';
import { createFieldError } from './record-assertions.ts';

// Like a payment, one refund can be known from an order's `refundedAmount`, from a refund record
// and from the app. Both exported functions return the amount that they added to the ledger.

/** Money that finance has voided or moved to another order cannot be refunded, and is skipped. */
export async function applyRefundedAmount(
  draft: LedgerDraft,
  account: OrderAccount,
  refundedAmount: number,
): Promise<number> {
  const knownAmount = getKnownRefundedAmount(draft, account);
  const newAmount = Math.min(refundedAmount - knownAmount, getRefundableAmount(draft, account));
  if (newAmount <= 0) return 0;

  await refundOrderMoney(draft, account, newAmount);
  account.state.reportedRefundedAmount = knownAmount + newAmount;
  return newAmount;
}

export async function applyItemizedRefund(
  draft: LedgerDraft,
  account: OrderAccount,
  amount: number,
  reason: string | undefined,
): Promise<number> {
  const itemizedAmount = account.state.itemizedRefundedAmount + amount;
  const newAmount = Math.max(0, itemizedAmount - getKnownRefundedAmount(draft, account));
  const refundableAmount = getRefundableAmount(draft, account);
  if (newAmount > refundableAmount) {
    throw createFieldError(
      'exceeds_applied',
      'amount',
      `amount=${amount} exceeds refundableAmount=${refundableAmount}`,
    );
  }

  await refundOrderMoney(draft, account, newAmount, reason);
  account.state.itemizedRefundedAmount = itemizedAmount;
  return newAmount;
}

/** Returns surplus money first, which is not part of sales. The rest needs a credit note. */
async function refundOrderMoney(
  draft: LedgerDraft,
  account: OrderAccount,
  amount: number,
  reason?: string,
): Promise<void> {
  let surplusRemainder = Math.min(amount, getSurplusAmount(draft, account));
  const creditedAmount = amount - surplusRemainder;

  for (const payment of listRelatedPayments(draft, account)) {
    const refundedAmount = Math.min(surplusRemainder, payment.unapplied);
    if (refundedAmount > 0) refundUnapplied(draft, payment, { amount: refundedAmount, reason });
    surplusRemainder -= refundedAmount;
  }
  if (creditedAmount > 0)
    await refundInvoice(draft, account.invoice, { amount: creditedAmount, reason });
}

function getKnownRefundedAmount(draft: LedgerDraft, account: OrderAccount): number {
  const { state, invoice } = account;
  // In the app, a cancelled order is refunded through the payments that it released.
  const payments = invoice.voidedAt
    ? listRelatedPayments(draft, account)
    : listExternalPayments(draft, account);
  return Math.max(
    state.reportedRefundedAmount,
    state.itemizedRefundedAmount,
    invoice.refundedTotal,
    sumBy(payments, (payment) => payment.refundedTotal),
  );
}

function getRefundableAmount(draft: LedgerDraft, account: OrderAccount): number {
  return account.invoice.appliedTotal + getSurplusAmount(draft, account);
}

/** Returns the order's money that an overpayment, a lower total or a cancellation left unapplied. */
function getSurplusAmount(draft: LedgerDraft, account: OrderAccount): number {
  const heldAmount = getKnownPaidAmount(account) - getKnownRefundedAmount(draft, account);
  const unappliedAmount = sumBy(
    listRelatedPayments(draft, account),
    (payment) => payment.unapplied,
  );
  return Math.max(0, Math.min(heldAmount - account.invoice.appliedTotal, unappliedAmount));
}
