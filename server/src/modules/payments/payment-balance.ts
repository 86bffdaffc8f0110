import type { Payment } from './tables.ts';

export const ASSIGNMENTS = ['unassigned', 'partial', 'full'] as const;
type Assignment = (typeof ASSIGNMENTS)[number];

export function computeUnapplied(payment: Payment): number {
  return payment.voidedAt ? 0 : payment.amount - payment.refundedTotal - payment.appliedTotal;
}

export function getAssignment(payment: Pick<Payment, 'appliedTotal' | 'unapplied'>): Assignment {
  if (payment.appliedTotal === 0) return 'unassigned';
  return payment.unapplied === 0 ? 'full' : 'partial';
}
