import type { InvoiceSummary } from '../invoices/schemas.ts';
import { isQuoteExpired, type QuoteStatus } from '../quotes/quote-rules.ts';
import type { Quote } from '../quotes/tables.ts';

/** A status in the customer's words. */
export interface Badge {
  label: string;
  tone: 'info' | 'success' | 'warning' | 'danger' | 'neutral';
}

export interface QuoteState {
  status: QuoteStatus;
  badge: Badge;
}

type InvoiceState = Pick<InvoiceSummary, 'displayedPaymentStatus' | 'daysOverdue'>;

const QUOTE_BADGES: Record<QuoteStatus, Badge> = {
  in_progress: { label: 'Draft', tone: 'neutral' },
  sent: { label: 'Open', tone: 'info' },
  accepted: { label: 'Accepted', tone: 'success' },
  converted: { label: 'Ordered', tone: 'success' },
  expired: { label: 'Expired', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

const INVOICE_BADGES: Record<InvoiceState['displayedPaymentStatus'] | 'overdue', Badge> = {
  unpaid: { label: 'Open', tone: 'warning' },
  partially_paid: { label: 'Partially paid', tone: 'warning' },
  overdue: { label: 'Overdue', tone: 'danger' },
  failed: { label: 'Failed payment', tone: 'danger' },
  paid: { label: 'Paid', tone: 'success' },
  refunded: { label: 'Refunded', tone: 'neutral' },
  written_off: { label: 'Credited', tone: 'neutral' },
  cancelled: { label: 'Void', tone: 'neutral' },
};

export function deriveQuoteState(
  quote: Pick<Quote, 'status' | 'expiresAt'>,
  today: string,
): QuoteState {
  const status = isQuoteExpired(quote, today) ? 'expired' : quote.status;
  return { status, badge: QUOTE_BADGES[status] };
}

export function getInvoiceBadge({ displayedPaymentStatus, daysOverdue }: InvoiceState): Badge {
  return INVOICE_BADGES[daysOverdue > 0 ? 'overdue' : displayedPaymentStatus];
}
