import { randomUUID } from 'node:crypto';
import { max } from 'date-fns/max';
import { sumBy } from 'es-toolkit/math';
import type { Invoice } from '../invoices/tables.ts';
import { allocatePayment } from '../ledger/allocations.ts';
import { listOpenWriteOffs, reverseWriteOff } from '../ledger/corrections.ts';
import type { LedgerDraft } from '../ledger/ledger-draft.ts';
import { receivePayment } from '../ledger/new-records.ts';
import type { LedgerEntry } from '../ledger/tables.ts';
import type { Payment } from '../payments/tables.ts';
import { backdateDraft, type OrderAccount } from './order-accounts.ts';

// One payment can be known from three sources: an order's `paidAmount`, a payment record, and a
// payment that finance recorded in the app. Each function records only what no source has yet.

export const DEFAULT_PAYMENT_METHOD = 'Online store';

export type PaymentDetails = Pick<Payment, 'method' | 'reference' | 'receivedAt' | 'externalId'>;

/** Returns the money known to be paid for the order, refunded or not. */
export function getKnownPaidAmount(account: OrderAccount): number {
  const { reportedPaidAmount, itemizedPaidAmount } = account.state;
  return Math.max(reportedPaidAmount, itemizedPaidAmount, getSettledAmount(account));
}

/** Applies an order's running total. Returns the payment for its increase, if there is one. */
export async function applyPaidAmount(
  draft: LedgerDraft,
  account: OrderAccount,
  paidAmount: number,
  details: PaymentDetails,
): Promise<Payment | undefined> {
  const newAmount = paidAmount - getKnownPaidAmount(account);
  account.state.reportedPaidAmount = Math.max(account.state.reportedPaidAmount, paidAmount);
  return newAmount > 0 ? addOrderPayment(draft, account, newAmount, details) : undefined;
}

/** Applies one payment record. Returns the payment for the part of it that is new, if any is. */
export async function applyItemizedPayment(
  draft: LedgerDraft,
  account: OrderAccount,
  amount: number,
  details: PaymentDetails,
): Promise<Payment | undefined> {
  const { state, invoice } = account;
  state.itemizedPaidAmount += amount;
  const newAmount = Math.min(amount, state.itemizedPaidAmount - state.reportedPaidAmount);

  // A record that fits into the open balance complements a payment from the app, such as a deposit.
  const isRecordedInApp =
    newAmount > getCollectableAmount(invoice) &&
    state.itemizedPaidAmount <= getSettledAmount(account);
  return newAmount > 0 && !isRecordedInApp
    ? addOrderPayment(draft, account, newAmount, details)
    : undefined;
}

/** Reverses write-offs, newest first, until `amountDue` reaches `targetAmountDue` or none is left. */
export async function reverseWriteOffsUpTo(
  draft: LedgerDraft,
  invoice: Invoice,
  targetAmountDue: number,
): Promise<void> {
  for (const writeOff of await listOpenWriteOffs(draft, invoice)) {
    const amount = Math.min(writeOff.remainingAmount, targetAmountDue - invoice.amountDue);
    if (amount > 0) reverseWriteOff(draft, invoice, writeOff, amount);
  }
}

/** An overpayment, and any payment for a cancelled order, stays unapplied. */
async function addOrderPayment(
  draft: LedgerDraft,
  { invoice, state }: OrderAccount,
  amount: number,
  details: PaymentDetails,
): Promise<Payment> {
  const payment = receivePayment(draft, {
    ...details,
    id: randomUUID(),
    customerId: invoice.customerId,
    amount,
  });
  state.paymentIds.push(payment.id);

  const appliedAmount = Math.min(amount, getCollectableAmount(invoice));
  if (appliedAmount > 0) {
    await reverseWriteOffsUpTo(draft, invoice, appliedAmount);
    const appliedAt = max([details.receivedAt, invoice.createdAt]);
    allocatePayment(backdateDraft(draft, appliedAt), payment, invoice, appliedAmount);
  }
  return payment;
}

function getCollectableAmount(invoice: Invoice): number {
  return invoice.voidedAt ? 0 : invoice.amountDue + invoice.writtenOffTotal;
}

/** Returns the money that is applied to the invoice, or was until a refund or the cancellation. */
function getSettledAmount({ invoice, savedEntries }: OrderAccount): number {
  const sumAtCancellation = (type: LedgerEntry['type']): number =>
    sumBy(savedEntries, (entry) =>
      entry.type === type && entry.createdAt.getTime() === invoice.voidedAt?.getTime()
        ? entry.amount
        : 0,
    );
  const releasedAmount =
    sumAtCancellation('allocation_reversal') - sumAtCancellation('order_refund');
  return Math.min(invoice.total, invoice.appliedTotal + invoice.refundedTotal + releasedAmount);
}
