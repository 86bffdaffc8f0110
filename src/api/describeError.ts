import { formatCount } from '@/utils';

import { toApiError, type ApiError, type ErrorDetails } from './errors';
import type { ErrorCode } from './generated';

/** A feature's sentences for its own error codes. */
export type ErrorMessages = Partial<
  Record<ErrorCode, string | ((details: ErrorDetails) => string)>
>;

const COMMON_MESSAGES: ErrorMessages = {
  id_conflict: 'This was already saved with your earlier values. Check it before adding it again.',
  stale_version: 'These details changed after you opened them. Check them, then save again.',
  rate_limited: ({ retryAfterSeconds = 60 }) => {
    const minuteCount = Math.ceil(Number(retryAfterSeconds) / 60);
    return `Too many attempts. Try again in ${formatCount(minuteCount, 'minute')}.`;
  },
};

const STATUS_MESSAGES: Partial<Record<number, string>> = {
  400: "Some of these details aren't valid. Check them and try again.",
  401: 'You were signed out. Sign in again.',
  403: "Your role can't do this",
  404: 'This record no longer exists.',
  409: 'This changed in the meantime. Check it and try again.',
  413: 'This is too large to send.',
  429: 'Too many attempts. Wait a few minutes and try again.',
};

const FALLBACK_MESSAGE = 'Something went wrong. Try again.';

function describeFailure({ kind, status }: ApiError): string {
  if (kind === 'network') return "Can't reach your store. Check your connection and try again.";
  if (kind === 'timeout') return 'Your store took too long to answer. Try again.';
  if (status === null) return FALLBACK_MESSAGE;
  if (status >= 500) return "Your store's server has a problem. Try again in a moment.";
  return STATUS_MESSAGES[status] ?? FALLBACK_MESSAGE;
}

export function describeApiError(error: ApiError, messages: ErrorMessages = {}): string {
  const message = error.code && (messages[error.code] ?? COMMON_MESSAGES[error.code]);
  if (!message) return describeFailure(error);
  return typeof message === 'string' ? message : message(error.details);
}

/** Returns the sentence that a user sees for a caught `error`. */
export function describeError(error: unknown, messages?: ErrorMessages): string {
  return describeApiError(toApiError(error), messages);
}
