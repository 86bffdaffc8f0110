import { addHours } from 'date-fns/addHours';
import type { StoreContext } from '../../context.ts';
import { ApiError, createInputError } from '../../http/api-error.ts';
import type { ErrorCode } from '../../http/error-codes.ts';

/** Covers a wrong clock or UTC offset on the sender's side. */
const MAX_HOURS_AHEAD = 24;

export function createFieldError(code: ErrorCode, field: string, message: string): ApiError {
  return new ApiError(code, message, { fieldErrors: { [field]: message } });
}

export function assertStoreCurrency({ store }: StoreContext, currency: string | undefined): void {
  if (currency === undefined || currency === store.currency) return;
  const message = `currency=${currency} is not the store's currency=${store.currency}`;
  throw createFieldError('currency_mismatch', 'currency', message);
}

/** An `updatedAt` in the future would make every later delivery of its record look older. */
export function assertNoFutureInstant(
  { now }: StoreContext,
  record: Record<string, unknown>,
): void {
  const latestInstant = addHours(now, MAX_HOURS_AHEAD);
  for (const [field, value] of Object.entries(record)) {
    if (value instanceof Date && value > latestInstant) {
      throw createInputError({ [field]: 'must not be in the future' });
    }
  }
}
