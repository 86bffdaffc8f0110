import type { QuoteStatus } from '@/api/generated';
import type { BadgeProps, IconName } from '@/components/ui';
import { formatCount } from '@/utils';

export const EXPIRY_WARNING_DAYS = 7;

export const QUOTE_STATUSES: Record<QuoteStatus, BadgeProps & { icon: IconName }> = {
  in_progress: { label: 'In progress', tone: 'neutral', icon: 'document-text-outline' },
  sent: { label: 'Sent', tone: 'info', icon: 'paper-plane-outline' },
  accepted: { label: 'Accepted', tone: 'success', icon: 'checkmark-done-outline' },
  converted: { label: 'Converted', tone: 'success', icon: 'receipt-outline' },
  expired: { label: 'Expired', tone: 'neutral', icon: 'time-outline' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'close-circle-outline' },
};

export function isOpenStatus(status: QuoteStatus): boolean {
  return status === 'in_progress' || status === 'sent' || status === 'accepted';
}

/** An open quote past its date is expired, also in cached data and before the server's job runs. */
export function getDisplayedStatus(status: QuoteStatus, daysLeft: number): QuoteStatus {
  return isOpenStatus(status) && daysLeft < 0 ? 'expired' : status;
}

/** Returns the badge of an open quote that is about to expire, or null for any other quote. */
export function getExpiryBadge(status: QuoteStatus, daysLeft: number): BadgeProps | null {
  if (!isOpenStatus(status) || daysLeft < 0 || daysLeft > EXPIRY_WARNING_DAYS) return null;
  return {
    label: daysLeft === 0 ? 'Last day' : `${formatCount(daysLeft, 'day')} left`,
    tone: daysLeft <= 1 ? 'danger' : 'warning',
  };
}
