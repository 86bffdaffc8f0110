import type { DisplayedPaymentStatus, InvoiceSummary } from '@/api/generated';
import type { BadgeProps } from '@/components/ui';
import { formatCount } from '@/utils';

const INVOICE_BADGES: Record<DisplayedPaymentStatus | 'overdue', BadgeProps> = {
  unpaid: { label: 'Open', tone: 'warning' },
  partially_paid: { label: 'Partially paid', tone: 'warning' },
  overdue: { label: 'Overdue', tone: 'danger' },
  failed: { label: 'Failed payment', tone: 'danger' },
  paid: { label: 'Paid', tone: 'success' },
  refunded: { label: 'Refunded', tone: 'neutral' },
  written_off: { label: 'Written off', tone: 'neutral' },
  cancelled: { label: 'Void', tone: 'neutral' },
};

export function getInvoiceBadge({
  daysOverdue,
  displayedPaymentStatus,
}: InvoiceSummary): BadgeProps {
  return INVOICE_BADGES[daysOverdue > 0 ? 'overdue' : displayedPaymentStatus];
}

export function describeLateness(daysOverdue: number): string {
  return `${formatCount(daysOverdue, 'day')} late`;
}
