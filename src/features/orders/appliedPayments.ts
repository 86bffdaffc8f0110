import type { OrderHistoryEntry } from '@/api/generated';

export interface AppliedPayment {
  paymentId: string;
  /** What remains applied to the order after reversals. */
  amount: number;
  firstAppliedAt: string;
}

/** Sums an order's allocations by payment, oldest first. `history` is newest first. */
export function listAppliedPayments(history: OrderHistoryEntry[]): AppliedPayment[] {
  const payments = new Map<string, AppliedPayment>();
  for (const { type, paymentId, amount, createdAt } of [...history].reverse()) {
    if (paymentId === null || amount === null) continue;
    const payment = payments.get(paymentId) ?? { paymentId, amount: 0, firstAppliedAt: createdAt };
    payment.amount += type === 'allocation' ? amount : -amount;
    payments.set(paymentId, payment);
  }
  return [...payments.values()].filter((payment) => payment.amount > 0);
}
