import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  moneySchema,
  positiveAmountSchema,
} from '../../http/fields.ts';
import { ASSIGNMENTS } from './payment-balance.ts';

export const newPaymentSchema = z
  .object({
    id: idSchema,
    customerId: idSchema,
    amount: positiveAmountSchema,
    method: createTextSchema(100).min(1),
    reference: createTextSchema(200).optional(),
    receivedAt: instantInputSchema.optional().describe('By default, now.'),
    invoiceId: idSchema
      .optional()
      .describe('An invoice to pay at once. Any excess stays unapplied.'),
  })
  .meta({ id: 'NewPayment' });

export type NewPayment = z.infer<typeof newPaymentSchema>;

export const paymentSchema = z
  .object({
    id: z.string(),
    customerId: z.string(),
    amount: moneySchema,
    method: z.string(),
    reference: z.string().nullable(),
    receivedAt: instantSchema,
    appliedTotal: moneySchema,
    refundedTotal: moneySchema,
    unapplied: moneySchema,
    assignment: z.enum(ASSIGNMENTS).meta({ id: 'Assignment' }),
    voidedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Payment' });

export type PaymentDetail = z.infer<typeof paymentSchema>;
