import { addCalendarDays } from '../../calendar/dates.ts';
import { ApiError, createInputError } from '../../http/api-error.ts';

export const QUOTE_STATUSES = [
  'in_progress',
  'sent',
  'accepted',
  'converted',
  'expired',
  'cancelled',
] as const;
export type QuoteStatus = (typeof QUOTE_STATUSES)[number];

export const QUOTE_ACTIONS = ['edit', 'send', 'accept', 'convert', 'cancel'] as const;
export type QuoteAction = (typeof QUOTE_ACTIONS)[number];

/** An open quote counts as expiring from this many days before its last valid day. */
export const EXPIRY_WARNING_DAYS = 7;

const REMINDER_DAYS = [EXPIRY_WARNING_DAYS, 1];
const OPEN_STATUSES: readonly QuoteStatus[] = ['in_progress', 'sent', 'accepted'];

const ACTIONS_BY_STATUS: Record<QuoteStatus, QuoteAction[]> = {
  in_progress: ['edit', 'send', 'cancel'],
  sent: ['edit', 'accept', 'convert', 'cancel'],
  accepted: ['convert', 'cancel'],
  converted: [],
  expired: [],
  cancelled: [],
};

interface QuoteState {
  status: QuoteStatus;
  expiresAt: string;
}

/** Compares the date too, so that the result does not depend on whether the expiry job has run. */
export function isQuoteExpired({ status, expiresAt }: QuoteState, today: string): boolean {
  return status === 'expired' || (OPEN_STATUSES.includes(status) && expiresAt < today);
}

export function listPermittedActions(quote: QuoteState, today: string): QuoteAction[] {
  return isQuoteExpired(quote, today) ? [] : ACTIONS_BY_STATUS[quote.status];
}

export function assertActionPermitted(quote: QuoteState, action: QuoteAction, today: string): void {
  const { status, expiresAt } = quote;
  if (isQuoteExpired(quote, today)) {
    throw new ApiError('quote_expired', `expiresAt=${expiresAt} is before today=${today}`, {
      details: { expiresAt },
    });
  }
  if (!ACTIONS_BY_STATUS[status].includes(action)) {
    throw new ApiError(
      action === 'edit' ? 'quote_not_editable' : 'invalid_transition',
      `status=${status} does not permit action=${action}`,
      { details: { status } },
    );
  }
}

export function assertFutureExpiry(expiresAt: string, today: string): void {
  if (expiresAt <= today) {
    throw createInputError({ expiresAt: `must be after today=${today} in the store timezone` });
  }
}

/** Returns the first reminder date after `today`, or null when none remains. */
export function getNextReminderDate(expiresAt: string, today: string): string | null {
  const reminderDates = REMINDER_DAYS.map((dayCount) => addCalendarDays(expiresAt, -dayCount));
  return reminderDates.find((date) => date > today) ?? null;
}
