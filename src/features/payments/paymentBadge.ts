import type { Assignment, PaymentSummary } from '@/api/generated';
import type { BadgeProps } from '@/components/ui';

const ASSIGNMENT_BADGES: Record<Assignment, BadgeProps> = {
  unassigned: { label: 'Unassigned', tone: 'warning' },
  partial: { label: 'Partially assigned', tone: 'info' },
  full: { label: 'Fully assigned', tone: 'success' },
};

export function getPaymentBadge(payment: PaymentSummary): BadgeProps {
  if (payment.voidedAt) return { label: 'Voided', tone: 'neutral' };
  if (payment.refundedTotal === payment.amount) return { label: 'Refunded', tone: 'neutral' };
  return ASSIGNMENT_BADGES[payment.assignment];
}
