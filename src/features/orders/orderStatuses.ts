import type { DisplayedPaymentStatus, OrderStatus, OrderSummary } from '@/api/generated';
import type { BadgeProps, IconName } from '@/components/ui';

interface StatusAppearance extends BadgeProps {
  icon: IconName;
}

export const ORDER_STATUSES: Record<OrderStatus, StatusAppearance> = {
  pending: { label: 'Pending', tone: 'neutral', icon: 'receipt-outline' },
  processing: { label: 'Processing', tone: 'info', icon: 'sync-outline' },
  on_hold: { label: 'On hold', tone: 'accent', icon: 'pause-circle-outline' },
  completed: { label: 'Completed', tone: 'success', icon: 'checkmark-circle-outline' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'close-circle-outline' },
};

export const PAYMENT_BADGES: Record<DisplayedPaymentStatus, BadgeProps> = {
  unpaid: { label: 'Unpaid', tone: 'warning' },
  partially_paid: { label: 'Partially paid', tone: 'warning' },
  failed: { label: 'Failed payment', tone: 'danger' },
  paid: { label: 'Paid', tone: 'success' },
  refunded: { label: 'Refunded', tone: 'neutral' },
  written_off: { label: 'Written off', tone: 'neutral' },
  cancelled: ORDER_STATUSES.cancelled,
};

/** Returns a row's badge. On hold replaces any payment status except a failed one. */
export function getRowBadge({ status, displayedPaymentStatus }: OrderSummary): BadgeProps {
  return status === 'on_hold' && displayedPaymentStatus !== 'failed'
    ? ORDER_STATUSES.on_hold
    : PAYMENT_BADGES[displayedPaymentStatus];
}
