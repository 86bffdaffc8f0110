import { z } from 'zod';

import type { Formatters } from '@/utils';

/** Validates a required `MoneyField`. */
export function createAmountSchema(
  maximumAmount: number,
  formatMoney: Formatters['formatMoney'],
): z.ZodNumber {
  return z
    .number('Enter an amount')
    .positive('Enter an amount above zero')
    .max(maximumAmount, `Enter ${formatMoney(maximumAmount)} or less`);
}
