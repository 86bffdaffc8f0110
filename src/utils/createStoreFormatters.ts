import type { Store } from '@/api/generated';

import { createFormatters, type Formatters } from './formatters';
import { deviceLocale } from './numbers';

/** The result of `useFormatters`, for code that runs without a React tree. */
export function createStoreFormatters({ currency, currencyExponent, timezone }: Store): Formatters {
  return createFormatters({ locale: deviceLocale, currency, exponent: currencyExponent, timezone });
}
