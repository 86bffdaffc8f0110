import { z } from 'zod';

import { createAmountSchema } from '@/features/ledger';
import { MAX_AMOUNT, type CalendarDate, type Formatters } from '@/utils';

export interface PaymentValues {
  customerId: string;
  customerName: string;
  amount: number;
  receivedAt: CalendarDate;
  method: string;
  reference: string;
}

export function createPaymentFormSchema({
  formatMoney,
  getToday,
}: Formatters): z.ZodType<PaymentValues, PaymentValues> {
  return z.object({
    customerId: z.string().min(1, 'Choose a customer'),
    customerName: z.string(),
    amount: createAmountSchema(MAX_AMOUNT, formatMoney),
    receivedAt: z.string().refine((date) => date <= getToday(), 'Choose today or an earlier date'),
    method: z.string(),
    reference: z.string().trim(),
  });
}
